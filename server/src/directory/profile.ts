import type { Me } from '@sitehand/core';
import { eq, sql } from 'drizzle-orm';
import { onlyRow } from '../db/database.ts';
import type { Parts } from '../parts.ts';
import { isManagedBy } from './managers.ts';
import { alphabetical } from './name-order.ts';
import { facilities, units, users } from './tables.ts';
import { utcOffsetsAround } from './utc-offsets.ts';

export type ProfileOf = (userId: string) => Promise<Me>;

/** Prepared, because a phone reads it each time that the app is opened. */
export function prepareProfile({ db, clock }: Parts): ProfileOf {
  const me = sql.placeholder('userId');
  const unit = { id: units.id, name: units.name };
  const { id, username, fullName, roles } = users;
  const personQuery = db
    .select({ id, username, fullName, roles, unit, facility: facilities })
    .from(users)
    .innerJoin(units, eq(units.id, users.unitId))
    .innerJoin(facilities, eq(facilities.id, users.facilityId))
    .where(eq(users.id, me))
    .prepare('profile');
  const unitsQuery = db
    .select(unit)
    .from(units)
    .where(isManagedBy(units.id, me))
    .orderBy(alphabetical(units.name))
    .prepare('profile_units');

  return async (userId) => {
    const person = onlyRow(await personQuery.execute({ userId }));
    const managedUnits = person.roles.includes('supervisor')
      ? await unitsQuery.execute({ userId })
      : [];
    const utcOffsets = utcOffsetsAround(clock.now(), person.facility.timeZone);
    return { ...person, managedUnits, facility: { ...person.facility, utcOffsets } };
  };
}
