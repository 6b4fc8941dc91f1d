import type { OnHand, PlannedMovement } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database.ts';
import type { StoredSlip } from './slips.ts';

/**
 * Locks the balance of each of the slip's products, making those that are missing. All postings
 * lock in the order of product ids, so no order of lines can deadlock two of them.
 */
export async function lockBalances(tx: Transaction, slip: StoredSlip): Promise<OnHand> {
  const ids = slip.lines.map(({ productId }) => productId);
  const { rows } = await tx.execute<{ id: string; onHand: string }>(sql`
    insert into stock_balances (product_id, warehouse_id, on_hand)
    select distinct id, ${slip.warehouseId}::uuid, 0 from unnest(${sql.param(ids)}::uuid[]) as id
    order by id
    on conflict (product_id, warehouse_id) do update set on_hand = stock_balances.on_hand
    returning product_id as id, trim_scale(on_hand) as "onHand"`);
  return Object.fromEntries(rows.map(({ id, onHand }) => [id, onHand]));
}

/** Writes the movements, and each product's last balance, in one statement however many there are. */
export async function writeMovements(
  tx: Transaction,
  slip: StoredSlip,
  movements: PlannedMovement[],
  at: Date,
): Promise<void> {
  const rows = movements.map(({ product, ...movement }) => ({ ...movement, product: product.id }));
  await tx.execute(sql`
    with moved as (
      insert into stock_movements (product_id, warehouse_id, slip_id, line, delta, balance_after, at)
      select product, ${slip.warehouseId}, ${slip.id}, line, delta, "balanceAfter", ${at}
      from json_to_recordset(${JSON.stringify(rows)})
        as planned (product uuid, line integer, delta numeric, "balanceAfter" numeric)
      order by line
      returning product_id, warehouse_id, line, balance_after
    )
    insert into stock_balances (product_id, warehouse_id, on_hand)
    select distinct on (product_id) product_id, warehouse_id, balance_after from moved
    order by product_id, line desc
    on conflict (product_id, warehouse_id) do update set on_hand = excluded.on_hand`);
}
