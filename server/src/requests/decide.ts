import {
  judgeRequestAction,
  type Checked,
  type Notice,
  type RequestAction,
  type RequestStatus,
} from '@sitehand/core';
import { eq } from 'drizzle-orm';
import { rejectDocument, type ApprovalParts } from '../approvals/decide.ts';
import type { Actor } from '../auth/actor.ts';
import type { Queryable, Transaction } from '../db/database.ts';
import { managesUnit } from '../directory/managers.ts';
import { orRefuse } from '../http/errors.ts';
import { notify } from '../notifications/notify.ts';
import type { Parts } from '../parts.ts';
import { insertOrder } from '../work-orders/create.ts';
import { readRequest, visibleRequest, type Detail } from './read.ts';
import { recordStep } from './steps.ts';
import { requests, type RequestRow } from './tables.ts';

type Asked =
  | { action: 'review' | 'reject'; id: string; note?: string }
  | ({ action: 'convert' } & Checked<'convertRequest'>);

async function statusesAhead(
  db: Queryable,
  actor: Actor,
  request: RequestRow,
  action: RequestAction,
): Promise<RequestStatus[]> {
  const manages = await managesUnit(db, actor.id, request.unitId);
  return orRefuse(judgeRequestAction(request, { id: actor.id, manages }, action)).statuses;
}

async function openOrder(
  tx: Transaction,
  actor: Actor,
  request: RequestRow,
  { title, categoryId, unitId }: Checked<'convertRequest'>,
  at: Date,
): Promise<Notice[]> {
  const { id, description, locationText, facilityId, requesterId } = request;
  const source = { description, locationText, requesterId, sourceRequestId: id };
  const draft = { ...source, title, categoryId, unitId, facilityId: facilityId! };
  return (await insertOrder(tx, actor, draft, at)).notices;
}

/** A manager's step on a maintenance or support request. */
export function decideRequest({ db, clock }: Parts, actor: Actor, asked: Asked): Promise<Detail> {
  const which = eq(requests.id, asked.id);
  return db.transaction(async (tx) => {
    await tx.select({ id: requests.id }).from(requests).where(which).for('no key update');
    const request = await visibleRequest(tx, actor, asked.id);
    const statuses = await statusesAhead(tx, actor, request, asked.action);
    if (statuses.length === 0) return readRequest(tx, actor, request.id);

    const at = clock.now();
    const notices =
      asked.action === 'convert' ? await openOrder(tx, actor, request, asked, at) : [];
    for (const status of statuses) {
      const isGoal = status === statuses.at(-1);
      const note = (isGoal && asked.note) || null;
      const notice = await recordStep(tx, which, { status, note }, { actor, at });
      if (isGoal) notices.push(notice);
    }
    const detail = await readRequest(tx, actor, request.id);
    await notify(tx, notices, at);
    return detail;
  });
}

export async function rejectRequest(
  parts: ApprovalParts,
  actor: Actor,
  { id, reason }: Checked<'rejectRequest'>,
): Promise<Detail> {
  const request = await visibleRequest(parts.db, actor, id);
  if (!request.documentId)
    return decideRequest(parts, actor, { action: 'reject', id, note: reason });

  // Leave is rejected through its form, whose lock comes first. The request follows in that transaction.
  await statusesAhead(parts.db, actor, request, 'reject');
  await rejectDocument(parts, actor, request.documentId, reason);
  return readRequest(parts.db, actor, id);
}
