import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { callerFor } from '../../dev/caller.ts';
import { createDatabase, dropDatabase, urlOfDatabase } from '../../dev/postgres.ts';
import { worldForFile } from '../support/file-world.ts';
import { startServerProcess } from '../support/server-process.ts';
import { tapOf } from '../support/taps.ts';
import { unique } from '../support/world.ts';

const world = await worldForFile();
const run = (script: string, env: object) =>
  promisify(execFile)(process.execPath, [`server/dist/${script}.js`], {
    env: { ...process.env, ...env },
  });

test('a bad setting stops the server at start, by name', async () => {
  const { code, stderr } = await run('main', {
    DATABASE_URL: '',
    PORT: 'eighty',
    TRUST_PROXY: 'true',
  }).catch((error) => error);
  expect(code).toBe(1);
  expect(stderr.match(/^\w+(?=:)/gm)).toEqual(['DATABASE_URL', 'PORT', 'TRUST_PROXY']);
});

test('three migration runs at once all succeed', async ({ onTestFinished }) => {
  const name = `sitehand_test_${unique()}`;
  await createDatabase(name);
  onTestFinished(() => dropDatabase(name));
  const runs = await Promise.all(
    [1, 2, 3].map(() => run('migrate', { DATABASE_URL: urlOfDatabase(name) })),
  );
  expect(runs.map(({ stdout }) => stdout)).toEqual(Array(3).fill('The database is up to date.\n'));
});

test('without its database the server answers 503', async ({ onTestFinished }) => {
  const server = await startServerProcess({
    ...world,
    databaseUrl: `postgres:///none?host=${world.files.folder}&user=none`,
  });
  onTestFinished(() => server.stop());
  const caller = callerFor(server.url, unique());
  expect((await caller.call('checkHealth', {})).status).toBe(503);
  expect((await caller.call('getHome', {})).status).toBe(503);
  expect(await world.stranger.must('checkHealth', {})).toEqual({ status: 'ok' });
});

test('on SIGTERM a clock-in under way is answered, and then the server exits cleanly', async () => {
  const server = await startServerProcess(world);
  const phone = callerFor(server.url, (await world.addPerson()).token);
  const blocker = await world.db.$client.connect();
  await blocker.query('begin; lock attendance_records');
  const tap = phone.call('recordAttendance', tapOf('in'));
  await expect
    .poll(
      () =>
        world.sql(
          `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
        ),
      { timeout: 8000 },
    )
    .toHaveLength(1);

  const stopped = server.stop();
  await expect
    .poll(() => phone.call('checkHealth', {}).catch(() => 'refused'), { timeout: 8000 })
    .toBe('refused');
  blocker.release(true);

  expect((await tap).status).toBe(201);
  expect(await stopped).toMatchObject({ code: 0, log: expect.stringContaining('"stopped"') });
});

test('the log holds no password, token or coordinate, even of a query that failed', async ({
  onTestFinished,
}) => {
  const { username, password } = await world.addPerson();
  const { accessToken } = await world.stranger.must('signIn', { username, password });
  await world.sql('alter table attendance_records add constraint broken check (false) not valid');
  onTestFinished(() => world.sql('alter table attendance_records drop constraint broken'));

  const { status, body } = await callerFor(world.url, accessToken).call(
    'recordAttendance',
    tapOf('in'),
  );

  const log = world.logLines.join('');
  expect({ status, body }).toEqual({
    status: 500,
    body: { error: { code: 'internal', message: 'Something went wrong on the server' } },
  });
  expect(log).toContain('violates check constraint');
  for (const secret of [password, accessToken, '41.0432', '29.0055'])
    expect(log).not.toContain(secret);
});

test.each([
  ['application/json', '{"type":', 400, 'The body is not valid JSON'],
  ['application/json', `{"ssid":"${'x'.repeat(1024 * 1024)}"}`, 413, 'The body is over 1 MB'],
  ['text/plain', '{}', 400, 'Send the body with Content-Type: application/json'],
])('a bad %s body gets a clear error (%#)', async (type, body, status, message) => {
  const person = await world.addPerson();
  const response = await person.fetch('/attendance', {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect([response.status, (await response.json()).error.message]).toEqual([status, message]);
});
