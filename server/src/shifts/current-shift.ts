import { addDays, currentShiftAmong, type CurrentShift, type PlanEntry } from '@sitehand/core';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { users } from '../directory/tables.ts';
import { wallClockOf } from '../directory/wall-clock.ts';
import type { Parts } from '../parts.ts';
import { entryOf } from './calendars.ts';
import { shiftDays } from './tables.ts';

/** Home's shift: the one under way, which may be last night's, or else today's. */
export function prepareCurrentShift(
  { db, clock }: Parts,
  isOnLeave: (userId: SQLWrapper, date: SQLWrapper) => SQL<boolean>,
): (actor: Actor) => Promise<CurrentShift | null> {
  const [person, recent] = [sql.placeholder('userId'), sql<string>`recent.date`];
  const dates = sql`values (${sql.placeholder('yesterday')}::date), (${sql.placeholder('today')})`;
  const query = db
    .select({
      date: recent,
      approvedLeave: isOnLeave(person, recent),
      row: shiftDays,
      transferredBy: users.fullName,
    })
    .from(sql`(${dates}) as recent (date)`)
    .leftJoin(shiftDays, and(eq(shiftDays.userId, person), eq(shiftDays.date, recent)))
    .leftJoin(users, eq(users.id, shiftDays.transferredBy))
    .prepare('current_shift');

  return async ({ id: userId, facility }) => {
    const [now, wall] = [clock.now().getTime(), wallClockOf(facility.timeZone)];
    const today = wall.readingAt(now).date;
    const days = await query.execute({ userId, today, yesterday: addDays(today, -1) });
    const entries = days.flatMap(({ date, approvedLeave, row, transferredBy }): PlanEntry[] => {
      if (row) return [{ ...entryOf({ ...row, transferredBy }), approvedLeave }];
      return approvedLeave ? [{ userId, date, typed: null, approvedLeave }] : [];
    });
    return currentShiftAmong(entries, now, wall);
  };
}
