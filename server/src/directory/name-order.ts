import { sql, type Column, type SQL } from 'drizzle-orm';

/** Sorts as people expect (Çatı after Cafe), whatever the database's own collation. */
export function alphabetical(name: Column): SQL {
  return sql`${name} collate "und-x-icu"`;
}
