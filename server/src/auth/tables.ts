import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant } from '../db/columns.ts';
import { users } from '../directory/tables.ts';

/** Apart from `users`, so that no query for a person brings a hash along. */
export const passwords = pgTable('passwords', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  hash: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    ...idColumn,
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/**
 * By name, so that an unknown one locks like a known one. The name is hashed, because people
 * sometimes type their password in its place.
 */
export const signInFailures = pgTable('sign_in_failures', {
  usernameKey: text().primaryKey(),
  inARow: integer('in_a_row').notNull(),
});
