import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { callerFor } from '../../dev/caller.ts';
import { connect } from '../../server/src/db/database.ts';
import { schedule } from '../../server/src/jobs.ts';
import { createServer } from '../../server/src/server.ts';
import { startDatabaseRelay } from '../support/database-relay.ts';
import { worldForFile } from '../support/file-world.ts';
import { tapOf } from '../support/taps.ts';

const world = await worldForFile();

async function behindRelay() {
  const relay = await startDatabaseRelay(world.databaseUrl);
  const db = connect(relay.databaseUrl);
  onTestFinished(async () => {
    relay.refuse();
    await db.$client.end();
  });
  return { relay, db };
}

test('calls to a silent database wait out no time limit, and none meets a dead connection later', async () => {
  const { relay, db } = await behindRelay();
  const server = await createServer({ ...world.parts, db }, { host: '127.0.0.1', port: 0 });
  onTestFinished(server.stop);
  const phone = callerFor(`http://127.0.0.1:${server.port}`, (await world.addPerson()).token);
  const statuses = async () => {
    const replies = await Promise.all(Array.from({ length: 15 }, () => phone.call('getHome', {})));
    return [...new Set(replies.map(({ status }) => status))];
  };
  expect(await statuses()).toEqual([200]);

  const cutOff = db.transaction(async (tx) => {
    relay.silence();
    await tx.execute(sql`select`);
  });
  await expect(cutOff).rejects.toThrow();
  world.logLines.length = 0;
  expect(await statuses()).toEqual([503]);

  const causes = world.logLines
    .filter((line) => line.includes('call failed'))
    .map((line) => JSON.parse(line).err.message);
  expect(causes).toEqual(Array(15).fill('The database has stopped answering'));

  await relay.restore();
  await vi.waitFor(() => phone.must('checkHealth', {}), 15_000);
  expect(await statuses()).toEqual([200]);
  expect((await phone.call('recordAttendance', tapOf('in'))).status).toBe(201);
});

test('periodic work goes on elsewhere when its process is cut off in silence', async () => {
  const { relay, db } = await behindRelay();
  await db.execute(sql`set idle_in_transaction_session_timeout = '1s'`);
  const job = { name: 'sweeping', everyMs: 50 };
  const [first, second] = [vi.fn(async () => relay.silence()), vi.fn(async () => {})];

  void schedule({ ...world.parts, db }, { ...job, run: first })();
  await vi.waitUntil(() => first.mock.calls.length, 15_000);
  onTestFinished(schedule(world.parts, { ...job, run: second }));

  await vi.waitFor(() => expect(second).toHaveBeenCalled(), 15_000);
});

test('the database gives up a stuck statement before the server does, and compiles none', async () => {
  const { rows } = await world.db.execute(sql`select name, setting from pg_settings`);
  const settings = Object.fromEntries(rows.map(({ name, setting }) => [name, setting]));

  expect(Number(settings.statement_timeout)).toBeGreaterThan(0);
  expect(Number(settings.statement_timeout)).toBeLessThan(world.db.$client.options.query_timeout);
  expect(settings).toMatchObject({ jit: 'off', idle_in_transaction_session_timeout: '15000' });
});
