import {
  chooseLeaveApprover,
  describeLeave,
  leaveOverlaps,
  leaveToSignAlert,
  type LeaveApprover,
  type NewLeaveRequest,
  type Notice,
} from '@sitehand/core';
import { submitDocument } from '../approvals/submit.ts';
import type { Actor } from '../auth/actor.ts';
import type { Queryable, Transaction } from '../db/database.ts';
import { managersOf } from '../directory/managers.ts';
import { picked } from '../directory/picked.ts';
import { wallClockOf } from '../directory/wall-clock.ts';
import type { FileStore } from '../files/file-store.ts';
import { orRefuse, refused } from '../http/errors.ts';
import { leaveBetween } from './leave-between.ts';
import { drawLeaveForm } from './leave-form.ts';
import type { RequestRow } from './tables.ts';

type Routing = Pick<RequestRow, 'approverId' | 'approverUnitName' | 'documentId'>;

export async function leaveApproverOf(db: Queryable, actor: Actor): Promise<LeaveApprover> {
  const { approver } = orRefuse(chooseLeaveApprover(await managersOf(db, actor.unitId), actor.id));
  return { ...approver, role: 'supervisor' };
}

/** Draws the form and puts it before the approver, unless the dates are already asked for. */
export async function submitLeaveForm(
  tx: Transaction,
  files: FileStore,
  actor: Actor,
  leave: NewLeaveRequest & { id: string },
  at: Date,
): Promise<Routing & { notices: Notice[] }> {
  const range = { first: leave.leaveStart, last: leave.leaveEnd };
  const [standing] = await leaveBetween(tx, [actor.id], range);
  if (standing) throw refused(leaveOverlaps(standing));

  const approver = await leaveApproverOf(tx, actor);
  const unit = await picked(tx, 'unitId', actor.unitId);
  const sent = wallClockOf(actor.facility.timeZone).readingAt(at.getTime());
  const form = {
    kind: 'leave' as const,
    title: describeLeave(leave, sent.date),
    details: [
      { label: 'Dates', value: describeLeave(leave) },
      { label: 'Reason', value: leave.description },
    ],
    pdf: await drawLeaveForm({ ...leave, requester: actor, unitName: unit.name, sent }, at),
    submittedBy: actor.id,
    approverIds: [approver.id],
    alert: leaveToSignAlert(actor.fullName, leave),
  };
  return {
    ...(await submitDocument(tx, files, form, at)),
    approverId: approver.id,
    approverUnitName: approver.unitName,
  };
}
