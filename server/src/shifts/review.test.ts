import { contract, monthOf } from '@sitehand/core';
import { expect, test } from 'vitest';
import cases from '../../../test/fixtures/shift-review.json' with { type: 'json' };
import { worldForFile } from '../../../test/support/file-world.ts';
import { addRecords, addTeam, cell } from '../../../test/support/shifts.ts';
import { tapOf } from '../../../test/support/taps.ts';

// Neither the facility's zone nor UTC, and with daylight saving of its own.
process.env.TZ = 'Pacific/Chatham';
process.env.PGOPTIONS = '-c timezone=America/St_Johns';

const world = await worldForFile();
const noBadge = { late: false, earlyLeave: false, absent: false };
const utc = (time) => time && new Date(time).toISOString();

// These cases are invented, and their results are model-labelled.
test.each(cases)('$name', async ({ timeZone, now, days, records, expect: expected }) => {
  const { worker, planFor } = await addTeam(world, { facilityId: await facilityIn(timeZone) });
  await addRecords(world, worker, ...records.map(({ at }) => utc(at)));
  const plans = [];
  for (const month of new Set(days.map(({ date }) => monthOf(date)))) {
    const cells = days
      .filter(({ date }) => monthOf(date) === month)
      .map((day) => ({ ...day, userId: worker.id }));
    plans.push(await planFor(month, ...cells));
  }
  world.clock.set(now);

  const reviews = await Promise.all(plans.map((plan) => plan.review()));

  expect(
    reviews.flatMap((review) => contract.reviewShiftPlan.output.parse(review).days),
  ).toMatchObject(
    expected.map((day) => ({ ...day, firstIn: utc(day.firstIn), lastOut: utc(day.lastOut) })),
  );
});

async function facilityIn(timeZone) {
  return (
    timeZone === world.facility.timeZone ? world.facility : await world.addFacility({ timeZone })
  ).id;
}

async function tapAt(worker, type, time, changes = {}) {
  world.clock.set(`${time}+03:00`);
  await worker.must('recordAttendance', tapOf(type, changes));
}

test('T1: both records of a night count for the day that it began', async () => {
  const { worker, planFor } = await addTeam(world);
  const march = await planFor(
    '2026-03',
    cell(worker, '2026-03-10', '22:00-06:00'),
    cell(worker, '2026-03-11', 'off'),
  );
  await tapAt(worker, 'in', '2026-03-10T21:56');
  await tapAt(worker, 'out', '2026-03-11T06:03');

  expect((await march.review()).days).toMatchObject([
    { ...noBadge, inTime: '21:56', outTime: '06:03' },
    { ...noBadge, firstIn: null },
  ]);
});

test("T2: a clock-in on 1 June that is still May in UTC is June's alone", async () => {
  const { worker, planFor } = await addTeam(world);
  const [may, june] = [
    await planFor('2026-05'),
    await planFor('2026-06', cell(worker, '2026-06-01', '01:00-09:00')),
  ];
  await addRecords(world, worker, '2026-06-01 00:55', '2026-06-01 09:02');

  expect((await june.review()).days).toMatchObject([
    { ...noBadge, inTime: '00:55', outTime: '09:02' },
  ]);
  expect((await may.review()).days).toEqual([]);
});

test('T3: the night that clocks go back is nine hours, in the zone of each worker', async () => {
  const facilityId = await facilityIn('Europe/Berlin');
  const { unit, worker: first, planFor } = await addTeam(world, { facilityId });
  const second = await world.addPerson({ fullName: 'Bo Lind', unitId: unit.id, facilityId });
  const october = await planFor(
    '2026-10',
    ...[first, second].map((each) => cell(each, '2026-10-24', '22:00-06:00')),
  );
  await addRecords(world, first, '2026-10-24 22:00', '2026-10-25T04:00Z');
  await addRecords(world, second, '2026-10-24 22:00', '2026-10-25T05:00Z');

  expect((await october.review()).days).toMatchObject([
    { userId: first.id, earlyLeave: true, outTime: '05:00', lengthMs: 9 * 3_600_000 },
    { userId: second.id, ...noBadge, outTime: '06:00' },
  ]);
});

test('T5: a running shift and those still to come carry no badge', async () => {
  const { worker, planFor } = await addTeam(world);
  const march = await planFor(
    '2026-03',
    ...[10, 11, 12].map((day) => cell(worker, `2026-03-${day}`, '08:00-17:00')),
  );
  await tapAt(worker, 'in', '2026-03-10T07:58');
  world.clock.set('2026-03-10T12:00+03:00');

  expect((await march.review()).days).toMatchObject(
    Array(3).fill({ ...noBadge, missingOut: false }),
  );
});

test("A2: a phone that says 07:55 is late by the server's 08:40", async () => {
  const { worker, planFor } = await addTeam(world);
  const march = await planFor('2026-03', cell(worker, '2026-03-10', '08:00-16:00'));
  await tapAt(worker, 'in', '2026-03-10T08:40', { at: '2026-03-10T04:55:00Z' });

  expect(await march.day('2026-03-10')).toMatchObject({ late: true, inTime: '08:40' });
});

test('a transfer takes the actual times, keeps what was typed, and is undone by typing', async () => {
  const { worker, planFor } = await addTeam(world);
  const typed = cell(worker, '2026-06-01', '22:00-06:00');
  const june = await planFor('2026-06', typed);
  await addRecords(
    world,
    worker,
    '2026-06-01 22:24:30',
    '2026-06-02 06:05',
    '2026-06-06 10:00',
    '2026-06-06 13:00',
  );

  const { body } = await june.transfer(worker, '2026-06-01', '2026-06-06');

  const transferred = { kind: 'shift', source: 'attendance', transferredBy: 'Robin Hale' };
  expect(body.days).toMatchObject([
    {
      ...transferred,
      start: '22:24',
      end: '06:05',
      lengthMs: 27_630_000,
      typed: { start: '22:00', end: '06:00' },
    },
    { ...transferred, start: '10:00', end: '13:00', typed: { kind: 'off' } },
  ]);
  expect((await june.review()).days).toMatchObject(
    Array(2).fill({ ...noBadge, transferable: false }),
  );

  await june.save(typed);
  expect(await june.day('2026-06-01')).toMatchObject({
    source: 'manual',
    start: '22:00',
    late: true,
  });
});

test('a selection with a day that cannot be transferred is refused whole, naming it', async () => {
  const { worker, planFor } = await addTeam(world);
  const june = await planFor(
    '2026-06',
    ...[1, 2, 3].map((day) => cell(worker, `2026-06-0${day}`, '08:00-16:00')),
  );
  await addRecords(world, worker, '2026-06-01 08:30', '2026-06-01 16:00', '2026-06-03 08:30');
  const before = await june.review();

  for (const [date, message] of [
    ['2026-06-02', 'Alex Morgan, 2 June: There is no clock-in to transfer'],
    ['2026-06-03', 'Alex Morgan, 3 June: There is no clock-out to transfer'],
  ]) {
    expect(await june.transfer(worker, '2026-06-01', date)).toMatchObject({
      status: 422,
      body: { error: { message, date } },
    });
  }
  expect(await june.review()).toEqual(before);
  expect(before.days[2].missingOut).toBe(true);
});

test('a note outlives retyping, is hidden from the worker, and is removed by an empty one', async () => {
  const { worker, planFor } = await addTeam(world);
  const june = await planFor('2026-06');
  await june.note(worker, '2026-06-01', 'First try');
  await june.note(worker, '2026-06-01', " Wi-Fi was down; '); -- ");
  await june.note(worker, '2026-06-02', 'Wrong day');
  await june.note(worker, '2026-06-02', '  ');
  await june.save(cell(worker, '2026-06-01', '08:00-16:00'));
  await june.finalize();

  expect((await june.review()).days).toMatchObject([
    { absent: true, note: "Wi-Fi was down; '); --" },
  ]);
  const { days } = await worker.must('getMyShifts', { month: '2026-06' });
  expect(days.map(({ absent, note }) => [absent, note])).toEqual([[true, undefined]]);
});
