import { mayFinalizePlan } from '@sitehand/core';
import { eq } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { asRowsOf } from '../db/bulk.ts';
import { onlyRow } from '../db/database.ts';
import { units } from '../directory/tables.ts';
import { orRefuse } from '../http/errors.ts';
import { daysByMember } from './members.ts';
import type { ShiftParts } from './parts.ts';
import { changeDraft } from './plans.ts';
import { reviewDraft } from './review.ts';
import { shiftPlans, shiftSnapshots, type PlanRow } from './tables.ts';

export function finalizePlan(parts: ShiftParts, actor: Actor, planId: string): Promise<PlanRow> {
  return changeDraft(parts, actor, planId, async (inside, draft) => {
    const { db, clock } = inside;
    // Taken first, so that every day of the review is over if the month is.
    const now = clock.now();
    const review = await reviewDraft(inside, actor, draft);
    orRefuse(mayFinalizePlan(review, now.getTime()));

    const unit = onlyRow(await db.select().from(units).where(eq(units.id, review.unitId)));
    const rows = [...daysByMember(draft.members, review.days)].flatMap(([member, days]) =>
      [...days.values()].map(({ approvedLeave = false, ...day }) => ({
        ...member,
        ...day,
        approvedLeave,
        planId,
        unitName: unit.name,
      })),
    );
    await db.insert(shiftSnapshots).select(asRowsOf(shiftSnapshots, rows));
    await db
      .update(shiftPlans)
      .set({
        status: 'finalized',
        finalizedBy: actor.id,
        finalizedByName: actor.fullName,
        finalizedAt: now.toISOString(),
      })
      .where(eq(shiftPlans.id, planId));
  });
}
