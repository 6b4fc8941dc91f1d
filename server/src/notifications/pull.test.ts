import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { createApiClient } from '../../../app/adapters/http.ts';
import { callerFor } from '../../../dev/caller.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { fromOneTo, seqsOf, tell } from '../../../test/support/notices.ts';
import { holdPull, registered } from '../../../test/support/pulls.ts';
import { tapOf } from '../../../test/support/taps.ts';
import { unique } from '../../../test/support/world.ts';

const world = await worldForFile();

async function phone() {
  const person = await world.addPerson();
  const { token } = await registered(person);
  return {
    person,
    token,
    hold: () => holdPull(world.db, person, token),
    pull: (after: number, waitS?: number) =>
      person.must('pullNotifications', { token, after, waitS }),
  };
}

describe('a pull', () => {
  test("wakes on each of its person's phones, and not for anyone else's news", async () => {
    const { person, hold } = await phone();
    const second = await registered(person);
    const pulls = [await hold(), await holdPull(world.db, person, second.token)];

    await tell(world, await world.addPerson(), { title: 'Not mine' });
    await tell(world, person, { title: 'Mine' });

    for (const { answer } of pulls) {
      expect((await answer).body).toMatchObject({ items: [{ title: 'Mine' }], cursor: 1 });
    }
  });

  test('answers empty when its wait is over, and leaves no line in the log', async () => {
    expect(await (await phone()).pull(0, 0.05)).toEqual({ items: [], cursor: 0, more: false });
    expect(world.logLines.join()).not.toContain('"/push/pull","status":200');
  });

  test('gives a backlog oldest first, a hundred at a time', async () => {
    const { person, pull } = await phone();
    await tell(world, person, {}, 130);

    const [first, second] = [await pull(0), await pull(100)];
    expect([first, second]).toMatchObject([
      { cursor: 100, more: true },
      { cursor: 130, more: false },
    ]);
    expect(seqsOf([...first.items, ...second.items])).toEqual(fromOneTo(130));
  });

  test('brings back a cursor that is ahead of the database, as after a restore', async () => {
    const { person, pull } = await phone();
    await tell(world, person, {}, 2);
    expect(await pull(2 ** 31 - 1)).toEqual({ items: [], cursor: 2, more: false });
  });

  test('misses no commit that races with its start', async () => {
    const { person, pull } = await phone();
    for (const seq of fromOneTo(40)) {
      const [{ items }] = await Promise.all([pull(seq - 1), tell(world, person)]);
      expect(seqsOf(items)).toEqual([seq]);
    }
  });

  test('holds no connection; the eleventh is refused until there is room', async () => {
    const { person, token, hold, pull } = await phone();
    const pulls = [];
    while (pulls.length < 10) pulls.push(await hold());

    expect(world.db.$client.idleCount).toBe(world.db.$client.totalCount);
    expect(await person.call('pullNotifications', { token, after: 0 })).toMatchObject({
      status: 429,
      body: { error: { message: 'A person can hold 10 pulls at once' } },
    });
    await tell(world, person);
    await Promise.all(pulls.map(({ answer }) => answer));
    expect((await pull(0)).cursor).toBe(1);
  });

  test('leaves room for a clock-in, however many phones are connecting', async () => {
    const phones = await Promise.all(fromOneTo(15).map(phone));
    const { pulls } = await world.db.transaction(async (slowdown) => {
      await slowdown.execute(sql`lock table device_tokens`);
      const pulls = phones.map(({ pull }) => pull(0, 0));
      const blocked = `select from pg_locks where relation = 'device_tokens'::regclass and not granted`;
      await vi.waitUntil(async () => (await world.sql(blocked)).length >= 3, 20_000);

      for (const { person } of phones) await person.must('recordAttendance', tapOf('in'));
      expect(await world.sql(blocked)).toHaveLength(3);
      return { pulls };
    });
    await Promise.all(pulls);
  });

  test('gives up its place when the phone hangs up', async () => {
    const { person, token } = await phone();
    const hangUp = new AbortController();
    const api = createApiClient(world.url);
    api.setToken(person.token);
    const leaving = { call: (name, input) => api.call(name, input, { signal: hangUp.signal }) };
    const pulls = [];
    while (pulls.length < 10) pulls.push((await holdPull(world.db, leaving, token)).answer);

    hangUp.abort();
    await Promise.all(pulls);

    const next = () => person.call('pullNotifications', { token, after: 0, waitS: 0 });
    await expect.poll(next, { timeout: 10_000 }).toMatchObject({ status: 200 });
  });

  test.each([
    ['sign-out', (person) => person.must('signOut', {})],
    ['deactivation', ({ id }) => world.sql('update users set active = false where id = $1', [id])],
    [
      'expiry',
      ({ id }) => world.sql(`update sessions set expires_at = 'epoch' where user_id = $1`, [id]),
    ],
    [
      'a password reset',
      ({ username }) => world.sql('select set_password($1, $2)', [username, unique()]),
    ],
  ])('that is held delivers nothing after %s', async (_, end) => {
    const { person, hold } = await phone();
    const { answer } = await hold();

    await end(person);
    await tell(world, person);

    expect(await answer).toEqual({
      status: 401,
      body: { error: { code: 'not_signed_in', message: 'Sign in to continue' } },
    });
  });
});

describe('a device token', () => {
  test('belongs to the sign-in that registered it last, and ends with it', async () => {
    const { person: one, token, hold } = await phone();
    const { answer } = await hold();
    const two = await world.addPerson();
    await registered(two, token);

    await tell(world, one);
    expect((await answer).status).toBe(404);

    const owners = () => world.sql('select user_id from device_tokens where token = $1', [token]);
    await one.must('signOut', {});
    expect(await owners()).toEqual([{ user_id: two.id }]);
    await two.must('signOut', {});
    expect(await owners()).toEqual([]);
  });

  test('is answered with where the sign-in began, however late it is registered', async () => {
    const { username, password, id } = await world.addPerson();
    await tell(world, { id }, {}, 2);
    const { accessToken } = await world.stranger.must('signIn', { username, password });
    await tell(world, { id });

    expect(await registered(callerFor(world.url, accessToken))).toMatchObject({
      cursor: 3,
      signIn: { cursor: 2 },
    });
  });
});
