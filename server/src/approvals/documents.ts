import { and, eq, sql } from 'drizzle-orm';
import type { Queryable, Transaction } from '../db/database.ts';
import { notFound } from '../http/errors.ts';
import { approvalListings, documents, signatureRecords, type DocumentRow } from './tables.ts';

export type LockedDocument = DocumentRow & { signedIds: string[] };

type Readers = Pick<DocumentRow, 'submittedBy' | 'approverIds'>;

/** A document is its submitter's and its approvers' to see. */
export function visibleTo<Row extends Readers>(personId: string, document: Row | undefined): Row {
  if (document && [document.submittedBy, ...document.approverIds].includes(personId)) {
    return document;
  }
  throw notFound('Document');
}

export async function findDocument(db: Queryable, id: string): Promise<DocumentRow> {
  const [document] = await db.select().from(documents).where(eq(documents.id, id));
  if (!document) throw notFound('Document');
  return document;
}

/** Whatever changes a document, its attempts or its records takes this lock first. */
export async function lockDocument(tx: Transaction, id: string): Promise<LockedDocument> {
  const [document] = await tx
    .select()
    .from(documents)
    .where(eq(documents.id, id))
    .for('no key update');
  if (!document) throw notFound('Document');
  // A statement of its own, so that it sees what the lock's last holder wrote.
  const signed = await tx
    .select({ id: signatureRecords.approverId })
    .from(signatureRecords)
    .where(and(eq(signatureRecords.documentId, id), eq(signatureRecords.result, 'signed')));
  return { ...document, signedIds: signed.map((approver) => approver.id) };
}

/** Moves the document to these approvers' lists of what is decided. */
export async function stopWaiting(
  tx: Transaction,
  documentId: string,
  approverIds: string[],
): Promise<void> {
  await tx.execute(sql`
    update ${approvalListings} set waiting = false, seq = default
    where document_id = ${documentId} and approver_id = any (${sql.param(approverIds)})`);
}
