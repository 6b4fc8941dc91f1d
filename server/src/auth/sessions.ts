import { hash, randomBytes } from 'node:crypto';
import { dayMs } from '@sitehand/core';
import { lte } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import type { Parts } from '../parts.ts';
import { sessions } from './tables.ts';

export const sessionLifetimeMs = 30 * dayMs;

export function hashToken(token: string): string {
  return hash('sha256', token);
}

/** Gives the access token, of which only the hash is stored. */
export async function startSession(db: Queryable, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now.getTime() + sessionLifetimeMs);
  await db.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return token;
}

export async function removeExpiredSessions({ db, clock }: Parts): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
}
