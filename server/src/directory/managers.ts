import type { Person } from '@sitehand/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';

// The rule itself is in the SQL functions, which the administrators' setup_problems view shares.

/** A condition: the person supervises this unit or one above it. */
export function isManagedBy(
  unitId: SQLWrapper | string,
  personId: SQLWrapper | string,
): SQL<boolean> {
  return sql`${unitId} in (select managed_units(${personId}))`;
}

export async function managedUnitIds(db: Queryable, personId: string): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`select managed_units(${personId}) as id`);
  return rows.map(({ id }) => id);
}

export async function managesUnit(
  db: Queryable,
  personId: string,
  unitId: string,
): Promise<boolean> {
  return (await managedUnitIds(db, personId)).includes(unitId);
}

type Manager = Person & { unitName: string };

/** A unit's managers, nearest first. The first is its supervisor. */
export async function managersOf(db: Queryable, unitId: string): Promise<Manager[]> {
  const { rows } = await db.execute<Manager>(sql`
    select users.id, users.full_name as "fullName", units.name as "unitName"
    from unit_managers(${unitId}) manager
    join users on users.id = manager.user_id
    join units on units.id = manager.unit_id
    order by manager.depth`);
  return rows;
}
