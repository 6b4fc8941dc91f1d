import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../server/src/db/database.ts';
import { categories, facilities, units, users } from '../../server/src/directory/tables.ts';
import {
  demoCategories,
  demoFacility,
  demoPeople,
  demoUnits,
  type CategoryKey,
  type PersonKey,
  type UnitKey,
} from './people.ts';

export interface DemoIds {
  facility: string;
  units: Record<UnitKey, string>;
  people: Record<PersonKey, string>;
  categories: Record<CategoryKey, string>;
}

export const entriesOf = Object.entries as <Key extends string, Value>(
  record: Record<Key, Value>,
) => [Key, Value][];

export function idsFor<Key extends string>(record: Record<Key, unknown>): Record<Key, string> {
  return Object.fromEntries(Object.keys(record).map((key) => [key, randomUUID()])) as Record<
    Key,
    string
  >;
}

/** What an administrator would write by SQL. */
export async function seedDirectory(db: Database, password: string): Promise<DemoIds> {
  const ids = {
    facility: randomUUID(),
    units: idsFor(demoUnits),
    people: idsFor(demoPeople),
    categories: idsFor(demoCategories),
  };

  await db.insert(facilities).values({ id: ids.facility, ...demoFacility });
  await db.insert(categories).values(
    entriesOf(demoCategories).map(([key, category]) => ({
      id: ids.categories[key],
      ...category,
    })),
  );
  await db
    .insert(units)
    .values(entriesOf(demoUnits).map(([key, { name }]) => ({ id: ids.units[key], name })));
  await db.insert(users).values(
    entriesOf(demoPeople).map(([key, { unit, ...person }], index) => ({
      ...person,
      id: ids.people[key],
      unitId: ids.units[unit],
      facilityId: ids.facility,
      // Ofcom keeps this range of numbers for fiction.
      phoneForSignature: `+447700900${416 + index}`,
      signerSerial: `DEMO-${1001 + index}`,
    })),
  );
  for (const [key, { supervisor }] of entriesOf(demoUnits)) {
    const parentId = key === 'management' ? null : ids.units.management;
    await db
      .update(units)
      .set({ supervisorId: ids.people[supervisor], parentId })
      .where(eq(units.id, ids.units[key]));
  }
  await db.execute(sql`select set_password(username, ${password}) from users`);
  return ids;
}
