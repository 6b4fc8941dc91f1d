import { vi } from 'vitest';
import type { Caller } from '../../dev/caller.ts';
import type { Database } from '../../server/src/db/database.ts';
import { unique } from './world.ts';

export async function registered(caller: Caller, token = unique()) {
  return { token, ...(await caller.must('registerDeviceToken', { token, platform: 'android' })) };
}

/** Starts a pull, and returns once the server that uses `db` has read nothing and is holding it. */
export async function holdPull(db: Database, caller: Caller, token: string, after = 0) {
  const query = vi.spyOn(db.$client, 'query');
  const answer = caller.call('pullNotifications', { token, after });
  await vi.waitUntil(
    () =>
      query.mock.calls.some(
        ([, values], index) =>
          values?.includes(token) && query.mock.settledResults[index]?.type === 'fulfilled',
      ),
    { timeout: 20_000, interval: 5 },
  );
  query.mockRestore();
  return { answer };
}
