import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Job } from '../jobs.ts';
import type { ApprovalParts } from './decide.ts';
import { endAttempt, endOverdueAttempts } from './end-attempt.ts';
import type { Outcome, ProviderAnswer, SignatureProvider } from './signature-provider.ts';
import { signingAttempts, type AttemptRow } from './tables.ts';

const tickMs = 250;
const callLimitMs = 10_000;
/** After this, a call counts as lost with its process, and any other takes the attempt over. */
const leaseMs = callLimitMs + 2000;
const lastCallBeforeEndMs = 1000;

const unreachable: Outcome = {
  result: 'failed',
  reason: 'The mobile operator could not be reached, try again',
};

/** Takes the attempts whose next call is due, so that no other process makes that call too. */
function takeDue({ db, clock }: ApprovalParts): Promise<AttemptRow[]> {
  const now = clock.now();
  // A locked row is one that is being ended. Waiting for it could deadlock.
  const due = db
    .select({ txn: signingAttempts.txn })
    .from(signingAttempts)
    .where(lte(signingAttempts.callAt, now))
    .for('update', { skipLocked: true });
  return db
    .update(signingAttempts)
    .set({ callAt: new Date(now.getTime() + leaseMs), calls: sql`${signingAttempts.calls} + 1` })
    .where(inArray(signingAttempts.txn, due))
    .returning();
}

/** However slow the polling, one call falls just before the deadline. */
function nextCallAt({ expiresAt }: AttemptRow, pollMs: number, now: Date): Date {
  const next = now.getTime() + pollMs;
  const last = expiresAt.getTime() - lastCallBeforeEndMs;
  return new Date(now.getTime() < last ? Math.min(next, last) : next);
}

async function callProvider(
  { log }: ApprovalParts,
  provider: SignatureProvider,
  attempt: AttemptRow,
): Promise<ProviderAnswer> {
  const { txn, ticket, calls } = attempt;
  const signal = AbortSignal.timeout(callLimitMs);
  try {
    if (ticket) return await provider.ask(attempt, ticket, signal);
    // An order whose reply was lost may have reached the handset, so it is never sent again.
    return calls === 1 ? await provider.send(attempt, signal) : unreachable;
  } catch (err) {
    log.warn({ err, txn }, 'no usable reply from the signature provider');
    return ticket ? { result: 'pending', ticket } : unreachable;
  }
}

async function follow(
  parts: ApprovalParts,
  provider: SignatureProvider,
  attempt: AttemptRow,
): Promise<void> {
  const { db, clock, log } = parts;
  const answer = await callProvider(parts, provider, attempt);
  if (answer.result === 'failed') {
    const { reason, operatorCode, operatorReply } = answer;
    log.warn({ txn: attempt.txn, reason, operatorCode, operatorReply }, 'a signature failed');
  }
  if (answer.result !== 'pending') return endAttempt(parts, attempt, answer);
  await db
    .update(signingAttempts)
    .set({ ticket: answer.ticket, callAt: nextCallAt(attempt, provider.pollMs, clock.now()) })
    .where(eq(signingAttempts.txn, attempt.txn));
}

/** Carries every attempt to its end, whichever process began it and whether or not the app is open. */
export function followAttempts(parts: ApprovalParts): Required<Job> {
  const { log, signatureProvider: provider } = parts;
  const underWay = new Set<Promise<void>>();
  return {
    name: 'signing attempts',
    // Without a provider there is only what an earlier set-up left behind.
    everyMs: provider ? tickMs : 60_000,
    async run() {
      await endOverdueAttempts(parts);
      if (!provider) return;
      // Not awaited: a call that hangs must delay nobody else's.
      for (const attempt of await takeDue(parts)) {
        const call: Promise<void> = follow(parts, provider, attempt)
          .catch((err: unknown) => log.error({ err, txn: attempt.txn }, 'an answer was not saved'))
          .finally(() => underWay.delete(call));
        underWay.add(call);
      }
    },
    finish: async () => void (await Promise.all(underWay)),
  };
}
