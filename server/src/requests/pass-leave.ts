import { chooseLeaveApprover, leaveToSignAlert } from '@sitehand/core';
import { and, eq, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { passDocument } from '../approvals/pass.ts';
import { managersOf } from '../directory/managers.ts';
import { personColumns, users } from '../directory/tables.ts';
import { notify } from '../notifications/notify.ts';
import type { Parts } from '../parts.ts';
import { isUnfinished, leaveDates, requestEvents, requests } from './tables.ts';

const approvers = alias(users, 'approvers');

/** Passes leave that waits for a deactivated approver to the next one. With none, it waits for a later run. */
export async function passStrandedLeave({ db, clock }: Parts): Promise<void> {
  const stranded = await db
    .select({
      ...leaveDates,
      id: requests.id,
      unitId: requests.unitId,
      documentId: sql<string>`${requests.documentId}`,
      fromId: approvers.id,
      requester: personColumns,
    })
    .from(requests)
    .innerJoin(approvers, eq(approvers.id, requests.approverId))
    .innerJoin(users, eq(users.id, requests.requesterId))
    .where(and(isUnfinished, not(approvers.active)));

  for (const { id, unitId, documentId, fromId, requester, ...dates } of stranded) {
    const choice = chooseLeaveApprover(await managersOf(db, unitId), requester.id);
    if (!choice.ok || choice.approver.id === fromId) continue;
    const { id: toId, fullName, unitName } = choice.approver;
    const alert = leaveToSignAlert(requester.fullName, dates);

    await db.transaction(async (tx) => {
      const at = clock.now();
      const notices = await passDocument(tx, { documentId, fromId, toId, alert }, at);
      if (!notices) return;
      await tx
        .update(requests)
        .set({ approverId: toId, approverUnitName: unitName })
        .where(eq(requests.id, id));
      await tx
        .insert(requestEvents)
        .values({ requestId: id, status: 'submitted', note: `Passed to ${fullName}`, at });
      await notify(tx, notices, at);
    });
  }
}
