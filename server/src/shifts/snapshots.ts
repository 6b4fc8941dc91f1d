import type { Person, ReviewDay } from '@sitehand/core';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { alphabetical } from '../directory/name-order.ts';
import { shiftSnapshots, type PlanRow } from './tables.ts';

const { planId, username, fullName, unitName, timeZone, ...dayColumns } =
  getTableColumns(shiftSnapshots);

/** Selects a ReviewDay. */
export const snapshotDay = { ...dayColumns, transferable: sql<boolean>`false` };

export async function snapshotOf(
  db: Queryable,
  plan: PlanRow,
): Promise<{ people: Person[]; days: ReviewDay[] }> {
  const { userId, date } = shiftSnapshots;
  const [people, days] = await Promise.all([
    db
      .select({ id: userId, fullName })
      .from(shiftSnapshots)
      .where(eq(planId, plan.id))
      .groupBy(userId, fullName)
      .orderBy(alphabetical(fullName), userId),
    db
      .select(snapshotDay)
      .from(shiftSnapshots)
      .where(eq(planId, plan.id))
      .orderBy(date, alphabetical(fullName), userId),
  ]);
  return { people, days };
}
