import {
  byDate,
  monthOf,
  monthOverAt,
  personDayKey,
  rangeOfMonth,
  reviewPerson,
  type ClockEvent,
  type DateRange,
  type Output,
  type PlanReview,
  type ReviewDay,
} from '@sitehand/core';
import { and, between, eq, sql } from 'drizzle-orm';
import { attendanceRecords } from '../attendance/tables.ts';
import type { Actor } from '../auth/actor.ts';
import { isAnyOf } from '../db/bulk.ts';
import type { Queryable } from '../db/database.ts';
import { wallClockOf } from '../directory/wall-clock.ts';
import {
  isInPlan,
  layLeaveOver,
  readCalendars,
  rowGoverning,
  type Calendars,
} from './calendars.ts';
import { membersOf } from './members.ts';
import type { PersonLeave, ShiftParts } from './parts.ts';
import { finalizedMonthsOf, type Draft } from './plans.ts';
import { snapshotOf } from './snapshots.ts';
import { shiftNotes, type PlanRow } from './tables.ts';

/** How far matching reads into the months on either side. Nobody works a week on one clock-in. */
const marginDays = 7;

async function readRecords(
  db: Queryable,
  userIds: string[],
  { first, last }: DateRange,
): Promise<Map<string, ClockEvent[]>> {
  const { userId, type, at, seq } = attendanceRecords;
  const record = sql`json_build_object('type', ${type}, 'at', (extract(epoch from ${at}) * 1000)::bigint)`;
  const people = await db
    .select({ userId, records: sql<ClockEvent[]>`json_agg(${record} order by ${seq})` })
    .from(attendanceRecords)
    .where(and(isAnyOf(userId, userIds), between(at, new Date(first), new Date(last))))
    .groupBy(userId);
  return new Map(people.map((person) => [person.userId, person.records]));
}

interface MonthFacts {
  calendarOf: Calendars;
  /** Only what touches the month itself. */
  leave: PersonLeave[];
  review: (userId: string, timeZone: string) => ReviewDay[];
}

/** The same few queries, for one person or for a thousand. */
async function readMonth(
  { db, clock, readLeave }: ShiftParts,
  userIds: string[],
  { unitId, month }: Pick<PlanRow, 'unitId' | 'month'>,
): Promise<MonthFacts> {
  const range = rangeOfMonth(month, marginDays);
  const calendarOf = await readCalendars(db, userIds, range);
  const leave = await readLeave(db, userIds, range);
  const records = await readRecords(db, userIds, range);
  const finalized = await finalizedMonthsOf(db, unitId);
  const now = clock.now().getTime();
  layLeaveOver(calendarOf, leave, range);

  const { first, last } = rangeOfMonth(month);
  return {
    calendarOf,
    leave: leave.filter(({ leaveStart, leaveEnd }) => leaveStart <= last && first <= leaveEnd),
    review(userId, timeZone) {
      const entries = [...calendarOf(userId).values()];
      const wall = wallClockOf(timeZone);
      const isFinal = (date: string): boolean => {
        const row = rowGoverning(date, calendarOf(userId));
        return row ? !!row.final : finalized.includes(monthOf(date));
      };
      return reviewPerson(
        { userId, entries, records: records.get(userId) ?? [], wall, isFinal },
        now,
      );
    },
  };
}

export async function reviewDraft(
  parts: ShiftParts,
  actor: Actor,
  { plan, members }: Draft,
): Promise<PlanReview> {
  const ids = members.map(({ id }) => id);
  const { calendarOf, leave, review } = await readMonth(parts, ids, plan);
  const noted = await parts.db.select().from(shiftNotes).where(eq(shiftNotes.planId, plan.id));
  for (const { userId, date } of noted) {
    if (!calendarOf(userId).has(date)) calendarOf(userId).set(date, { userId, date, typed: null });
  }

  const notes = new Map(noted.map((day) => [personDayKey(day), day.note]));
  const days = members
    .flatMap(({ id, timeZone }) =>
      review(id, timeZone).filter(({ date }) => isInPlan(plan, date, calendarOf(id))),
    )
    .sort(byDate);
  for (const day of days) day.note = notes.get(personDayKey(day));

  const zones = new Set((members.length ? members : [actor.facility]).map((at) => at.timeZone));
  return {
    ...plan,
    people: members.map(({ id, fullName }) => ({ id, fullName })),
    days,
    overAt: monthOverAt(plan.month, [...zones].map(wallClockOf), days),
    undecidedLeave: leave.filter(({ status }) => status === 'submitted').length,
  };
}

export async function reviewOf(
  parts: ShiftParts,
  actor: Actor,
  plan: PlanRow,
): Promise<PlanReview> {
  return plan.status === 'draft'
    ? reviewDraft(parts, actor, { plan, members: await membersOf(parts, plan) })
    : { ...plan, ...(await snapshotOf(parts.db, plan)), overAt: null, undecidedLeave: 0 };
}

export async function ownMonth(
  parts: ShiftParts,
  { id, unitId, facility: { timeZone } }: Actor,
  month = monthOf(wallClockOf(timeZone).readingAt(parts.clock.now().getTime()).date),
): Promise<Output<'getMyShifts'>> {
  const { calendarOf, leave, review } = await readMonth(parts, [id], { unitId, month });
  const days = review(id, timeZone)
    .filter(({ date }) => monthOf(date) === month)
    .flatMap((day) => {
      const final = rowGoverning(day.date, calendarOf(id))?.final;
      if (!final) return day;
      // Notes are for managers and payroll.
      return final.date === day.date ? { ...final, note: undefined } : [];
    });
  return { days, leave };
}
