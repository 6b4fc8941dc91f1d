import type { Checked } from '@sitehand/core';
import { and, eq, ne } from 'drizzle-orm';
import { HttpError } from '../http/errors.ts';
import type { Parts } from '../parts.ts';
import type { Actor } from './actor.ts';
import { hashPassword } from './hashing.ts';
import { tryPassword } from './password-check.ts';
import { passwords, sessions } from './tables.ts';

// Not 401, which would end the sign-in that asked.
const wrongPassword = (): HttpError =>
  new HttpError(422, 'wrong_password', 'This is not your current password', { field: 'current' });

export async function changePassword(
  { db }: Parts,
  actor: Actor,
  { current, next }: Checked<'changePassword'>,
): Promise<void> {
  const matched = await tryPassword(db, actor.username, current);
  if (!matched) throw wrongPassword();
  const hash = await hashPassword(next);

  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(passwords)
      .set({ hash })
      .where(and(eq(passwords.userId, actor.id), eq(passwords.hash, matched.hash)));
    if (!rowCount) throw wrongPassword();
    await tx
      .delete(sessions)
      .where(and(eq(sessions.userId, actor.id), ne(sessions.id, actor.sessionId)));
  });
}
