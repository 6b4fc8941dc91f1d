import type { Person, PersonDay } from '@sitehand/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { alphabetical } from '../directory/name-order.ts';
import { facilities, users } from '../directory/tables.ts';
import { HttpError } from '../http/errors.ts';
import type { PlanRow } from './tables.ts';

export interface Member extends Person {
  username: string;
  timeZone: string;
}

function isListedIn(plan: PlanRow): SQL {
  return sql`${users.id} in (select id from users where unit_id = ${plan.unitId} and active
                             union select user_id from shift_days where plan_id = ${plan.id})`;
}

/** The unit's active members and anyone who already has rows in the plan, by name. */
export function membersOf(db: Queryable, plan: PlanRow): Promise<Member[]> {
  const { id, fullName, username } = users;
  return db
    .select({ id, fullName, username, timeZone: facilities.timeZone })
    .from(users)
    .innerJoin(facilities, eq(facilities.id, users.facilityId))
    .where(isListedIn(plan))
    .orderBy(alphabetical(fullName), id);
}

/** In one order, so that two plans cannot deadlock. A clock-in does not wait for this lock. */
export async function lockMembers(tx: Queryable, plan: PlanRow): Promise<Member[]> {
  const { id } = users;
  await tx.select({ id }).from(users).where(isListedIn(plan)).orderBy(id).for('no key update');
  return membersOf(tx, plan);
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
