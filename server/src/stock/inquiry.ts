import {
  recentMovementCount,
  type Checked,
  type Output,
  type StockBalance,
  type StockMovement,
} from '@sitehand/core';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { decimalText } from '../db/columns.ts';
import type { Database, Transaction } from '../db/database.ts';
import { inOneSnapshot } from '../db/transactions.ts';
import { alphabetical } from '../directory/name-order.ts';
import { products, warehouses } from '../directory/tables.ts';
import { notFound } from '../http/errors.ts';
import type { Sendable } from '../http/handler.ts';
import { productJson } from './columns.ts';
import { slips, stockBalances, stockMovements } from './tables.ts';

const inWarehouse = { warehouseId: warehouses.id, warehouseName: warehouses.name };
const onHand = decimalText(stockBalances.onHand);

function balancesOf(tx: Transaction, productId: string): Promise<StockBalance[]> {
  return tx
    .select({ ...inWarehouse, onHand })
    .from(stockBalances)
    .innerJoin(warehouses, eq(warehouses.id, stockBalances.warehouseId))
    .where(eq(stockBalances.productId, productId))
    .orderBy(alphabetical(warehouses.name));
}

function lastMovementsOf(tx: Transaction, productId: string): Promise<Sendable<StockMovement>[]> {
  return tx
    .select({
      ...inWarehouse,
      id: stockMovements.id,
      productId: stockMovements.productId,
      slipId: slips.id,
      slipNumber: sql<string>`${slips.number}`,
      slipType: slips.type,
      delta: decimalText(stockMovements.delta),
      balanceAfter: decimalText(stockMovements.balanceAfter),
      at: stockMovements.at,
    })
    .from(stockMovements)
    .innerJoin(slips, eq(slips.id, stockMovements.slipId))
    .innerJoin(warehouses, eq(warehouses.id, stockMovements.warehouseId))
    .where(eq(stockMovements.productId, productId))
    .orderBy(desc(stockMovements.seq))
    .limit(recentMovementCount);
}

/** Read from one snapshot, so that the balances always agree with the movements under them. */
export function stockOf(db: Database, productId: string): Promise<Sendable<Output<'getStock'>>> {
  return inOneSnapshot(db, async (tx) => {
    const [found] = await tx
      .select({ product: productJson })
      .from(products)
      .where(eq(products.id, productId));
    if (!found) throw notFound('Product');
    return {
      ...found,
      balances: await balancesOf(tx, productId),
      movements: await lastMovementsOf(tx, productId),
    };
  });
}

export async function onHandOf(
  db: Database,
  { warehouseId, productIds }: Checked<'getOnHand'>,
): Promise<Output<'getOnHand'>> {
  const rows = await db
    .select({ id: stockBalances.productId, onHand })
    .from(stockBalances)
    .where(
      and(eq(stockBalances.warehouseId, warehouseId), inArray(stockBalances.productId, productIds)),
    );
  const held = new Map(rows.map((row) => [row.id, row.onHand]));
  return {
    warehouseId,
    onHand: Object.fromEntries(productIds.map((id) => [id, held.get(id) ?? '0'])),
  };
}
