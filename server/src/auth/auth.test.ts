import { expect, test } from 'vitest';
import { callerFor } from '../../../dev/caller.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { unique } from '../../../test/support/world.ts';
import { createServer } from '../server.ts';

const world = await worldForFile();
const signIn = (username: string, password = unique()) =>
  world.stranger.call('signIn', { username, password });
const statusOf = async (caller) => (await caller.call('getMe', {})).status;

async function failuresOf(...usernames: string[]) {
  const replies = [];
  for (const username of usernames) replies.push(await signIn(username));
  return replies.map(({ status, body }) => `${status} ${body.error.message}`);
}
const fiveFailures = [
  ...Array(4).fill('401 Invalid credentials'),
  '423 Account locked, contact IT',
];

test('a sign-in gives the person and a token that is stored only as a hash and lasts 30 days', async () => {
  const person = await world.addSupervisor();
  const { body } = await signIn(person.username, person.password);
  const phone = callerFor(world.url, body.accessToken);

  expect(body.user).toMatchObject({
    id: person.id,
    roles: ['staff', 'supervisor'],
    managedUnits: [{ name: 'Maintenance' }],
  });
  expect(JSON.stringify(await world.sql('table sessions'))).not.toContain(body.accessToken);
  world.clock.advance(30 * 24 * 60 * 60 * 1000 - 60_000);
  expect(await statusOf(phone)).toBe(200);
  world.clock.advance(60_000);
  expect(await statusOf(phone)).toBe(401);
});

test('the fifth failure locks the name until IT unlocks it, and signs nobody out', async () => {
  const person = await world.addPerson();
  expect(await failuresOf(...Array(5).fill(person.username))).toEqual(fiveFailures);
  expect((await signIn(person.username, person.password)).status).toBe(423);
  expect(await statusOf(person)).toBe(200);

  await world.sql('select unlock_user($1)', [person.username]);
  expect((await signIn(person.username, person.password)).status).toBe(200);
});

test('a success starts the count again', async () => {
  const { username, password } = await world.addPerson();
  await failuresOf(...Array(4).fill(username));
  await signIn(username, password);
  expect(await failuresOf(...Array(5).fill(username))).toEqual(fiveFailures);
});

test('an unknown name and a deactivated person behave like a wrong password', async () => {
  const left = await world.addPerson({ active: false });
  expect(await failuresOf(...Array(5).fill(unique()))).toEqual(fiveFailures);
  expect((await signIn(left.username, left.password)).status).toBe(401);
  expect(await statusOf(left)).toBe(401);
});

test('parallel guesses get no extra tries, and parallel right passwords lock nothing', async () => {
  const { username, password } = await world.addPerson();
  const twenty = async (guess) =>
    (await Promise.all(Array.from({ length: 20 }, () => signIn(username, guess))))
      .map(({ status }) => status)
      .sort();
  expect(await twenty(password)).toEqual(Array(20).fill(200));
  expect(await twenty(unique())).toEqual([...Array(4).fill(401), ...Array(16).fill(423)]);
});

test('I1: case, a Turkish capital and outer spaces make no other name, also for the lock', async () => {
  const { password } = await world.addPerson({ username: 'ilker.çelik' });
  const spellings = [
    'Ilker.çelik',
    'İlker.Çelik',
    ' ilker.çelik\u00a0',
    'ILKER.ÇELIK'.normalize('NFD'),
    'ilker.çelik',
  ];
  for (const spelling of spellings) expect((await signIn(spelling, password)).status).toBe(200);
  expect(await failuresOf(...spellings)).toEqual(fiveFailures);
});

test('set_password unlocks, ends sign-ins, and takes either form of an accent but no 73rd byte', async () => {
  const person = await world.addPerson();
  const password = unique() + 'ş'.repeat(28);
  await failuresOf(...Array(5).fill(person.username));

  await world.sql('select set_password($1, $2)', [
    person.username.toUpperCase(),
    password.normalize('NFD'),
  ]);

  expect(await statusOf(person)).toBe(401);
  expect((await signIn(person.username, password)).status).toBe(200);
  expect((await signIn(person.username, password.normalize('NFD'))).status).toBe(200);
  expect((await signIn(person.username, `${password}!`)).status).toBe(401);
  await expect(
    world.sql('select set_password($1, $2)', [person.username, `${password}!`]),
  ).rejects.toThrow('72 bytes');
  await expect(world.sql('select set_password($1, $2)', ['nobody', password])).rejects.toThrow(
    'no user named nobody',
  );
});

test('a password change ends the other sign-ins and keeps this one; sign-out ends it', async () => {
  const person = await world.addPerson();
  const otherPhone = callerFor(
    world.url,
    (await signIn(person.username, person.password)).body.accessToken,
  );
  const next = unique();
  const refusal = async (input) =>
    (await person.call('changePassword', { current: person.password, next, ...input })).body.error;

  expect(await refusal({ current: unique() })).toMatchObject({
    code: 'wrong_password',
    field: 'current',
  });
  expect(await refusal({ next: 'x'.repeat(9) })).toMatchObject({
    field: 'next',
    message: 'Use at least 10 characters',
  });
  expect((await refusal({ next: 'ş'.repeat(37) })).message).toContain('72 bytes');
  expect((await refusal({ next: `${next}\ud800` })).message).toContain('cannot be stored');
  await person.must('changePassword', { current: person.password, next });

  expect([await statusOf(person), await statusOf(otherPhone)]).toEqual([200, 401]);
  expect((await signIn(person.username, next)).status).toBe(200);
  await person.must('signOut', {});
  expect(await statusOf(person)).toBe(401);
});

test('a role that is taken away by SQL is gone on the next call', async () => {
  const keeper = await world.addPerson({ roles: ['warehouse'] });
  await keeper.must('listProducts', {});
  await world.sql(`update users set roles = '{staff}' where id = $1`, [keeper.id]);
  expect((await keeper.call('listProducts', {})).status).toBe(403);
});

test('one address may sign in any number of times, but fail only 100 times a minute', async ({
  onTestFinished,
}) => {
  const server = await createServer(world.parts, { host: '127.0.0.1', port: 0 });
  onTestFinished(server.stop);
  const site = callerFor(`http://127.0.0.1:${server.port}`);
  const { username, password } = await world.addPerson();
  const statuses = async (length, guess) =>
    new Set(
      (
        await Promise.all(
          Array.from({ length }, () => site.call('signIn', { username, password: guess })),
        )
      ).map(({ status }) => status),
    );

  expect(await statuses(120, password)).toEqual(new Set([200]));
  expect(await statuses(100, unique())).toEqual(new Set([401, 423]));
  expect(await statuses(1, unique())).toEqual(new Set([429]));
});
