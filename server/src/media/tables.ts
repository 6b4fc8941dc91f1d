import { mediaKinds, mediaOwnerTypes } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instant } from '../db/columns.ts';
import { users } from '../directory/tables.ts';

export const mediaKind = pgEnum('media_kind', mediaKinds);
export const mediaOwnerType = pgEnum('media_owner_type', mediaOwnerTypes);

export const media = pgTable(
  'media',
  {
    ...idColumn,
    uploaderId: uuid()
      .notNull()
      .references(() => users.id),
    uploadedAt: instant().notNull(),
    ownerType: mediaOwnerType(),
    ownerId: uuid(),
    position: integer(),
    kind: mediaKind().notNull(),
    fileName: text().notNull(),
    contentType: text().notNull(),
    sizeBytes: integer().notNull(),
    durationS: integer(),
    width: integer().notNull(),
    height: integer().notNull(),
  },
  (table) => [
    unique('media_in_order').on(table.ownerId, table.ownerType, table.position),
    check(
      'media_attached_wholly',
      sql`num_nulls(${table.ownerType}, ${table.ownerId}, ${table.position}) in (0, 3)`,
    ),
    index('media_unattached')
      .on(table.uploadedAt)
      .where(sql`${table.ownerId} is null`),
  ],
);

export type MediaRow = typeof media.$inferSelect;
