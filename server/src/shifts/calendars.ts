import {
  byDate,
  datesIn,
  monthOf,
  typedUnder,
  type DateRange,
  type PlanEntry,
  type ReviewDay,
  type Span,
} from '@sitehand/core';
import { and, between, eq, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk.ts';
import type { Queryable } from '../db/database.ts';
import { users } from '../directory/tables.ts';
import type { PersonLeave } from './parts.ts';
import { snapshotDay } from './snapshots.ts';
import { shiftDays, shiftPlans, shiftSnapshots, type PlanRow } from './tables.ts';

interface CalendarEntry extends PlanEntry {
  /** The unit whose plan has a row for the date. */
  unitId?: string;
  final?: ReviewDay;
}

/** One person's entries by date, from whichever plans hold them. */
export type Calendar = Map<string, CalendarEntry>;
export type Calendars = (userId: string) => Calendar;

const { userId, date, kind, start, end, typed, startsAt, endsAt } = shiftDays;
const storedDay = {
  ...{ userId, date, kind, start, end, typed, startsAt, endsAt },
  transferredBy: users.fullName,
};

function spanOf(from: string | null, to: string | null): Span | undefined {
  return from && to && from <= to ? { from: Date.parse(from), to: Date.parse(to) } : undefined;
}

export function entryOf(day: Pick<ReviewDay, keyof typeof storedDay>): PlanEntry {
  const { userId, date, kind, start, end, typed = null, transferredBy: by } = day;
  const span = spanOf(day.startsAt, day.endsAt);
  return span && typeof by === 'string'
    ? { userId, date, typed, transfer: { ...span, by } }
    : { userId, date, typed: { kind, start, end } };
}

function finalEntryOf(final: ReviewDay): CalendarEntry {
  // A shift with no clock-out went to payroll up to its planned end.
  const runs = [{ ...final, lastOut: final.lastOut ?? final.endsAt }, ...final.extraWork];
  return {
    ...entryOf(final),
    typed: typedUnder(final),
    approvedLeave: final.approvedLeave,
    finalWork: runs.flatMap((run) => spanOf(run.firstIn, run.lastOut) ?? []),
    final,
  };
}

function calendarsOf(entries: CalendarEntry[]): Calendars {
  const calendars = new Map<string, Calendar>();
  function calendarOf(userId: string): Calendar {
    const calendar = calendars.get(userId) ?? new Map<string, CalendarEntry>();
    calendars.set(userId, calendar);
    return calendar;
  }
  for (const entry of entries) calendarOf(entry.userId).set(entry.date, entry);
  return calendarOf;
}

export async function readCalendars(
  db: Queryable,
  userIds: string[],
  { first, last }: DateRange,
): Promise<Calendars> {
  const { unitId } = shiftPlans;
  const wanted = (table: typeof shiftDays | typeof shiftSnapshots): SQL | undefined =>
    and(isAnyOf(table.userId, userIds), between(table.date, first, last));
  const drafts = await db
    .select({ ...storedDay, unitId })
    .from(shiftDays)
    .innerJoin(shiftPlans, eq(shiftPlans.id, shiftDays.planId))
    .leftJoin(users, eq(users.id, shiftDays.transferredBy))
    .where(and(wanted(shiftDays), eq(shiftPlans.status, 'draft')));
  // Read second, so that a month which is finalized meanwhile is seen twice and not missed.
  const finals = await db
    .select({ ...snapshotDay, unitId })
    .from(shiftSnapshots)
    .innerJoin(shiftPlans, eq(shiftPlans.id, shiftSnapshots.planId))
    .where(wanted(shiftSnapshots));
  return calendarsOf([
    ...drafts.map((day) => Object.assign(entryOf(day), { unitId: day.unitId })),
    ...finals.map(({ unitId, ...day }) => ({ ...finalEntryOf(day), unitId })),
  ]);
}

/** Approved leave writes no rows: it is laid over what is read, except over a finalized day. */
export function layLeaveOver(calendarOf: Calendars, leave: PersonLeave[], range: DateRange): void {
  const dates = datesIn(range);
  for (const { userId, status, leaveStart, leaveEnd } of leave) {
    if (status !== 'approved') continue;
    for (const date of dates.filter((each) => leaveStart <= each && each <= leaveEnd)) {
      const entry = calendarOf(userId).get(date) ?? { userId, date, typed: null };
      if (!entry.final) calendarOf(userId).set(date, { ...entry, approvedLeave: true });
    }
  }
}

/**
 * The row that says whose plan a date is in: its own, else the month's last before it, else its
 * first. Someone who moved is listed in two plans, and their unplanned work must be in only one.
 */
export function rowGoverning(date: string, calendar: Calendar): CalendarEntry | undefined {
  const own = calendar.get(date);
  if (own?.unitId) return own;
  const rows = [...calendar.values()]
    .filter((entry) => entry.unitId && monthOf(entry.date) === monthOf(date))
    .sort(byDate);
  return rows.findLast((row) => row.date < date) ?? rows[0];
}

export function isInPlan(plan: PlanRow, date: string, calendar: Calendar): boolean {
  if (monthOf(date) !== plan.month) return false;
  return (rowGoverning(date, calendar) ?? plan).unitId === plan.unitId;
}
