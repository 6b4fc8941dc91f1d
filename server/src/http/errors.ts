import type { Refusal } from '@sitehand/core';

/** An answer other than success. Its message is fit to show to the caller. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;
  readonly details: object;

  constructor(status: number, code: string, message: string, details: object = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

/** Also for a record that exists but is not the caller's to see. */
export function notFound(what: string): HttpError {
  return new HttpError(404, 'not_found', `${what} not found`);
}

export function invalidField(field: string, message: string): HttpError {
  return new HttpError(422, 'invalid_field', message, { field });
}

export function idTaken(): HttpError {
  return new HttpError(409, 'id_taken', 'This id belongs to another record');
}

export function refused({ ok, status, code, message, ...details }: Refusal): HttpError {
  return new HttpError(status, code, message, details);
}

/** Gives what a rule allows, and turns its refusal into the answer. */
export function orRefuse<Allowed extends { ok: true }>(ruling: Allowed | Refusal): Allowed {
  if (!ruling.ok) throw refused(ruling);
  return ruling;
}
