import { addDays, rangeOfMonth, type Person, type PersonDay } from '@sitehand/core';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { alphabetical } from '../directory/name-order.ts';
import { facilities, users } from '../directory/tables.ts';
import { HttpError } from '../http/errors.ts';
import type { ShiftParts } from './parts.ts';
import type { PlanRow } from './tables.ts';

export interface Member extends Person {
  username: string;
  timeZone: string;
}

/** Deactivated members who clocked or had leave in the month, and are still to be paid for it. */
async function leaverIdsOf({ db, readLeave }: ShiftParts, plan: PlanRow): Promise<string[]> {
  const month = rangeOfMonth(plan.month);
  const startOf = (date: string): SQL =>
    sql`${date}::timestamp at time zone ${facilities.timeZone}`;
  const clocked = sql<boolean>`exists (
    select from attendance_records where user_id = ${users.id}
      and at >= ${startOf(month.first)} and at < ${startOf(addDays(month.last, 1))})`;
  const leavers = await db
    .select({ id: users.id, clocked })
    .from(users)
    .innerJoin(facilities, eq(facilities.id, users.facilityId))
    .where(and(eq(users.unitId, plan.unitId), not(users.active)));
  if (leavers.length === 0) return [];

  const ids = leavers.map(({ id }) => id);
  const leave = await readLeave(db, ids, month);
  return [
    ...leavers.filter((leaver) => leaver.clocked).map(({ id }) => id),
    ...leave.map(({ userId }) => userId),
  ];
}

async function isListedIn(parts: ShiftParts, plan: PlanRow): Promise<SQL> {
  return sql`${users.id} in (select id from users where unit_id = ${plan.unitId} and active
                             union select user_id from shift_days where plan_id = ${plan.id}
                             union select unnest(${sql.param(await leaverIdsOf(parts, plan))}::uuid[]))`;
}

function membersWhere(db: Queryable, listed: SQL): Promise<Member[]> {
  const { id, fullName, username } = users;
  return db
    .select({ id, fullName, username, timeZone: facilities.timeZone })
    .from(users)
    .innerJoin(facilities, eq(facilities.id, users.facilityId))
    .where(listed)
    .orderBy(alphabetical(fullName), id);
}

/** The unit's active members, the month's leavers and anyone who has rows in the plan, by name. */
export async function membersOf(parts: ShiftParts, plan: PlanRow): Promise<Member[]> {
  return membersWhere(parts.db, await isListedIn(parts, plan));
}

/** In one order, so that two plans cannot deadlock. A clock-in does not wait for this lock. */
export async function lockMembers(parts: ShiftParts, plan: PlanRow): Promise<Member[]> {
  const { id } = users;
  const listed = await isListedIn(parts, plan);
  await parts.db.select({ id }).from(users).where(listed).orderBy(id).for('no key update');
  return membersWhere(parts.db, listed);
}

export function memberNamed(members: Member[], userId: string): Member {
  const member = members.find(({ id }) => id === userId);
  if (!member) throw new HttpError(422, 'not_in_plan', 'This person is not in the unit');
  return member;
}

/** The members whom a call names, each with their days. A day named twice counts once, as named last. */
export function daysByMember<Day extends PersonDay>(
  members: Member[],
  days: Day[],
): Map<Member, Map<string, Day>> {
  const named = new Map<string, Map<string, Day>>();
  for (const day of days) {
    named.set(day.userId, (named.get(day.userId) ?? new Map<string, Day>()).set(day.date, day));
  }
  return new Map([...named].map(([userId, theirs]) => [memberNamed(members, userId), theirs]));
}
