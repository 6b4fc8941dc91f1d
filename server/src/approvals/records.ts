import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../db/database.ts';
import type { Outcome } from './signature-provider.ts';
import { signatureRecords, signingAttempts, type AttemptRow } from './tables.ts';

/** Writes the one record of an attempt whose row this transaction has deleted. */
export async function recordAttempt(
  tx: Transaction,
  { expiresAt, callAt, calls, ticket, ...attempt }: AttemptRow,
  { providerTxnId = ticket?.providerTxnId, ...outcome }: Outcome,
  at: Date,
): Promise<void> {
  await tx.insert(signatureRecords).values({ ...attempt, ...outcome, providerTxnId, at });
}

/** Ends the attempts on a locked document, or one person's, that can no longer count. */
export async function abandonAttempts(
  tx: Transaction,
  { documentId, approverId }: { documentId: string; approverId?: string },
  reason: string,
  at: Date,
): Promise<void> {
  const attempts = await tx
    .delete(signingAttempts)
    .where(
      and(
        eq(signingAttempts.documentId, documentId),
        approverId ? eq(signingAttempts.approverId, approverId) : undefined,
      ),
    )
    .returning();
  for (const attempt of attempts)
    await recordAttempt(tx, attempt, { result: 'failed', reason }, at);
}
