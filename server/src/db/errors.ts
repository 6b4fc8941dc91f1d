import { DrizzleQueryError } from 'drizzle-orm';

type Cause = Error & { code?: string; syscall?: string; constraint?: string };

/** The driver's own error, which Drizzle wraps. */
export function causeOf(error: unknown): Cause {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof Error ? cause : new Error(String(cause));
}

export class SilenceError extends Error {
  readonly code = 'ETIMEDOUT';
  override readonly message = 'The database has stopped answering';
}

// Classes 08, 53 and 57 are PostgreSQL's lost connection, lack of resources and shutdown.
const outageCode = /^(08|53|57|25P03|ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)|ENOTFOUND|EAI_AGAIN)/;
// The driver gives these no code.
const outageMessage = /^(Connection terminated|timeout exceeded|Query read timeout)|not queryable$/;

export function isOutage(error: unknown): boolean {
  const { code = '', syscall, message } = causeOf(error);
  return syscall === 'connect' || outageCode.test(code) || outageMessage.test(message);
}
