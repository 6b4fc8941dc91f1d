import type { World } from './world.ts';

/** A cell to save: '08:00-16:00', 'off', 'leave', or null to remove it. */
export function cell({ id: userId }: { id: string }, date: string, value: string | null) {
  const [start, end] = value?.split('-') ?? [];
  return end ? { userId, date, kind: 'shift', start, end } : { userId, date, kind: value };
}

/** Adds to a person's records, in and out by turns. A time with no offset is the facility's. */
export async function addRecords(world: World, person: { id: string }, ...times: string[]) {
  await world.sql(
    `insert into attendance_records (user_id, facility_id, seq, type, at, lat, lng, accuracy_m, distance_m, verified, device_id)
     select users.id, site.id, seq, (array['out', 'in'])[1 + seq % 2]::attendance_type,
            case when time like '%Z' then time::timestamptz else time::timestamp at time zone site.time_zone end,
            site.lat, site.lng, 15, 20, true, 'test-phone'
     from users join facilities as site on site.id = users.facility_id,
          unnest($2::text[]) with ordinality as given (time, place),
          lateral (select place + count(*) as seq from attendance_records where user_id = users.id) as next
     where users.id = $1`,
    [person.id, times],
  );
}

/** A unit of its own with a manager and a worker, and a way to work on its plans as that manager. */
export async function addTeam(world: World, workerValues = {}) {
  // Sign-ins last 30 days from here, so tests may then set the clock to any earlier time.
  world.clock.set('2099-01-01');
  const unit = await world.addUnit({ name: 'Boiler House' });
  const manager = await world.addSupervisor({ unitId: unit.id });
  const worker = await world.addPerson({ unitId: unit.id, ...workerValues });

  async function planFor(month: string, ...cells) {
    const { id } = await manager.must('createShiftPlan', { unitId: unit.id, month });
    await manager.must('saveShiftDays', { id, days: cells });
    const review = () => manager.must('reviewShiftPlan', { id });
    return {
      id,
      review,
      day: async (date: string) => (await review()).days.find((day) => day.date === date),
      grid: () => manager.must('getShiftPlan', { unitId: unit.id, month }),
      save: (...days) => manager.call('saveShiftDays', { id, days }),
      note: ({ id: userId }, date: string, note: string) =>
        manager.call('noteShiftDay', { id, userId, date, note }),
      transfer: ({ id: userId }, ...dates: string[]) =>
        manager.call('transferShiftDays', { id, days: dates.map((date) => ({ userId, date })) }),
      finalize: () => manager.call('finalizeShiftPlan', { id }),
      payroll: () =>
        world.sql(
          'select *, date::text from finalized_shift_days as day where plan_id = $1 order by day.date, user_id',
          [id],
        ),
    };
  }
  return { unit, manager, worker, planFor };
}
