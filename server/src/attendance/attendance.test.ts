import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { callerFor } from '../../../dev/caller.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { startServerProcess } from '../../../test/support/server-process.ts';
import { tapOf } from '../../../test/support/taps.ts';

const world = await worldForFile();
const recordsOf = async (person) => (await person.must('listAttendance', {})).items;

test('A2: a tap on site is verified, with the time and distance set by the server', async () => {
  world.clock.set('2027-03-10T05:40:00Z');
  const worker = await world.addPerson();

  const { status, body } = await worker.call(
    'recordAttendance',
    tapOf('in', { at: '2027-03-10T04:55:00Z' }),
  );

  expect(status).toBe(201);
  expect(body).toMatchObject({ seq: 1, type: 'in', verified: true, distanceM: expect.closeTo(20) });
  expect(body.at).toMatch(/^2027-03-10T05:40:/);
  expect(await recordsOf(worker)).toEqual([body]);
  expect((await worker.must('getHome', {})).lastRecord).toEqual(body);
});

test.each([
  ['outside_area', { metres: 500, ssid: null, distanceM: 20, verified: true }],
  ['wrong_wifi', { ssid: 'Cafe-Guest', verified: true }],
  ['mock_location', { mocked: true }],
  ['stale_fix', { fixAgeS: 31 }],
  ['mismatch', { distanceM: 5 }],
  ['not_in', { type: 'out' }],
  ['invalid_field', { lat: 91 }],
])('%s answers 422 and leaves no record', async (code, changes) => {
  const worker = await world.addPerson();
  expect(await worker.call('recordAttendance', tapOf('in', changes))).toMatchObject({
    status: 422,
    body: { error: { code } },
  });
  expect(await recordsOf(worker)).toEqual([]);
});

test('A4: accuracies of 2000 m and 100.1 m are refused as such, and 100 m is verified', async () => {
  const worker = await world.addPerson();
  const results = [];
  for (const accuracyM of [2000, 100.1, 100]) {
    const { body } = await worker.call('recordAttendance', tapOf('in', { accuracyM }));
    results.push(body.error?.code ?? body.seq);
  }
  expect(results).toEqual(['poor_accuracy', 'poor_accuracy', 1]);
});

test('a second in is refused, however long ago the first was', async () => {
  const worker = await world.addPerson();
  await worker.must('recordAttendance', tapOf('in'));
  world.clock.advance(3 * 24 * 60 * 60 * 1000);
  expect((await worker.call('recordAttendance', tapOf('in'))).body.error.code).toBe('already_in');
});

test("a tap sent again gives its first result, even from off site; another person's id is refused", async () => {
  const [worker, other] = [await world.addPerson(), await world.addPerson()];
  const tap = tapOf('in', { id: randomUUID() });
  const first = await worker.must('recordAttendance', tap);
  await worker.must('recordAttendance', tapOf('out'));

  expect(await worker.call('recordAttendance', tap)).toEqual({ status: 200, body: first });
  expect(await worker.call('recordAttendance', { ...tap, ssid: null })).toEqual({
    status: 200,
    body: first,
  });
  expect((await other.call('recordAttendance', tap)).status).toBe(409);
  expect(await recordsOf(worker)).toHaveLength(2);
  expect(await recordsOf(other)).toEqual([]);
});

test('a server whose clock is behind cannot put an out before its in', async () => {
  const worker = await world.addPerson();
  const { at } = await worker.must('recordAttendance', tapOf('in'));
  world.clock.advance(-60_000);
  expect(await worker.must('recordAttendance', tapOf('out'))).toMatchObject({ at });
});

test('the list gives the last 14, and the rest behind its cursor', async () => {
  const worker = await world.addPerson();
  for (let taps = 0; taps < 16; taps++)
    await worker.must('recordAttendance', tapOf(taps % 2 ? 'out' : 'in'));

  const first = await worker.must('listAttendance', {});
  const rest = await worker.must('listAttendance', { cursor: first.nextCursor });

  expect([first.items.length, first.items[0].seq]).toEqual([14, 16]);
  expect(rest).toMatchObject({ items: [{ seq: 2 }, { seq: 1 }], nextCursor: null });
});

test('50 simultaneous taps across two server processes write one record', async ({
  onTestFinished,
}) => {
  const servers = await Promise.all([startServerProcess(world), startServerProcess(world)]);
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
  world.clock.set(new Date());

  for (const [id, others] of [
    [undefined, 422],
    [randomUUID(), 200],
  ]) {
    const worker = await world.addPerson();
    const replies = await Promise.all(
      Array.from({ length: 50 }, (_, tap) =>
        callerFor(servers[tap % 2].url, worker.token).call('recordAttendance', tapOf('in', { id })),
      ),
    );
    expect(replies.map(({ status }) => status).filter((status) => status !== others)).toEqual([
      201,
    ]);
    expect(await recordsOf(worker)).toHaveLength(1);
  }
});

test.each([
  'update attendance_records set at = now()',
  'delete from attendance_records',
  'truncate attendance_records',
])('the database refuses to %s', async (statement) => {
  await expect(world.sql(statement)).rejects.toThrow('cannot be changed or deleted');
});
