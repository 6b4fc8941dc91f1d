import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type {
  AlertText,
  Checked,
  DocumentDetail,
  DocumentKind,
  Notice,
  Person,
} from '@sitehand/core';
import { and, eq, inArray } from 'drizzle-orm';
import { onlyRow, type Transaction } from '../db/database.ts';
import { takeTurn } from '../db/transactions.ts';
import { users } from '../directory/tables.ts';
import type { FileStore } from '../files/file-store.ts';
import { HttpError, idTaken, invalidField } from '../http/errors.ts';
import type { Upload } from '../http/uploads.ts';
import { notify } from '../notifications/notify.ts';
import type { Parts } from '../parts.ts';
import { documentNotices, submittedAlert } from './notices.ts';
import { pdfName, requirePdf, sha256Of } from './pdf-file.ts';
import { approvalListings, documents } from './tables.ts';

interface Submission {
  id?: string;
  kind: DocumentKind;
  /** Heads it in lists, beside the submitter's name. Alerts and the operator see it too. */
  title: string;
  /** The PDF's main facts, which the phone shows as text above it. Only its readers see them. */
  details?: DocumentDetail[];
  pdf: Uint8Array;
  submittedBy: string;
  approverIds: string[];
  expiresAt?: Date;
  /** What each approver is told. */
  alert: AlertText;
}

/** Stores the PDF and puts it before its approvers. The caller passes the notices to `notify`. */
export async function submitDocument(
  tx: Transaction,
  files: FileStore,
  { pdf, alert, ...fields }: Submission,
  at: Date,
): Promise<{ documentId: string; notices: Notice[] }> {
  const document = onlyRow(
    await tx
      .insert(documents)
      .values({ ...fields, sha256: await sha256Of(pdf), sizeBytes: pdf.length, createdAt: at })
      .returning(),
  );
  const { id: documentId, approverIds, submittedBy } = document;
  await tx
    .insert(approvalListings)
    .values(approverIds.map((approverId) => ({ documentId, approverId })));
  await files.write(pdfName(document), pdf);
  return { documentId, notices: documentNotices(documentId, approverIds, alert, submittedBy) };
}

async function requireActive(tx: Transaction, approverIds: string[]): Promise<void> {
  const found = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, approverIds), users.active));
  const unknown = approverIds.find((id) => !found.some((user) => user.id === id));
  if (unknown) {
    throw new HttpError(422, 'unknown_approver', `Approver ${unknown} is not an active user`, {
      field: 'approverIds',
    });
  }
}

export async function submitUpload(
  { db, files, clock }: Parts,
  submitter: Person,
  { id = randomUUID(), title, approverIds, expiresAt: expiry }: Checked<'submitDocument'>,
  upload: Upload,
): Promise<{ id: string; isNew: boolean }> {
  const pdf = await readFile(upload.path);
  requirePdf(pdf);

  return db.transaction(async (tx) => {
    // The same id sent twice at once: the second waits here, and then finds the first.
    await takeTurn(tx, id);
    const [earlier] = await tx.select().from(documents).where(eq(documents.id, id));
    if (earlier && earlier.submittedBy !== submitter.id) throw idTaken();
    if (earlier) return { id, isNew: false };

    const now = clock.now();
    const expiresAt = expiry ? new Date(expiry) : undefined;
    if (expiresAt && expiresAt <= now) throw invalidField('expiresAt', 'expiresAt has passed');
    await requireActive(tx, approverIds);
    const submission = {
      ...{ id, title, pdf, approverIds, expiresAt },
      kind: 'document' as const,
      submittedBy: submitter.id,
      alert: submittedAlert(title, submitter),
    };
    const { notices } = await submitDocument(tx, files, submission, now);
    await notify(tx, notices, now);
    return { id, isNew: true };
  });
}
