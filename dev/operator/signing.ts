import { setTimeout as sleep } from 'node:timers/promises';
import type { SigningAttempt } from '@sitehand/core';
import type { Caller } from '../caller.ts';

export async function endOfAttempt(person: Caller, txn: string): Promise<SigningAttempt> {
  const attempt = await person.must('getSignature', { txn });
  return attempt.result === 'pending' ? sleep(25).then(() => endOfAttempt(person, txn)) : attempt;
}

/** Taps Sign and waits for the result, as the app does. */
export async function signAs(person: Caller, documentId: string): Promise<SigningAttempt> {
  const { txn } = await person.must('signDocument', { id: documentId });
  return endOfAttempt(person, txn);
}
