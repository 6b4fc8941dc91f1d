import { timestamp, uuid, type PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export const idColumn = { id: uuid().primaryKey().defaultRandom() };

export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}
