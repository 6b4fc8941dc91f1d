import { sql } from 'drizzle-orm';
import type { Database, Transaction } from './database.ts';

/** Waits until no other transaction holds this key, and holds it until this one ends. */
export async function takeTurn(tx: Transaction, key: string): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** For reads that must agree with each other: all of them see one moment. */
export function inOneSnapshot<Result>(
  db: Database,
  read: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
