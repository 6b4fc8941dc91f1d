import { mayDecideDocument, type AlertText, type Notice } from '@sitehand/core';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../db/database.ts';
import { lockDocument } from './documents.ts';
import { documentNotices } from './notices.ts';
import { abandonAttempts } from './records.ts';
import { approvalListings, documents } from './tables.ts';

interface Passing {
  documentId: string;
  fromId: string;
  /** Someone who is not yet one of its approvers. */
  toId: string;
  alert: AlertText;
}

/**
 * Puts another approver in one's place. Gives the notices, or null if the document no longer waits
 * for that one. Call it before locking a row that an `OnDecided` locks: that runs in the same order.
 */
export async function passDocument(
  tx: Transaction,
  { documentId, fromId, toId, alert }: Passing,
  at: Date,
): Promise<Notice[] | null> {
  const document = await lockDocument(tx, documentId);
  if (!mayDecideDocument(document, fromId, at).ok) return null;

  await abandonAttempts(tx, { documentId, approverId: fromId }, 'Passed to another approver', at);
  await tx
    .update(documents)
    .set({ approverIds: document.approverIds.map((id) => (id === fromId ? toId : id)) })
    .where(eq(documents.id, documentId));
  await tx
    .delete(approvalListings)
    .where(
      and(eq(approvalListings.documentId, documentId), eq(approvalListings.approverId, fromId)),
    );
  await tx.insert(approvalListings).values({ documentId, approverId: toId });
  return documentNotices(documentId, [toId], alert);
}
