import {
  mayChangeSlip,
  type Checked,
  type Paged,
  type Slip,
  type SlipLine,
  type SlipSummary,
} from '@sitehand/core';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { decimalText } from '../db/columns.ts';
import type { Queryable, Transaction } from '../db/database.ts';
import { below, pageBySeq } from '../db/paging.ts';
import { personColumns, users, warehouses } from '../directory/tables.ts';
import { HttpError, notFound } from '../http/errors.ts';
import type { Sendable } from '../http/handler.ts';
import { productJson } from './columns.ts';
import { isKeptBy } from './keepers.ts';
import { slipLines, slips, stockMovements } from './tables.ts';

export type StoredSlip = Omit<Slip, 'updatedAt' | 'postedAt'> &
  Pick<typeof slips.$inferSelect, 'updatedAt' | 'postedAt'>;

const { seq, ...slipColumns } = getTableColumns(slips);
const summary = {
  ...slipColumns,
  warehouseName: warehouses.name,
  updatedBy: personColumns,
};

// Read in the slip's own statement, so that the lines always belong to its revision.
const lines = sql<SlipLine[]>`(
  select coalesce(json_agg(json_build_object(
    'productId', products.id, 'product', ${productJson}, 'qty', ${decimalText(slipLines.qty)},
    'balanceAfter', ${decimalText(stockMovements.balanceAfter)}) order by line), '[]')
  from slip_lines
  left join stock_movements using (slip_id, line)
  join products on products.id = slip_lines.product_id
  where slip_id = ${slips.id})`;

function visibleSlip(actor: Actor, id: string): SQL | undefined {
  return and(eq(slips.id, id), isKeptBy(slips.warehouseId, actor.id));
}

export async function readSlip(db: Queryable, actor: Actor, id: string): Promise<StoredSlip> {
  const [slip] = await db
    .select({ ...summary, lines })
    .from(slips)
    .innerJoin(warehouses, eq(warehouses.id, slips.warehouseId))
    .innerJoin(users, eq(users.id, slips.updatedBy))
    .where(visibleSlip(actor, id));
  if (!slip) throw notFound('Slip');
  return slip;
}

/** Two statements: one that waited for the lock would still see the lines from before the wait. */
export async function lockSlip(tx: Transaction, actor: Actor, id: string): Promise<StoredSlip> {
  const locked = await tx.select({ seq }).from(slips).where(visibleSlip(actor, id)).for('update');
  if (locked.length === 0) throw notFound('Slip');
  return readSlip(tx, actor, id);
}

/** The refusal carries the slip as it now stands, so that the caller can show what happened. */
export function requireChangeable(slip: StoredSlip, seenRevision: number | undefined): void {
  const ruling = mayChangeSlip(slip, seenRevision);
  if (!ruling.ok) throw new HttpError(ruling.status, ruling.code, ruling.message, { slip });
}

/** Changes a slip in this person's name, which also moves it to the top of the list. */
export async function stampSlip(
  tx: Transaction,
  actor: Actor,
  id: string,
  changes: Partial<typeof slips.$inferInsert> & { updatedAt: Date },
): Promise<StoredSlip> {
  await tx
    .update(slips)
    .set({ ...changes, updatedBy: actor.id, seq: sql`default` })
    .where(eq(slips.id, id));
  return readSlip(tx, actor, id);
}

export async function listSlips(
  db: Queryable,
  actor: Actor,
  { status, warehouseId, cursor, limit }: Checked<'listSlips'>,
): Promise<Paged<Sendable<SlipSummary>>> {
  const rows = await db
    .select({ ...summary, seq })
    .from(slips)
    .innerJoin(warehouses, eq(warehouses.id, slips.warehouseId))
    .innerJoin(users, eq(users.id, slips.updatedBy))
    .where(
      and(
        isKeptBy(slips.warehouseId, actor.id),
        warehouseId ? eq(slips.warehouseId, warehouseId) : undefined,
        status && eq(slips.status, status),
        below(seq, cursor),
      ),
    )
    .orderBy(desc(seq))
    .limit(limit + 1);
  return pageBySeq(rows, limit);
}
