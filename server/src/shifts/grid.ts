import {
  addDays,
  byDate,
  monthOf,
  planDayOf,
  planDaySchema,
  weeksOfMonth,
  type DateRange,
  type ShiftPlan,
} from '@sitehand/core';
import { wallClockOf } from '../directory/wall-clock.ts';
import { layLeaveOver, readCalendars } from './calendars.ts';
import { membersOf } from './members.ts';
import type { ShiftParts } from './parts.ts';
import { snapshotOf } from './snapshots.ts';
import type { PlanRow } from './tables.ts';

async function finalizedGrid({ db }: ShiftParts, plan: PlanRow): Promise<ShiftPlan> {
  const { people, days } = await snapshotOf(db, plan);
  return { ...plan, people, days: planDaySchema.array().parse(days), nearDays: [], takenDays: [] };
}

/** The month's weeks and the one before them, or those of their dates that are wanted. */
function rangeOfGrid(month: string, wanted?: DateRange): DateRange {
  const dates = weeksOfMonth(month).flat();
  const [first, last] = [addDays(dates[0]!, -7), dates.at(-1)!];
  return {
    first: wanted && wanted.first > first ? wanted.first : first,
    last: wanted && wanted.last < last ? wanted.last : last,
  };
}

/** The plan with its days, as the week grid shows it. */
export async function gridOf(
  parts: ShiftParts,
  plan: PlanRow,
  wanted?: DateRange,
): Promise<ShiftPlan> {
  if (plan.status === 'finalized') return finalizedGrid(parts, plan);

  const { db, readLeave } = parts;
  const range = rangeOfGrid(plan.month, wanted);
  const members = await membersOf(parts, plan);
  const people = members.map(({ id, fullName }) => ({ id, fullName }));
  const ids = people.map(({ id }) => id);
  const calendarOf = await readCalendars(db, ids, range);
  layLeaveOver(calendarOf, await readLeave(db, ids, range), range);

  const grid: ShiftPlan = { ...plan, people, days: [], nearDays: [], takenDays: [] };
  for (const { id: userId, timeZone } of members) {
    for (const entry of [...calendarOf(userId).values()].sort(byDate)) {
      const { date, unitId = plan.unitId } = entry;
      const inMonth = monthOf(date) === plan.month;
      if (unitId === plan.unitId) {
        grid[inMonth ? 'days' : 'nearDays'].push(planDayOf(entry, wallClockOf(timeZone)));
      } else if (inMonth) {
        grid.takenDays.push({ userId, date });
      }
    }
  }
  return grid;
}
