import { sql } from 'drizzle-orm';
import { createMssProvider } from '../../server/src/approvals/mss/client.ts';
import { mssSettings } from '../../server/src/approvals/mss/settings.ts';
import type { SignatureProvider } from '../../server/src/approvals/signature-provider.ts';
import type { Database } from '../../server/src/db/database.ts';
import { users } from '../../server/src/directory/tables.ts';
import type { Clock, Parts } from '../../server/src/parts.ts';
import type { Subscriber } from './keys.ts';
import { startOperator, type Operator } from './operator.ts';

/** Everyone in the database counts as a subscriber, so a person added by SQL can sign at once. */
export async function subscriberIn(db: Database, phone: string): Promise<Subscriber | undefined> {
  const [user] = await db
    .select()
    .from(users)
    .where(sql`regexp_replace(${users.phoneForSignature}, '[^0-9+]', '', 'g') = ${phone}`);
  const signerSerial = user?.signerSerial?.trim();
  return user && signerSerial ? { fullName: user.fullName, signerSerial } : undefined;
}

/** The server's real client, set up for the stand-in. */
export function clientOf(operator: Operator, clock: Clock, env = {}): SignatureProvider {
  return createMssProvider(mssSettings.parse({ ...operator.env, ...env }), clock);
}

export function startOperatorFor({ db, clock, files }: Parts, delayMs: number): Promise<Operator> {
  const subscriberOf = (phone: string): Promise<Subscriber | undefined> => subscriberIn(db, phone);
  return startOperator({ clock, folder: files.folder, subscriberOf, delayMs });
}
