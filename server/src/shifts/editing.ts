import { randomUUID } from 'node:crypto';
import {
  aboutDay,
  mayTransferDay,
  mayTypeDay,
  monthOf,
  overlapReachDays,
  personDayKey,
  rangeOfMonth,
  refuse,
  typedByEdit,
  typedUnder,
  type Checked,
  type PersonDay,
} from '@sitehand/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { asRowsOf } from '../db/bulk.ts';
import type { Queryable } from '../db/database.ts';
import { wallClockOf } from '../directory/wall-clock.ts';
import { refused, type HttpError } from '../http/errors.ts';
import { isInPlan, readCalendars } from './calendars.ts';
import { daysByMember, memberNamed, type Member } from './members.ts';
import type { ShiftParts } from './parts.ts';
import { changeDraft } from './plans.ts';
import { reviewDraft } from './review.ts';
import { shiftDays, shiftNotes, type PlanRow } from './tables.ts';

type NewDay = Omit<typeof shiftDays.$inferInsert, 'planId'>;

function notThisPlans(plan: PlanRow, member: Member, day: PersonDay): HttpError {
  const refusal =
    monthOf(day.date) === plan.month
      ? refuse(409, 'day_taken', "This day is in another unit's plan")
      : refuse(422, 'outside_month', "This day is not in the plan's month");
  return refused(aboutDay(refusal, member.fullName, day));
}

/** Removes the rows of these days, and writes the new ones. */
async function replaceDays(
  tx: Queryable,
  { id: planId }: PlanRow,
  days: PersonDay[],
  rows: NewDay[],
): Promise<void> {
  await tx.execute(sql`
    delete from shift_days
    using json_to_recordset(${JSON.stringify(days)}) as given ("userId" uuid, date date)
    where plan_id = ${planId} and user_id = given."userId" and shift_days.date = given.date`);
  const written = rows.map((row) => ({ ...row, id: randomUUID(), planId }));
  await tx.insert(shiftDays).select(asRowsOf(shiftDays, written));
}

export function saveDays(
  parts: ShiftParts,
  actor: Actor,
  { id, days }: Checked<'saveShiftDays'>,
): Promise<PlanRow> {
  return changeDraft(parts, actor, id, async ({ db }, { plan, members }) => {
    const named = daysByMember(members, days);
    const ids = [...named.keys()].map((member) => member.id);
    const calendarOf = await readCalendars(db, ids, rangeOfMonth(plan.month, overlapReachDays));
    const rows: NewDay[] = [];

    for (const [member, edits] of named) {
      const calendar = calendarOf(member.id);
      const entries = [...edits].map(([date, edit]) => {
        const { unitId } = calendar.get(date) ?? plan;
        if (monthOf(date) !== plan.month || unitId !== plan.unitId) {
          throw notThisPlans(plan, member, edit);
        }
        return { userId: member.id, date, typed: typedByEdit(edit) };
      });
      // All are in place before any is judged, so that a row of shifts can be moved in one save.
      for (const entry of entries) calendar.set(entry.date, entry);
      for (const entry of entries) {
        const ruling = mayTypeDay(
          entry,
          (date) => calendar.get(date),
          wallClockOf(member.timeZone),
        );
        if (!ruling.ok) throw refused(aboutDay(ruling, member.fullName, entry));
        const { userId, date, typed } = entry;
        if (typed) rows.push({ userId, date, ...typed, source: 'manual' });
      }
    }
    await replaceDays(db, plan, days, rows);
  });
}

export function transferDays(
  parts: ShiftParts,
  actor: Actor,
  { id, days }: Checked<'transferShiftDays'>,
): Promise<PlanRow> {
  return changeDraft(parts, actor, id, async (inside, { plan, members }) => {
    const named = daysByMember(members, days);
    const review = await reviewDraft(inside, actor, { plan, members: [...named.keys()] });
    const reviewed = new Map(review.days.map((day) => [personDayKey(day), day]));

    const rows = [...named].flatMap(([member, selected]) =>
      [...selected.values()].map((which): NewDay => {
        const ruling = mayTransferDay(reviewed.get(personDayKey(which)));
        if (!ruling.ok) throw refused(aboutDay(ruling, member.fullName, which));
        const { inTime: start, outTime: end, firstIn: startsAt, lastOut: endsAt } = ruling.day;
        return {
          ...{ ...which, start, end, startsAt, endsAt },
          kind: 'shift',
          source: 'attendance',
          typed: typedUnder(ruling.day),
          transferredBy: actor.id,
        };
      }),
    );
    await replaceDays(inside.db, plan, days, rows);
  });
}

export function noteDay(
  parts: ShiftParts,
  actor: Actor,
  { id, note, ...day }: Checked<'noteShiftDay'>,
): Promise<PlanRow> {
  return changeDraft(parts, actor, id, async ({ db }, { plan, members }) => {
    const member = memberNamed(members, day.userId);
    const calendarOf = await readCalendars(db, [member.id], rangeOfMonth(plan.month));
    if (!isInPlan(plan, day.date, calendarOf(member.id))) throw notThisPlans(plan, member, day);

    const { planId, userId, date } = shiftNotes;
    await db
      .delete(shiftNotes)
      .where(and(eq(planId, plan.id), eq(userId, day.userId), eq(date, day.date)));
    if (note) await db.insert(shiftNotes).values({ ...day, planId: id, note, notedBy: actor.id });
  });
}
