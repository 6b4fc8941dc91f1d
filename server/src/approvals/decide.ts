import {
  mayDecideDocument,
  preferNotices,
  unsignedApprovers,
  type DocumentKind,
  type DocumentStatus,
  type Notice,
  type Person,
} from '@sitehand/core';
import { and, eq, lte } from 'drizzle-orm';
import { onlyRow, type Transaction } from '../db/database.ts';
import { personColumns, users } from '../directory/tables.ts';
import { orRefuse } from '../http/errors.ts';
import { notify } from '../notifications/notify.ts';
import type { Parts } from '../parts.ts';
import { lockDocument, stopWaiting, visibleTo, type LockedDocument } from './documents.ts';
import { expiredNotices, rejectedNotices, signedNotices } from './notices.ts';
import { abandonAttempts } from './records.ts';
import { documents, signatureRecords } from './tables.ts';

export interface Decision {
  documentId: string;
  kind: DocumentKind;
  status: 'signed' | 'rejected';
  /** Who rejected it, or signed it last. */
  by: Person;
  /** Why it was rejected. */
  reason: string | null;
  at: Date;
}

/**
 * Runs inside the transaction in which a document becomes signed or rejected. Whoever its notices
 * name gets those in place of the document's own.
 */
export type OnDecided = (tx: Transaction, decision: Decision) => Promise<Notice[]>;

export interface ApprovalParts extends Parts {
  onDecided: OnDecided;
}

async function end(
  tx: Transaction,
  document: LockedDocument,
  status: Exclude<DocumentStatus, 'pending'>,
  at: Date,
): Promise<void> {
  const reason = `The document ${status === 'expired' ? status : `was ${status}`} meanwhile`;
  await tx.update(documents).set({ status }).where(eq(documents.id, document.id));
  await stopWaiting(tx, document.id, unsignedApprovers(document));
  await abandonAttempts(tx, { documentId: document.id }, reason, at);
}

async function decide(
  tx: Transaction,
  onDecided: OnDecided,
  document: LockedDocument,
  verdict: Omit<Decision, 'documentId' | 'kind'>,
): Promise<void> {
  const { status, by, at } = verdict;
  await end(tx, document, status, at);
  const theirs = await onDecided(tx, { ...verdict, documentId: document.id, kind: document.kind });
  const ours = (status === 'signed' ? signedNotices : rejectedNotices)(document, by);
  await notify(tx, preferNotices(theirs, ours), at);
}

/** Follows a signed record. The last approver's makes the document signed. */
export async function countSignature(
  tx: Transaction,
  onDecided: OnDecided,
  document: LockedDocument,
  approverId: string,
  at: Date,
): Promise<void> {
  if (unsignedApprovers(document).length > 1) return stopWaiting(tx, document.id, [approverId]);
  const by = onlyRow(await tx.select(personColumns).from(users).where(eq(users.id, approverId)));
  await decide(tx, onDecided, document, { status: 'signed', by, reason: null, at });
}

export function rejectDocument(
  { db, clock, onDecided }: ApprovalParts,
  by: Person,
  documentId: string,
  reason: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    const document = visibleTo(by.id, await lockDocument(tx, documentId));
    const at = clock.now();
    orRefuse(mayDecideDocument(document, by.id, at));
    await tx
      .insert(signatureRecords)
      .values({ documentId, approverId: by.id, result: 'rejected', reason, at });
    await decide(tx, onDecided, document, { status: 'rejected', by, reason, at });
  });
}

export async function expireDocuments({ db, clock }: Parts): Promise<void> {
  const now = clock.now();
  const overdue = await db
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.status, 'pending'), lte(documents.expiresAt, now)));
  for (const { id } of overdue) {
    await db.transaction(async (tx) => {
      const document = await lockDocument(tx, id);
      if (document.status !== 'pending') return;
      await end(tx, document, 'expired', now);
      await notify(tx, expiredNotices(document), now);
    });
  }
}
