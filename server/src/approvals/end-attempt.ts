import { mayDecideDocument, signingLimitS } from '@sitehand/core';
import { and, eq, lte } from 'drizzle-orm';
import type { FileStore } from '../files/file-store.ts';
import { countSignature, type ApprovalParts } from './decide.ts';
import { lockDocument, type LockedDocument } from './documents.ts';
import { alteredPdf, isPdfIntact } from './pdf-file.ts';
import { recordAttempt } from './records.ts';
import type { Outcome } from './signature-provider.ts';
import { signingAttempts, type AttemptRow } from './tables.ts';

const timedOut: Outcome = { result: 'timeout', reason: `No answer within ${signingLimitS} s` };

/** A good signature counts only in time, on a document that still waits, whose PDF is unchanged. */
async function weigh(
  files: FileStore,
  document: LockedDocument,
  attempt: AttemptRow,
  answer: Outcome,
  at: Date,
): Promise<Outcome> {
  if (at >= attempt.expiresAt) return timedOut;
  if (answer.result !== 'signed') return answer;

  const { signatureBlob, certificates, ...trace } = answer;
  const ruling = mayDecideDocument(document, attempt.approverId, at);
  if (!ruling.ok) return { ...trace, result: 'failed', reason: ruling.message };
  if (await isPdfIntact(files, document)) return answer;
  return { ...trace, result: 'failed', reason: alteredPdf };
}

/** Whoever deletes the attempt's row writes its record, so a second answer changes nothing. */
export function endAttempt(
  { db, clock, files, onDecided }: ApprovalParts,
  { txn, documentId }: AttemptRow,
  answer: Outcome,
): Promise<void> {
  const at = clock.now();
  return db.transaction(async (tx) => {
    const document = await lockDocument(tx, documentId);
    const [attempt] = await tx
      .delete(signingAttempts)
      .where(eq(signingAttempts.txn, txn))
      .returning();
    if (!attempt) return;

    const outcome = await weigh(files, document, attempt, answer, at);
    await recordAttempt(tx, attempt, outcome, at < attempt.expiresAt ? at : attempt.expiresAt);
    if (outcome.result === 'signed') {
      await countSignature(tx, onDecided, document, attempt.approverId, at);
    }
  });
}

/** Everyone's, or one person's. */
export async function endOverdueAttempts(parts: ApprovalParts, approverId?: string): Promise<void> {
  const overdue = await parts.db
    .select()
    .from(signingAttempts)
    .where(
      and(
        lte(signingAttempts.expiresAt, parts.clock.now()),
        approverId ? eq(signingAttempts.approverId, approverId) : undefined,
      ),
    );
  for (const attempt of overdue) await endAttempt(parts, attempt, timedOut);
}
