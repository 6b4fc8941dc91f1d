import type { Checked, Output } from '@sitehand/core';
import { and, eq, isNotNull, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Actor } from '../auth/actor.ts';
import { decimalText } from '../db/columns.ts';
import type { Database } from '../db/database.ts';
import { pageOf } from '../db/paging.ts';
import { alphabetical } from '../directory/name-order.ts';
import { products, warehouses } from '../directory/tables.ts';
import { productJson } from './columns.ts';
import { isKeptBy } from './keepers.ts';
import { stockBalances } from './tables.ts';

function isCriticalFor(keeperId: string | Placeholder): SQL | undefined {
  return and(isNotNull(stockBalances.criticalShare), isKeptBy(stockBalances.warehouseId, keeperId));
}

/** Its order changes with every slip, so the cursor is a plain offset. */
export async function listCriticalStock(
  db: Database,
  actor: Actor,
  { warehouseId, cursor = 0, limit }: Checked<'listCriticalStock'>,
): Promise<Output<'listCriticalStock'>> {
  const wanted = and(
    isCriticalFor(actor.id),
    warehouseId ? eq(stockBalances.warehouseId, warehouseId) : undefined,
  );
  // Only those that can reach this page are joined to their names.
  const lowest = sql`(${stockBalances.productId}, ${stockBalances.warehouseId}) in (
    select product_id, warehouse_id from stock_balances where ${wanted}
    order by critical_share fetch first (${cursor + limit + 1}) rows with ties)`;
  const rows = await db
    .select({
      stock: {
        productId: products.id,
        product: productJson,
        warehouseId: warehouses.id,
        warehouseName: warehouses.name,
        onHand: decimalText(stockBalances.onHand),
      },
      total: db.$count(stockBalances, wanted),
    })
    .from(stockBalances)
    .innerJoin(products, eq(products.id, stockBalances.productId))
    .innerJoin(warehouses, eq(warehouses.id, stockBalances.warehouseId))
    .where(lowest)
    .orderBy(stockBalances.criticalShare, alphabetical(products.name), products.id, warehouses.id)
    .limit(limit + 1)
    .offset(cursor);
  const items = rows.map(({ stock }) => stock);
  return { ...pageOf(items, limit, () => cursor + limit), total: rows[0]?.total ?? 0 };
}

/** Home's count. */
export function criticalCountFor(keeperId: Placeholder): SQL<number> {
  return sql`(select count(*)::integer from stock_balances where ${isCriticalFor(keeperId)})`;
}
