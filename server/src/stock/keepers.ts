import { sql, type Column, type Placeholder, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';

/** A condition: the person is one of this warehouse's keepers. */
export function isKeptBy(warehouseId: Column, personId: string | Placeholder): SQL<boolean> {
  return sql`${warehouseId} in (select warehouse_id from warehouse_keepers where user_id = ${personId})`;
}

export async function keeperIdsOf(db: Queryable, warehouseId: string): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select user_id as id from warehouse_keepers where warehouse_id = ${warehouseId}`,
  );
  return rows.map(({ id }) => id);
}
