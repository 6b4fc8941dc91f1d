import { sql, type Column, type SQL } from 'drizzle-orm';
import { timestamp, uuid, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** A quantity as the API writes it: exact text with no trailing zeros. */
export function decimalText(column: Column): SQL<string> {
  return sql`trim_scale(${column})::text`;
}
