import type { Outcome } from '../signature-provider.ts';

export const waitingCodes = ['100', '504'];
export const signatureCodes = ['500', '502'];

const failures: [codes: string[], reason: string][] = [
  [['105', '404', '422'], 'This number has no active mobile signature, contact your operator'],
  [['402', '403'], 'The PIN or SIM card is blocked, contact your operator'],
  [['501'], 'The certificate has been revoked, contact your operator'],
  [['503'], 'The operator found the signature invalid, contact your operator'],
  [['209'], 'The operator could not reach the phone, check its signal and try again'],
  [['406', '900'], 'The operator could not finish the signature, try again'],
];

/** What a final status or fault means, when no signature came with it. */
export function outcomeOfCode(code: string): Outcome {
  if (code === '401') return { result: 'rejected', reason: 'Cancelled on the phone' };
  if (code === '208') return { result: 'timeout', reason: 'The prompt on the phone expired' };
  const known = failures.find(([codes]) => codes.includes(code))?.[1];
  const reason = known ?? `The operator refused the request (code ${code}), contact IT`;
  return { result: 'failed', reason };
}
