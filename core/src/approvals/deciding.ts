import { refuse, type Ruling } from '../refusal.ts';
import type { DocumentStatus, SignatureRecord } from './contract.ts';

interface Decidable {
  status: DocumentStatus;
  expiresAt: Date | string | null;
  approverIds: string[];
  signedIds: string[];
}

/** A document is expired from the very instant, before any sweep has written that down. */
export function documentStatusAt(
  { status, expiresAt }: Pick<Decidable, 'status' | 'expiresAt'>,
  now: Date,
): DocumentStatus {
  return status === 'pending' && expiresAt && new Date(expiresAt) <= now ? 'expired' : status;
}

const endings = {
  signed: 'This document is already signed',
  rejected: 'This document has been rejected',
  expired: 'This document has expired',
};

/** Approvers sign or reject in any order, once each. */
export function mayDecideDocument(document: Decidable, personId: string, now: Date): Ruling {
  if (!document.approverIds.includes(personId)) {
    return refuse(403, 'not_approver', 'Only its approvers can sign or reject this document');
  }
  const status = documentStatusAt(document, now);
  if (status !== 'pending') return refuse(409, 'not_pending', endings[status]);
  if (document.signedIds.includes(personId)) {
    return refuse(409, 'already_signed', 'You have already signed this document');
  }
  return { ok: true };
}

export function unsignedApprovers({
  approverIds,
  signedIds,
}: Pick<Decidable, 'approverIds' | 'signedIds'>): string[] {
  return approverIds.filter((id) => !signedIds.includes(id));
}

/** Only the Reject button rejects. A cancel on the handset has the same result, and ends an attempt. */
export function isRejection({ result, txn }: SignatureRecord): boolean {
  return result === 'rejected' && txn === null;
}
