import { slipStatuses, slipTypes } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  foreignKey,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instant } from '../db/columns.ts';
import { products, users, warehouses } from '../directory/tables.ts';

export const slipType = pgEnum('slip_type', slipTypes);
export const slipStatus = pgEnum('slip_status', slipStatuses);

const lineQuantity = { precision: 12, scale: 3 };
// Room for a million million of the largest lines, so that no sum overflows.
const balanceQuantity = { precision: 24, scale: 3 };

export const slips = pgTable(
  'slips',
  {
    ...idColumn,
    /** The order of lists. It is drawn again at each change. */
    seq: integer().generatedByDefaultAsIdentity(),
    number: text().unique(),
    type: slipType().notNull(),
    status: slipStatus().notNull().default('draft'),
    warehouseId: uuid()
      .notNull()
      .references(() => warehouses.id),
    counterparty: text().notNull(),
    revision: integer().notNull().default(1),
    createdBy: uuid()
      .notNull()
      .references(() => users.id),
    updatedBy: uuid()
      .notNull()
      .references(() => users.id),
    updatedAt: instant().notNull(),
    postedAt: instant(),
  },
  (table) => [
    check(
      'slips_numbered_and_dated_when_posted',
      sql`num_nonnulls(${table.number}, ${table.postedAt}) = case ${table.status} when 'posted' then 2 else 0 end`,
    ),
    index().on(table.seq),
    index().on(table.warehouseId, table.seq),
    index('slips_drafts')
      .on(table.warehouseId, table.seq)
      .where(sql`${table.status} = 'draft'`),
  ],
);

export const slipLines = pgTable(
  'slip_lines',
  {
    ...idColumn,
    slipId: uuid()
      .notNull()
      .references(() => slips.id, { onDelete: 'cascade' }),
    line: integer().notNull(),
    productId: uuid()
      .notNull()
      .references(() => products.id),
    qty: numeric(lineQuantity).notNull(),
  },
  (table) => [
    unique('slip_lines_numbered').on(table.slipId, table.line),
    check('quantity_above_0', sql`${table.qty} > 0 and ${table.qty} <> 'NaN'`),
  ],
);

/** How many slips of each type are posted. Unlike a sequence, it leaves no gap after a rollback. */
export const slipCounters = pgTable('slip_counters', {
  type: slipType().primaryKey(),
  count: integer().notNull(),
});

/** A row for each product that has moved in a warehouse. Postings take turns by locking these. */
export const stockBalances = pgTable(
  'stock_balances',
  {
    productId: uuid()
      .notNull()
      .references(() => products.id),
    warehouseId: uuid()
      .notNull()
      .references(() => warehouses.id),
    onHand: numeric(balanceQuantity).notNull(),
    /** How much of the critical level is left, or null above it. Triggers keep it. */
    criticalShare: numeric(),
  },
  (table) => [
    primaryKey({ columns: [table.productId, table.warehouseId] }),
    index('stock_critical')
      .on(table.warehouseId, table.criticalShare, table.productId)
      .where(sql`critical_share is not null`),
    check('stock_never_negative', sql`${table.onHand} >= 0`),
  ],
);

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...idColumn,
    /** Drawn under the balance's lock, so it is the order in which that balance changed. */
    seq: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    productId: uuid().notNull(),
    warehouseId: uuid().notNull(),
    slipId: uuid().notNull(),
    line: integer().notNull(),
    delta: numeric(lineQuantity).notNull(),
    balanceAfter: numeric(balanceQuantity).notNull(),
    at: instant().notNull(),
  },
  (table) => [
    unique('stock_moves_once_a_line').on(table.slipId, table.line),
    foreignKey({
      name: 'stock_movements_line_fk',
      columns: [table.slipId, table.line],
      foreignColumns: [slipLines.slipId, slipLines.line],
    }),
    foreignKey({
      name: 'stock_movements_balance_fk',
      columns: [table.productId, table.warehouseId],
      foreignColumns: [stockBalances.productId, stockBalances.warehouseId],
    }),
    index().on(table.productId, table.seq),
    check('balance_never_negative', sql`${table.balanceAfter} >= 0`),
  ],
);
