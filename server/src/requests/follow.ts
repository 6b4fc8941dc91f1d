import { requestStepAfter } from '@sitehand/core';
import { eq } from 'drizzle-orm';
import type { OnDecided } from '../approvals/decide.ts';
import type { AfterOrderStep } from '../work-orders/steps.ts';
import { recordStep } from './steps.ts';
import { requests } from './tables.ts';

// Both run with the order or the document locked, and then lock the request. So nothing that has
// locked a request may go on to lock an existing order or document.

export const followOrder: AfterOrderStep = async (tx, taken) => {
  const { sourceRequestId } = taken.order;
  if (!sourceRequestId) return [];
  const step = requestStepAfter(taken);
  const notice = await recordStep(tx, eq(requests.id, sourceRequestId), step, taken);
  // Until then the order's own notices keep the requester informed.
  return step.status === 'done' ? [notice] : [];
};

export const followLeaveForm: OnDecided = async (tx, decision) => {
  const { kind, documentId, status, reason, by, at } = decision;
  if (kind !== 'leave') return [];
  const step = { status: status === 'signed' ? 'approved' : status, note: reason } as const;
  return [await recordStep(tx, eq(requests.documentId, documentId), step, { actor: by, at })];
};
