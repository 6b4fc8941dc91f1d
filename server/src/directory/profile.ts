import type { Me } from '@sitehand/core';
import { eq } from 'drizzle-orm';
import { onlyRow } from '../db/database.ts';
import type { Parts } from '../parts.ts';
import { isManagedBy } from './managers.ts';
import { alphabetical } from './name-order.ts';
import { facilities, units, users } from './tables.ts';
import { utcOffsetsAround } from './utc-offsets.ts';

export async function profileOf({ db, clock }: Parts, userId: string): Promise<Me> {
  const unit = { id: units.id, name: units.name };
  const { id, username, fullName, roles } = users;
  const [person, managedUnits] = await Promise.all([
    db
      .select({ id, username, fullName, roles, unit, facility: facilities })
      .from(users)
      .innerJoin(units, eq(units.id, users.unitId))
      .innerJoin(facilities, eq(facilities.id, users.facilityId))
      .where(eq(users.id, userId))
      .then(onlyRow),
    db
      .select(unit)
      .from(units)
      .where(isManagedBy(units.id, userId))
      .orderBy(alphabetical(units.name)),
  ]);
  const utcOffsets = utcOffsetsAround(clock.now(), person.facility.timeZone);
  return { ...person, managedUnits, facility: { ...person.facility, utcOffsets } };
}
