import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { addRecords, addTeam, cell } from '../../../test/support/shifts.ts';

const world = await worldForFile();
const codeOf = ({ status, body }) => `${status} ${body.error?.code ?? 'ok'}`;
const brief = (days) => days.map(({ date, kind, start }) => `${date} ${start ?? kind}`);

test('a unit has one plan a month, however many ask for it at once', async () => {
  const { unit, manager } = await addTeam(world);
  const june = { unitId: unit.id, month: '2026-06' };
  expect((await manager.call('getShiftPlan', june)).status).toBe(404);

  const replies = await Promise.all([1, 2, 3].map(() => manager.call('createShiftPlan', june)));

  const { id } = replies[0].body;
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(replies.map(({ body }) => body.id)).toEqual([id, id, id]);
  expect(codeOf(await manager.call('createShiftPlan', { ...june, month: '2026-07', id }))).toBe(
    '409 id_taken',
  );
  expect((await manager.must('listShiftPlans', unit)).items).toMatchObject([
    { id, status: 'draft' },
  ]);
});

test("only a unit's managers reach its plan", async () => {
  const [{ unit, worker, planFor }, other, above] = [
    await addTeam(world),
    await addTeam(world),
    await addTeam(world),
  ];
  await world.sql('update units set parent_id = $1 where id = $2', [above.unit.id, unit.id]);
  const { id } = await planFor('2026-06');
  const day = { userId: worker.id, date: '2026-06-01' };
  await addRecords(world, worker, '2026-06-01 08:00', '2026-06-01 16:00');

  async function statusesFor(person) {
    const statuses = new Set();
    for (const [name, input] of [
      ['listShiftPlans', { id: unit.id }],
      ['createShiftPlan', { unitId: unit.id, month: '2026-06' }],
      ['getShiftPlan', { unitId: unit.id, month: '2026-06' }],
      ['saveShiftDays', { id, days: [{ ...day, kind: 'off' }] }],
      ['noteShiftDay', { id, ...day, note: 'Called in' }],
      ['reviewShiftPlan', { id }],
      ['transferShiftDays', { id, days: [day] }],
      ['finalizeShiftPlan', { id }],
    ]) {
      statuses.add((await person.call(name, input)).status);
    }
    return [...statuses];
  }
  expect(await statusesFor(worker)).toEqual([403]);
  expect(await statusesFor(other.manager)).toEqual([404]);
  expect(await statusesFor(above.manager)).toEqual([200]);
});

test('a save sets or removes its own days and leaves the others', async () => {
  const { worker, planFor } = await addTeam(world);
  const june = await planFor(
    '2026-06',
    cell(worker, '2026-06-01', '08:00-16:00'),
    cell(worker, '2026-06-02', 'off'),
  );

  await Promise.all([
    june.save(cell(worker, '2026-06-03', 'off'), cell(worker, '2026-06-03', 'leave')),
    june.save(cell(worker, '2026-06-02', null), cell(worker, '2026-06-04', '22:00-06:00')),
  ]);

  expect(brief((await june.grid()).days)).toEqual([
    '2026-06-01 08:00',
    '2026-06-03 leave',
    '2026-06-04 22:00',
  ]);
});

test('a bad cell refuses the whole save', async () => {
  const [{ worker, planFor }, other] = [await addTeam(world), await addTeam(world)];
  const june = await planFor('2026-06');
  const good = cell(worker, '2026-06-10', '22:00-06:00');
  const refusals = [
    ['422 shifts_overlap', cell(worker, '2026-06-11', '05:59-14:00')],
    ['422 outside_month', cell(worker, '2026-07-01', 'off')],
    ['422 not_in_plan', cell(other.worker, '2026-06-01', 'off')],
    ['422 not_in_plan', cell({ id: randomUUID() }, '2026-06-01', 'off')],
    ['422 invalid_field', ...Array(5000).fill(good)],
    ['400 malformed', cell(worker, '2026-06-31', 'off')],
    ['400 malformed', cell(worker, '2026-06-01', '08:00-24:30')],
    ['400 malformed', cell(worker, '2026-06-01', 'shift')],
  ];
  for (const [code, ...cells] of refusals)
    expect(codeOf(await june.save(good, ...cells))).toBe(code);
  expect((await june.grid()).days).toEqual([]);
});

test('a save answers with only the dates that it is asked for, and stores them all', async () => {
  const { manager, worker, planFor } = await addTeam(world);
  await planFor('2026-06', cell(worker, '2026-06-28', 'off'), cell(worker, '2026-06-30', 'off'));
  const july = await planFor('2026-07', cell(worker, '2026-07-05', 'off'));
  const days = [cell(worker, '2026-07-01', '08:00-16:00'), cell(worker, '2026-07-06', 'leave')];
  async function answerFor(first: string, last: string) {
    const plan = await manager.must('saveShiftDays', {
      id: july.id,
      days,
      answerDates: { first, last },
    });
    return brief([...plan.nearDays, ...plan.days]);
  }

  expect(await answerFor('2026-06-29', '2026-07-05')).toEqual([
    '2026-06-30 off',
    '2026-07-01 08:00',
    '2026-07-05 off',
  ]);
  expect(await answerFor('2000-01-01', '2099-12-31')).toHaveLength(5);
  expect(await answerFor('2026-07-06', '2026-07-01')).toEqual([]);
  expect((await july.grid()).days).toHaveLength(3);
});

test('shifts may touch, and a run of them can be moved in one save', async () => {
  const { worker, planFor } = await addTeam(world);
  const both = (times) => ['2026-06-01', '2026-06-02'].map((date) => cell(worker, date, times));
  const june = await planFor('2026-06', ...both('08:00-08:00'));

  expect((await june.save(both('09:00-09:00')[0])).body.error).toMatchObject({
    message: 'Alex Morgan, 1 June: This overlaps the shift of 2 June',
    userId: worker.id,
    date: '2026-06-01',
  });
  expect(codeOf(await june.save(...both('09:00-09:00')))).toBe('200 ok');
});

test('of two shifts that overlap across a month end and are saved at once, one is refused', async () => {
  const { worker, planFor } = await addTeam(world);
  for (let year = 2021; year <= 2026; year++) {
    const [june, july] = [await planFor(`${year}-06`), await planFor(`${year}-07`)];
    const replies = await Promise.all([
      june.save(cell(worker, `${year}-06-30`, '22:00-06:00')),
      july.save(cell(worker, `${year}-07-01`, '04:00-12:00')),
    ]);
    expect(replies.map(codeOf).sort()).toEqual(['200 ok', '422 shifts_overlap']);
  }
});

test("T4: July's first week is saved beside a finalized June, which it only shows", async () => {
  const { worker, planFor } = await addTeam(world);
  const june = await planFor(
    '2026-06',
    ...[21, 22, 29, 30].map((day) => cell(worker, `2026-06-${day}`, '08:00-16:00')),
  );
  const { body: finalized } = await june.finalize();
  const july = await planFor('2026-07');

  const { body } = await july.save(
    ...[1, 2, 3, 4, 5].map((day) => cell(worker, `2026-07-0${day}`, '14:00-22:00')),
  );

  expect(body.days).toHaveLength(5);
  expect(brief(body.nearDays)).toEqual([
    '2026-06-22 08:00',
    '2026-06-29 08:00',
    '2026-06-30 08:00',
  ]);
  expect(await june.grid()).toEqual(finalized);
});

test('someone who moves is listed in both plans, and each of their days is in only one', async () => {
  const [from, to] = [await addTeam(world), await addTeam(world)];
  const { worker } = from;
  const old = await from.planFor('2026-06', cell(worker, '2026-06-02', '08:00-16:00'));
  await world.sql('update users set unit_id = $1 where id = $2', [to.unit.id, worker.id]);
  const current = await to.planFor('2026-06', cell(worker, '2026-06-15', '14:00-22:00'));
  for (const day of ['01', '06', '20'])
    await addRecords(world, worker, `2026-06-${day} 09:00`, `2026-06-${day} 12:00`);

  expect(codeOf(await current.save(cell(worker, '2026-06-02', null)))).toBe('409 day_taken');
  expect(codeOf(await current.note(worker, '2026-06-06', 'Ours?'))).toBe('409 day_taken');
  expect((await current.grid()).takenDays).toEqual([{ userId: worker.id, date: '2026-06-02' }]);

  await Promise.all([old.finalize(), current.finalize()]);
  expect(brief((await old.review()).days)).toEqual([
    '2026-06-01 off',
    '2026-06-02 08:00',
    '2026-06-06 off',
  ]);
  expect(brief((await current.review()).days)).toEqual(['2026-06-15 14:00', '2026-06-20 off']);
  expect((await worker.must('getMyShifts', { month: '2026-06' })).days).toHaveLength(5);
});

test("Home gives last night's shift while it runs, and then today's plan", async () => {
  const { worker, planFor } = await addTeam(world);
  await planFor('2026-06', cell(worker, '2026-06-30', '22:00-06:00'));
  await planFor('2026-07', cell(worker, '2026-07-01', 'off'));
  async function shiftAt(time) {
    world.clock.set(`${time}+03:00`);
    return (await worker.must('getHome', {})).shift;
  }
  const night = {
    date: '2026-06-30',
    kind: 'shift',
    start: '22:00',
    end: '06:00',
    startsAt: '2026-06-30T19:00:00.000Z',
    endsAt: '2026-07-01T03:00:00.000Z',
  };

  expect(await shiftAt('2026-06-30T00:30')).toEqual(night);
  expect(await shiftAt('2026-07-01T05:59')).toEqual(night);
  expect(await shiftAt('2026-07-01T06:00')).toMatchObject({
    date: '2026-07-01',
    kind: 'off',
    startsAt: null,
  });
  expect(brief((await worker.must('getMyShifts', {})).days)).toEqual(['2026-07-01 off']);
  expect(await shiftAt('2026-07-02T00:00')).toBeNull();
});
