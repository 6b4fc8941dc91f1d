import { notificationKinds, targetTypes } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../auth/tables.ts';
import { idColumn, instant } from '../db/columns.ts';
import { users } from '../directory/tables.ts';

export const notificationKind = pgEnum('notification_kind', notificationKinds);
export const notificationTarget = pgEnum('notification_target', targetTypes);

export const notifications = pgTable(
  'notifications',
  {
    ...idColumn,
    userId: uuid()
      .notNull()
      .references(() => users.id),
    seq: integer().notNull(),
    kind: notificationKind().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    targetType: notificationTarget().notNull(),
    targetId: uuid().notNull(),
    read: boolean().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    unique('notifications_numbered_for_each_person').on(table.userId, table.seq),
    index('notifications_unread')
      .on(table.userId)
      .where(sql`not ${table.read}`),
  ],
);

/**
 * Each person's newest `seq`. Its row stays locked until commit, so numbers have no gaps and commit
 * in order. A shared sequence would let a low number commit after a phone had read past it.
 */
export const notificationCounters = pgTable('notification_counters', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  seq: integer().notNull(),
});

/** A token belongs to the sign-in that last registered it, and ends with it. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export type NotificationRow = typeof notifications.$inferSelect;
