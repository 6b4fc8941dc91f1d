import type { Checked, Output } from '@sitehand/core';
import { and, eq } from 'drizzle-orm';
import type { ProfileOf } from '../directory/profile.ts';
import { HttpError } from '../http/errors.ts';
import type { Parts } from '../parts.ts';
import { tryPassword } from './password-check.ts';
import { startSession } from './sessions.ts';
import { passwords } from './tables.ts';

const invalidCredentials = (): HttpError =>
  new HttpError(401, 'invalid_credentials', 'Invalid credentials');

export async function signIn(
  parts: Parts,
  profileOf: ProfileOf,
  { username, password }: Checked<'signIn'>,
): Promise<Output<'signIn'>> {
  const matched = await tryPassword(parts.db, username, password);
  if (!matched) throw invalidCredentials();

  const accessToken = await parts.db.transaction(async (tx) => {
    // A password replaced while it was being checked must not leave a sign-in behind.
    const [current] = await tx
      .select({ userId: passwords.userId })
      .from(passwords)
      .where(and(eq(passwords.userId, matched.userId), eq(passwords.hash, matched.hash)))
      .for('share');
    if (!current) throw invalidCredentials();
    return startSession(tx, current.userId, parts.clock.now());
  });
  return { accessToken, user: await profileOf(matched.userId) };
}
