import { excerpt } from '../notifications/notice.ts';

/** Shown by both the app and the handset's prompt, so that the person can tell they match. */
export function attemptReference(txn: string): string {
  return `${txn.slice(0, 4)}-${txn.slice(4, 8)}`.toUpperCase();
}

/** What an operator asks of the text on the handset. */
export interface HandsetLimits {
  prefix: string;
  maxLength: number;
}

// XML cannot carry most controls, and invisible marks could reorder what the handset shows.
const unshowable = /[\p{Cc}\p{Cf}\ufffe\uffff]/gu;

/**
 * What the person reads and signs. The hash ties the signature to one PDF and the reference to one
 * attempt, so only the title gives way to the operator's length.
 */
export function textToSign(
  { title, sha256 }: { title: string; sha256: string },
  txn: string,
  { prefix, maxLength }: HandsetLimits,
): string {
  const around = (shown: string): string =>
    `${prefix} Sign "${shown}"? Ref ${attemptReference(txn)} SHA-256 ${sha256}`.trimStart();
  const room = Math.max(1, maxLength - around('').length);
  return around(excerpt(title.replace(unshowable, ' '), room));
}
