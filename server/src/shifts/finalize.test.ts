import { contract } from '@sitehand/core';
import { expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { leaveFrom } from '../../../test/support/requests.ts';
import { addRecords, addTeam, cell } from '../../../test/support/shifts.ts';

const world = await worldForFile();

test("Finalize waits for the month's end at every facility, and for its last shift", async () => {
  const berlin = await world.addFacility({ timeZone: 'Europe/Berlin' });
  const { manager, planFor } = await addTeam(world, { facilityId: berlin.id });
  const [may, june] = [
    await planFor('2026-05'),
    await planFor('2026-06', cell(manager, '2026-06-30', '22:00-06:00')),
  ];
  async function resultAt(plan, time) {
    world.clock.set(time);
    const { body } = await plan.finalize();
    return body.error?.code ?? body.status;
  }

  expect(await resultAt(may, '2026-05-31T23:59+02:00')).toBe('month_not_over');
  expect(await resultAt(may, '2026-06-01T00:00+02:00')).toBe('finalized');
  expect(await resultAt(june, '2026-07-01T05:59+03:00')).toBe('month_not_over');
  expect(await resultAt(june, '2026-07-01T06:00+03:00')).toBe('finalized');
});

async function finalizedJune() {
  const team = await addTeam(world);
  const { worker, planFor } = team;
  const june = await planFor(
    '2026-06',
    ...['01', '02', '30'].map((day) => cell(worker, `2026-06-${day}`, '08:00-16:00')),
  );
  await addRecords(
    world,
    worker,
    '2026-06-01 08:30',
    '2026-06-01 16:00',
    '2026-06-01 20:00',
    '2026-06-01 21:00',
    '2026-06-30 08:00',
  );
  await june.transfer(worker, '2026-06-01');
  await june.note(worker, '2026-06-02', 'Rang in sick');
  const draft = await june.review();
  await june.finalize();
  return { ...team, june, draft };
}

test('payroll reads what the manager saw, and nothing of a draft', async () => {
  const { worker, june, draft, planFor } = await finalizedJune();

  expect(contract.reviewShiftPlan.output.parse(await june.review()).days).toMatchObject(draft.days);
  expect(await june.payroll()).toMatchObject([
    {
      ...{ username: worker.username, unit_name: 'Boiler House', date: '2026-06-01' },
      ...{ start: '08:30:00', end: '16:00:00', planned_hours: '7.5', typed_start: '08:00:00' },
      ...{ source: 'attendance', transferred_by: 'Robin Hale', late: false },
      starts_at: new Date('2026-06-01T05:30Z'),
      extra_work: [{ inTime: '20:00', outTime: '21:00' }],
    },
    { absent: true, planned_hours: '8', typed_kind: 'shift', note: 'Rang in sick' },
    { missing_out: true, last_out: null, finalized_by_name: 'Robin Hale' },
  ]);
  const july = await planFor('2026-07', cell(worker, '2026-07-01', 'off'));
  expect(await july.payroll()).toEqual([]);
});

test('check 12: a finalized month refuses every change, at the API and in the database', async () => {
  const { worker, june, planFor } = await finalizedJune();
  for (const reply of [
    await june.save(cell(worker, '2026-06-05', 'off')),
    await june.note(worker, '2026-06-01', 'Too late'),
    await june.transfer(worker, '2026-06-01'),
    await june.finalize(),
  ]) {
    expect(reply).toMatchObject({ status: 409, body: { error: { code: 'plan_finalized' } } });
  }

  const july = await planFor('2026-07', cell(worker, '2026-07-01', 'off'));
  const statements = [
    `update shift_plans set status = 'draft', finalized_by = null, finalized_at = null where id = '${june.id}'`,
    `delete from shift_plans where id = '${june.id}'`,
    `insert into shift_days (plan_id, user_id, date, kind) values ('${june.id}', '${worker.id}', '2026-06-09', 'off')`,
    `update shift_days set plan_id = '${june.id}', date = '2026-06-09' where plan_id = '${july.id}'`,
    `insert into shift_snapshots select * from shift_snapshots where plan_id = '${june.id}'`,
    'truncate shift_plans cascade',
    ...['shift_days', 'shift_notes', 'shift_snapshots'].flatMap((table) => [
      `update ${table} set plan_id = '${july.id}', date = date + 31 where plan_id = '${june.id}'`,
      `delete from ${table} where plan_id = '${june.id}'`,
      `truncate ${table}`,
    ]),
  ];
  for (const statement of statements)
    await expect(world.sql(statement), statement).rejects.toThrow('cannot be changed');
});

test('a later clock-out, move, new name or deactivation changes nothing in a finalized month', async () => {
  const { unit, worker, june } = await finalizedJune();
  const read = () => Promise.all([june.review(), june.grid(), june.payroll()]);
  const own = () => worker.must('getMyShifts', { month: '2026-06' });
  const before = [await read(), await own()];

  await addRecords(world, worker, '2026-07-01 09:00');
  const tokyo = await world.addFacility({ timeZone: 'Asia/Tokyo' });
  await world.sql(
    `update users set unit_id = $1, facility_id = $2, full_name = 'Alex Stone' where id = $3`,
    [world.unit.id, tokyo.id, worker.id],
  );
  await world.sql(`update units set name = 'Energy Centre' where id = $1`, [unit.id]);
  await world.addPerson({ unitId: unit.id });
  const ownAfter = await own();
  await world.sql('update users set active = false where id = $1', [worker.id]);

  expect([await read(), ownAfter]).toEqual(before);
});

test("a finalized month's last night is not counted again for a shift typed over it later", async () => {
  const { worker, planFor } = await addTeam(world);
  await addRecords(world, worker, '2026-06-30 22:00', '2026-07-01 06:00');
  const june = await planFor('2026-06');
  await june.finalize();

  const july = await planFor('2026-07', cell(worker, '2026-07-01', '00:00-06:00'));

  expect(await june.day('2026-06-30')).toMatchObject({
    inTime: '22:00',
    outTime: '06:00',
    mismatched: true,
    transferable: false,
  });
  expect(await july.day('2026-07-01')).toMatchObject({ firstIn: null });
});

test.each([
  ['a night begun early', null, '23:10', '23:10'],
  ['the second of two shifts on one clock-in', '16:00-00:00', '16:00', '00:00'],
])(
  'retyping the 1st does not lose %s to a finalized month',
  async (_, lastShift, cameAt, inTime) => {
    const { worker, planFor } = await addTeam(world);
    await addRecords(world, worker, `2026-06-30 ${cameAt}`, '2026-07-01 08:00');
    const june = await planFor(
      '2026-06',
      cell(worker, '2026-06-01', 'off'),
      cell(worker, '2026-06-30', lastShift),
    );
    const july = await planFor('2026-07', cell(worker, '2026-07-01', '00:00-08:00'));
    await june.finalize();

    await july.save(cell(worker, '2026-07-01', 'off'));

    expect((await july.day('2026-07-01')).extraWork).toMatchObject([{ inTime, outTime: '08:00' }]);
  },
);

test('a save or transfer that races Finalize lands wholly before it or is refused', async () => {
  const { worker, planFor } = await addTeam(world);
  for (let round = 0; round < 12; round++) {
    const month = `${2010 + round}-06`;
    const plan = await planFor(month);
    await addRecords(
      world,
      worker,
      ...['01 08:00', '01 12:00', '02 08:00', '02 12:00'].map((time) => `${month}-${time}`),
    );
    const calls = [
      () => plan.save(...[10, 11, 12].map((day) => cell(worker, `${month}-${day}`, 'leave'))),
      () => plan.transfer(worker, `${month}-01`, `${month}-02`),
      () => plan.finalize(),
    ];
    const replies = [];
    for (const turn of [0, 1, 2]) replies[(round + turn) % 3] = calls[(round + turn) % 3]();
    const [saved, transferred, finalized] = (await Promise.all(replies)).map(
      ({ status }) => status,
    );

    expect(finalized).toBe(200);
    const stored = await world.sql('select * from shift_days where plan_id = $1', [plan.id]);
    for (const rows of [stored, await plan.payroll()]) {
      expect(rows.filter(({ kind }) => kind === 'leave')).toHaveLength({ 200: 3, 409: 0 }[saved]);
      expect(rows.filter(({ kind }) => kind === 'shift')).toHaveLength(
        { 200: 2, 409: 0 }[transferred],
      );
    }
  }
});

test.each([
  ['has a draft', true],
  ['has no plan yet', false],
])(
  'someone with no typed day who moves to a unit that has finalized is paid by the one they left, which %s',
  async (_, planned) => {
    const [left, joined] = [await addTeam(world), await addTeam(world)];
    if (planned) await left.planFor('2026-03');
    await addRecords(
      world,
      left.worker,
      '2026-03-10 08:00',
      '2026-03-10 12:00',
      '2026-03-20 08:00',
      '2026-03-20 12:00',
    );
    await (await joined.planFor('2026-03')).finalize();

    await world.sql('update users set unit_id = $1 where id = $2', [
      joined.unit.id,
      left.worker.id,
    ]);
    const plan = await left.planFor('2026-03');
    await plan.finalize();

    expect((await plan.payroll()).map(({ date }) => date)).toEqual(['2026-03-10', '2026-03-20']);
  },
);

test("a mover's month of leave is paid by the unit they left only if the new one has finalized it", async () => {
  const [left, joined] = [await addTeam(world), await addTeam(world)];
  const { id } = await left.worker.must('createRequest', leaveFrom('2026-03-30', '2026-04-01'));
  await world.sql(`update requests set status = 'approved' where id = $1`, [id]);
  await addRecords(world, left.worker, '2026-02-10 08:00', '2026-02-10 12:00');
  await (await joined.planFor('2026-03')).finalize();

  await world.sql('update users set unit_id = $1 where id = $2', [joined.unit.id, left.worker.id]);

  expect((await left.manager.must('listShiftPlans', left.unit)).items).toMatchObject([
    { month: '2026-03' },
  ]);
  const paid = [];
  for (const plan of [await left.planFor('2026-03'), await joined.planFor('2026-04')]) {
    await plan.finalize();
    paid.push((await plan.payroll()).map(({ date, kind }) => `${date} ${kind}`));
  }
  expect(paid).toEqual([['2026-03-30 leave', '2026-03-31 leave'], ['2026-04-01 leave']]);
});
