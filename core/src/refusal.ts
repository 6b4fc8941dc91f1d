/** A rule's "no". The message is fit to show; further fields travel with it in the error. */
export interface Refusal<Code extends string = string> {
  ok: false;
  /** 403 not this person's to do, 409 wrong state, 413 too many bytes, 422 against a rule. */
  status: 403 | 409 | 413 | 422;
  code: Code;
  message: string;
}

export type Ruling<Allowed = unknown, Code extends string = string> =
  ({ ok: true } & Allowed) | Refusal<Code>;

export function refuse<Code extends string>(
  status: Refusal['status'],
  code: Code,
  message: string,
): Refusal<Code> {
  return { ok: false, status, code, message };
}
