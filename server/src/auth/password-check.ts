import { and, eq, sql } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database.ts';
import { users } from '../directory/tables.ts';
import { HttpError } from '../http/errors.ts';
import { matchesHash } from './hashing.ts';
import { passwords, signInFailures } from './tables.ts';

const failuresToLock = 5;

/** Gives the stored password if this one matches it. Every try counts toward the name's lock. */
export async function tryPassword(
  db: Database,
  username: string,
  password: string,
): Promise<typeof passwords.$inferSelect | undefined> {
  const usernameKey = sql`username_key(${username})`;
  const [stored] = await db
    .select({ userId: passwords.userId, hash: passwords.hash })
    .from(passwords)
    .innerJoin(users, eq(users.id, passwords.userId))
    .where(and(eq(sql`username_key(${users.username})`, usernameKey), users.active));
  const matches = await matchesHash(password, stored?.hash);

  // One statement for right and wrong alike: parallel guesses queue on the row, and only five count.
  const { inARow } = signInFailures;
  const failures = await db
    .insert(signInFailures)
    .values({ usernameKey, inARow: matches ? 0 : 1 })
    .onConflictDoUpdate({
      target: signInFailures.usernameKey,
      set: {
        inARow: sql`case when ${inARow} >= ${failuresToLock} then ${inARow}
                         when ${matches} then 0 else ${inARow} + 1 end`,
      },
    })
    .returning({ inARow })
    .then(onlyRow);

  if (failures.inARow >= failuresToLock) {
    throw new HttpError(423, 'account_locked', 'Account locked, contact IT');
  }
  return matches ? stored : undefined;
}
