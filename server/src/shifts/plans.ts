import { mayChangePlan, type Checked, type Paged } from '@sitehand/core';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import type { Queryable } from '../db/database.ts';
import { pageOf } from '../db/paging.ts';
import { isManagedBy, managesUnit } from '../directory/managers.ts';
import { idTaken, notFound, orRefuse } from '../http/errors.ts';
import type { Created } from '../http/handler.ts';
import { lockMembers, type Member } from './members.ts';
import type { ShiftParts } from './parts.ts';
import { shiftPlans, type PlanRow } from './tables.ts';

type PlanAddress = { id: string } | Checked<'getShiftPlan'>;

function managedPlan(actor: Actor, at: PlanAddress): SQL | undefined {
  return and(
    'id' in at
      ? eq(shiftPlans.id, at.id)
      : and(eq(shiftPlans.unitId, at.unitId), eq(shiftPlans.month, at.month)),
    isManagedBy(shiftPlans.unitId, actor.id),
  );
}

function found([plan]: PlanRow[]): PlanRow {
  if (!plan) throw notFound('Shift plan');
  return plan;
}

export function findPlan(db: Queryable, actor: Actor, at: PlanAddress): Promise<PlanRow> {
  return db.select().from(shiftPlans).where(managedPlan(actor, at)).then(found);
}

export async function finalizedMonthsOf(db: Queryable, unitId: string): Promise<string[]> {
  const plans = await db
    .select({ month: shiftPlans.month })
    .from(shiftPlans)
    .where(and(eq(shiftPlans.unitId, unitId), eq(shiftPlans.status, 'finalized')));
  return plans.map(({ month }) => month);
}

async function requireManaged(db: Queryable, actor: Actor, unitId: string): Promise<void> {
  if (!(await managesUnit(db, actor.id, unitId))) throw notFound('Unit');
}

export async function listPlans(
  db: Queryable,
  actor: Actor,
  { id: unitId, cursor = 0, limit }: Checked<'listShiftPlans'>,
): Promise<Paged<PlanRow>> {
  await requireManaged(db, actor, unitId);
  const rows = await db
    .select()
    .from(shiftPlans)
    .where(eq(shiftPlans.unitId, unitId))
    .orderBy(desc(shiftPlans.month))
    .limit(limit + 1)
    .offset(cursor);
  return pageOf(rows, limit, () => cursor + limit);
}

export async function createPlan(
  db: Queryable,
  actor: Actor,
  { id, ...at }: Checked<'createShiftPlan'>,
): Promise<Created<PlanRow>> {
  await requireManaged(db, actor, at.unitId);
  const [made] = await db
    .insert(shiftPlans)
    .values({ id, ...at })
    .onConflictDoNothing()
    .returning();
  if (made) return { record: made, isNew: true };
  const [earlier] = await db.select().from(shiftPlans).where(managedPlan(actor, at));
  if (!earlier) throw idTaken();
  return { record: earlier, isNew: false };
}

export interface Draft {
  plan: PlanRow;
  members: Member[];
}

/**
 * Runs a change in one transaction. The plan's lock puts it wholly before or after Finalize, and
 * its people's locks keep it apart from changes to their other plans.
 */
export function changeDraft(
  parts: ShiftParts,
  actor: Actor,
  id: string,
  change: (parts: ShiftParts, draft: Draft) => Promise<void>,
): Promise<PlanRow> {
  return parts.db.transaction(async (db) => {
    const plan = found(
      await db.select().from(shiftPlans).where(managedPlan(actor, { id })).for('update'),
    );
    orRefuse(mayChangePlan(plan));
    const inside = { ...parts, db };
    await change(inside, { plan, members: await lockMembers(inside, plan) });
    return findPlan(db, actor, { id });
  });
}
