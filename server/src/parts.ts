import type { Logger } from 'pino';
import type { SignatureProvider } from './approvals/signature-provider.ts';
import type { Database } from './db/database.ts';
import type { FileStore } from './files/file-store.ts';

export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** All that the server needs from outside itself. An entry point hands it to createServer. */
export interface Parts {
  clock: Clock;
  db: Database;
  files: FileStore;
  log: Logger;
  /** Without one, documents can be rejected but not signed. */
  signatureProvider?: SignatureProvider;
}
