import { randomUUID } from 'node:crypto';
import { mayDecideDocument, signingLimitS, textToSign, type SigningAttempt } from '@sitehand/core';
import { and, eq } from 'drizzle-orm';
import { onlyRow, type Transaction } from '../db/database.ts';
import { users } from '../directory/tables.ts';
import { HttpError, notFound, orRefuse } from '../http/errors.ts';
import type { Sendable } from '../http/handler.ts';
import type { ApprovalParts } from './decide.ts';
import { findDocument, lockDocument, visibleTo } from './documents.ts';
import { endOverdueAttempts } from './end-attempt.ts';
import { requireIntactPdf } from './pdf-file.ts';
import { signatureRecords, signingAttempts, type AttemptRow, type DocumentRow } from './tables.ts';

function deadlineAfter(startedAt: Date): Date {
  return new Date(startedAt.getTime() + signingLimitS * 1000);
}

export function pendingAttempt(
  attempt: Pick<AttemptRow, 'txn' | 'documentId' | 'phone' | 'expiresAt'>,
  now: Date,
): Sendable<SigningAttempt> {
  const { txn, documentId, phone, expiresAt } = attempt;
  return {
    ...{ txn, documentId, expiresAt },
    result: 'pending',
    reason: null,
    expiresInS: Math.max(0, Math.ceil((expiresAt.getTime() - now.getTime()) / 1000)),
    phoneEnding: phone.slice(-4),
  };
}

async function signerOf(
  tx: Transaction,
  userId: string,
): Promise<Pick<AttemptRow, 'phone' | 'signerSerial'>> {
  const user = onlyRow(await tx.select().from(users).where(eq(users.id, userId)));
  // Administrators type numbers with spaces, dashes and brackets.
  const phone = user.phoneForSignature?.replace(/[^\d+]/g, '');
  const signerSerial = user.signerSerial?.trim();
  if (phone && signerSerial) return { phone, signerSerial };
  const missing = phone ? 'certificate serial' : 'phone number';
  throw new HttpError(422, 'no_signer', `Your account has no ${missing} for signing, contact IT`);
}

/** A leave's title is only its dates, and the handset shows nothing beside it. */
async function titleOnHandset(tx: Transaction, document: DocumentRow): Promise<string> {
  if (document.kind !== 'leave') return document.title;
  const { fullName } = onlyRow(
    await tx.select().from(users).where(eq(users.id, document.submittedBy)),
  );
  return `Leave for ${fullName}: ${document.title}`;
}

/** Only writes the attempt down. The job that follows attempts calls the provider. */
export async function beginAttempt(
  parts: ApprovalParts,
  approverId: string,
  documentId: string,
): Promise<Sendable<SigningAttempt>> {
  const { db, clock, files, signatureProvider } = parts;
  await endOverdueAttempts(parts, approverId);

  return db.transaction(async (tx) => {
    const document = visibleTo(approverId, await lockDocument(tx, documentId));
    orRefuse(mayDecideDocument(document, approverId, clock.now()));
    if (!signatureProvider) {
      throw new HttpError(503, 'no_provider', 'Mobile signature is not set up, contact IT');
    }
    const signer = await signerOf(tx, approverId);
    await requireIntactPdf(files, document);

    const txn = randomUUID();
    const title = await titleOnHandset(tx, document);
    const now = clock.now();
    const attempt = onlyRow(
      await tx
        .insert(signingAttempts)
        .values({
          ...{ txn, documentId, approverId, ...signer },
          signedText: textToSign({ ...document, title }, txn, signatureProvider.handset),
          startedAt: now,
          callAt: now,
          expiresAt: deadlineAfter(now),
        })
        // Changes nothing, and gives the attempt that this person already has under way.
        .onConflictDoUpdate({ target: signingAttempts.approverId, set: { approverId } })
        .returning(),
    );
    if (attempt.documentId === documentId) return pendingAttempt(attempt, now);

    const other = await findDocument(tx, attempt.documentId);
    throw new HttpError(409, 'other_attempt', `First answer the prompt for "${other.title}"`, {
      documentId: other.id,
    });
  });
}

export async function readAttempt(
  parts: ApprovalParts,
  approverId: string,
  txn: string,
): Promise<Sendable<SigningAttempt>> {
  const { db, clock } = parts;
  const [attempt] = await db
    .select()
    .from(signingAttempts)
    .where(and(eq(signingAttempts.txn, txn), eq(signingAttempts.approverId, approverId)));
  const now = clock.now();
  if (attempt && attempt.expiresAt > now) return pendingAttempt(attempt, now);
  if (attempt) await endOverdueAttempts(parts, approverId);

  const [record] = await db
    .select()
    .from(signatureRecords)
    .where(and(eq(signatureRecords.txn, txn), eq(signatureRecords.approverId, approverId)));
  if (!record?.phone || !record.startedAt) throw notFound('Signature');
  const { documentId, phone, startedAt, result, reason } = record;
  const begun = pendingAttempt(
    { txn, documentId, phone, expiresAt: deadlineAfter(startedAt) },
    now,
  );
  return { ...begun, result, reason, expiresInS: 0 };
}
