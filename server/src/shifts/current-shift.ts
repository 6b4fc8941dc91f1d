import { addDays, currentShiftAmong, type CurrentShift } from '@sitehand/core';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { users } from '../directory/tables.ts';
import { calendarsOf, entryOf, layLeaveOver, storedDay } from './calendars.ts';
import type { ShiftParts } from './parts.ts';
import { shiftDays } from './tables.ts';
import { wallClockOf } from './wall-clock.ts';

/** Home's shift: the one under way, which may be last night's, or else today's. */
export function prepareCurrentShift({
  db,
  clock,
  readLeave,
}: ShiftParts): (actor: Actor) => Promise<CurrentShift | null> {
  const query = db
    .select(storedDay)
    .from(shiftDays)
    .leftJoin(users, eq(users.id, shiftDays.transferredBy))
    .where(
      and(
        eq(shiftDays.userId, sql.placeholder('id')),
        between(shiftDays.date, sql.placeholder('first'), sql.placeholder('last')),
      ),
    )
    .prepare('current_shift');

  return async ({ id, facility }) => {
    const [now, wall] = [clock.now().getTime(), wallClockOf(facility.timeZone)];
    const today = wall.readingAt(now).date;
    const range = { first: addDays(today, -1), last: today };
    const calendarOf = calendarsOf((await query.execute({ id, ...range })).map(entryOf));
    layLeaveOver(calendarOf, await readLeave(db, [id], range), range);
    return currentShiftAmong([...calendarOf(id).values()], now, wall);
  };
}
