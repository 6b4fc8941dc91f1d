import { roles } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { idColumn } from '../db/columns.ts';

// Administrators write these tables by SQL, so the checks are the only validation that they get.

export const facilities = pgTable(
  'facilities',
  {
    ...idColumn,
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    radiusM: integer().notNull().default(150),
    allowedSsids: text().array().notNull(),
    allowedBssids: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    timeZone: text().notNull(),
  },
  (table) => [
    check('latitude_within_90', sql`${table.lat} between -90 and 90`),
    check('longitude_within_180', sql`${table.lng} between -180 and 180`),
    check('radius_above_0', sql`${table.radiusM} > 0`),
    check('time_zone_like_europe_istanbul', sql`is_time_zone(${table.timeZone})`),
    check('bssids_of_six_octets', sql`are_bssids(${table.allowedBssids})`),
  ],
);

export const units = pgTable(
  'units',
  {
    ...idColumn,
    name: text().notNull(),
    supervisorId: uuid().references((): AnyPgColumn => users.id),
    parentId: uuid().references((): AnyPgColumn => units.id),
  },
  (table) => [index().on(table.supervisorId), index().on(table.parentId)],
);

export const userRole = pgEnum('user_role', roles);

export const users = pgTable(
  'users',
  {
    ...idColumn,
    username: text().notNull(),
    fullName: text().notNull(),
    roles: userRole().array().notNull(),
    unitId: uuid()
      .notNull()
      .references(() => units.id),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    phoneForSignature: text(),
    signerSerial: text(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    uniqueIndex('username_unique_without_case').on(sql`username_key(${table.username})`),
    index().on(table.unitId),
  ],
);

/** Selects a Person. */
export const personColumns = { id: users.id, fullName: users.fullName };

export const categories = pgTable('categories', {
  ...idColumn,
  name: text().notNull(),
  assigneeMayClose: boolean().notNull(),
});

export const products = pgTable(
  'products',
  {
    ...idColumn,
    code: text().notNull().unique(),
    name: text().notNull(),
    unit: text().notNull(),
    criticalLevel: numeric({ precision: 15, scale: 3 }).notNull(),
  },
  (table) => [check('critical_level_from_0', sql`${table.criticalLevel} between 0 and 1e12`)],
);

export const warehouses = pgTable('warehouses', {
  ...idColumn,
  name: text().notNull(),
  facilityId: uuid()
    .notNull()
    .references(() => facilities.id),
});
