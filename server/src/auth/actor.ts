import type { Facility, Person, Role } from '@sitehand/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { facilities, users } from '../directory/tables.ts';
import { HttpError } from '../http/errors.ts';
import type { Parts } from '../parts.ts';
import { hashToken } from './sessions.ts';
import { sessions } from './tables.ts';

/** The caller, read afresh on every call, because administrators change people by SQL. */
export interface Actor extends Person {
  sessionId: string;
  username: string;
  roles: Role[];
  unitId: string;
  facility: Facility;
}

export function notSignedIn(): HttpError {
  return new HttpError(401, 'not_signed_in', 'Sign in to continue');
}

/** One prepared query that every route shares. Takes the Authorization header. */
export function prepareSignInCheck({ db, clock }: Parts): (header?: string) => Promise<Actor> {
  const { id, username, fullName, roles, unitId } = users;
  const query = db
    .select({ id, username, fullName, roles, unitId, sessionId: sessions.id, facility: facilities })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .innerJoin(facilities, eq(facilities.id, users.facilityId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        users.active,
      ),
    )
    .prepare('signed_in_actor');

  return async (header = '') => {
    const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
    if (!token) throw notSignedIn();
    const [actor] = await query.execute({ tokenHash: hashToken(token), now: clock.now() });
    if (!actor) throw notSignedIn();
    return actor;
  };
}
