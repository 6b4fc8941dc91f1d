import { afterAll, expect, test } from 'vitest';
import { addRecords, addTeam, cell } from '../../../test/support/shifts.ts';
import { createSigningWorld } from '../../../test/support/signing-world.ts';

const world = await createSigningWorld();
afterAll(() => world.end());

const kinds = ({ days }) => days.map(({ date, kind }) => `${date.slice(8)} ${kind}`);

test('approved leave lies over a draft without writing rows, and never over a finalized month', async () => {
  const { manager, worker, planFor } = await addTeam(world);
  world.clock.set(new Date());
  await world.sql(
    `update users set phone_for_signature = '+447700900001', signer_serial = 'TEST-1' where id = $1`,
    [manager.id],
  );
  const ask = (leaveStart, leaveEnd) =>
    worker.must('createRequest', {
      type: 'leave',
      description: 'A private matter',
      leaveStart,
      leaveEnd,
    });
  async function approve({ id, documentId }) {
    await manager.must('signDocument', { id: documentId });
    const statusNow = async () => (await worker.must('getRequest', { id })).status;
    await expect.poll(statusNow, { timeout: 20_000 }).toBe('approved');
  }
  const june = await planFor(
    '2026-06',
    cell(worker, '2026-06-01', '08:00-16:00'),
    cell(worker, '2026-06-02', 'off'),
    cell(worker, '2026-06-10', '08:00-16:00'),
  );
  await approve(await ask('2026-05-30', '2026-06-03'));
  const undecided = await ask('2026-06-10', '2026-06-11');
  const own = () => worker.must('getMyShifts', { month: '2026-06' });
  const expected = ['01 leave', '02 off', '03 leave', '10 shift'];

  const [grid, review, mine] = [await june.grid(), await june.review(), await own()];
  expect([grid, review, mine].map(kinds)).toEqual([expected, expected, expected]);
  expect(grid.days[0].typed).toMatchObject({ start: '08:00' });
  expect(review.days.map(({ absent }) => absent)).toEqual([false, false, false, true]);
  expect(review.undecidedLeave).toBe(1);
  expect(mine.leave).toMatchObject([
    { status: 'approved', approverName: 'Robin Hale' },
    { status: 'submitted' },
  ]);
  expect(JSON.stringify([grid, review])).not.toContain('private');
  expect(await world.sql('select from shift_days')).toHaveLength(3);

  await june.finalize();
  await approve(undecided);
  expect([await june.grid(), await june.review(), await own()].map(kinds)).toEqual([
    expected,
    expected,
    expected,
  ]);
  expect((await june.payroll()).map((day) => [day.typed_kind, day.approved_leave])).toEqual([
    ['shift', true],
    ['off', true],
    [null, true],
    ['shift', false],
  ]);

  for (const date of ['2026-06-01', '2026-06-03']) {
    world.clock.set(`${date}T09:00+03:00`);
    expect((await worker.must('getHome', {})).shift).toMatchObject({
      date,
      kind: 'leave',
      start: null,
    });
  }
});

test("payroll gets a leaver's work and leave though no day was typed, and the next month omits them", async () => {
  const { unit, manager, worker, planFor } = await addTeam(world);
  const away = await world.addPerson({ unitId: unit.id });
  const idle = await world.addPerson({ unitId: unit.id });
  // Still May in UTC.
  await addRecords(world, worker, '2026-06-01 00:30', '2026-06-01 02:30');
  const { id } = await away.must('createRequest', {
    type: 'leave',
    description: 'Days that were left',
    leaveStart: '2026-06-30',
    leaveEnd: '2026-06-30',
  });
  await world.sql(`update requests set status = 'approved' where id = $1`, [id]);
  await world.sql('update users set active = false where id = any($1)', [
    [worker.id, away.id, idle.id],
  ]);
  const [june, july] = [await planFor('2026-06'), await planFor('2026-07')];
  const listedIn = async (plan) => (await plan.grid()).people.map((person) => person.id).sort();

  expect(await listedIn(june)).toEqual([manager.id, worker.id, away.id].sort());
  expect(await listedIn(july)).toEqual([manager.id]);

  await june.transfer(worker, '2026-06-01');
  await june.finalize();

  expect(await june.payroll()).toMatchObject([
    { user_id: worker.id, date: '2026-06-01', kind: 'shift', planned_hours: '2' },
    { user_id: away.id, date: '2026-06-30', kind: 'leave' },
  ]);
});
