import Big from 'big.js';
import type { Product } from '../directory/contract.ts';
import { excerpt, type Notice } from '../notifications/notice.ts';
import { refuse, type Refusal } from '../refusal.ts';
import type { SlipLine, SlipType } from './slip.ts';

type Line = Pick<SlipLine, 'product' | 'qty'>;

/** One warehouse's stock, by product id. A product that is missing has none. */
export type OnHand = Partial<Record<string, string>>;

export interface PlannedMovement {
  /** Counted from 1. */
  line: number;
  product: Product;
  delta: string;
  balanceAfter: string;
}

export interface Shortage {
  /** The line at which the product runs out. */
  line: number;
  productId: string;
  name: string;
  unit: string;
  /** All of the product's lines together. */
  requested: string;
  onHand: string;
}

type Posting =
  | { ok: true; movements: PlannedMovement[] }
  | (Refusal<'insufficient_stock'> & { lines: Shortage[] });

export function isCriticalStock(onHand: string, { criticalLevel }: Product): boolean {
  return Big(onHand).lte(criticalLevel);
}

/** A movement for each line, or a refusal that lists each product that would fall below zero. */
export function planPosting(type: SlipType, lines: readonly Line[], before: OnHand): Posting {
  const after = { ...before };
  const runsOutAt = new Map<string, PlannedMovement>();
  const movements = lines.map(({ product, qty }, index) => {
    const delta = type === 'delivery' ? Big(qty).neg() : Big(qty);
    const balance = delta.plus(after[product.id] ?? 0);
    const balanceAfter = (after[product.id] = balance.toFixed());
    const movement = { line: index + 1, product, delta: delta.toFixed(), balanceAfter };
    if (balance.lt(0) && !runsOutAt.has(product.id)) runsOutAt.set(product.id, movement);
    return movement;
  });

  const shortages = [...runsOutAt.values()].map(({ line, product: { id, name, unit } }) => {
    const onHand = before[id] ?? '0';
    const requested = Big(onHand).minus(after[id] ?? 0);
    return { line, productId: id, name, unit, requested: requested.toFixed(), onHand };
  });
  if (!shortages[0]) return { ok: true, movements };

  const { line, name, requested, unit, onHand } = shortages[0];
  const message = `Line ${line}, ${name}: ${requested} ${unit} requested, ${onHand} on hand`;
  return { ...refuse(422, 'insufficient_stock', message), lines: shortages };
}

/**
 * The last movement of each product that the slip takes from above its level to it or under.
 * Only that fall counts, so no alert repeats until stock has risen again.
 */
export function fallsToCritical(movements: PlannedMovement[], before: OnHand): PlannedMovement[] {
  const last = new Map(movements.map((movement) => [movement.product.id, movement]));
  return [...last.values()].filter(
    ({ product, balanceAfter }) =>
      isCriticalStock(balanceAfter, product) &&
      !isCriticalStock(before[product.id] ?? '0', product),
  );
}

/** Every keeper is alerted, the one who posted too. */
export function criticalStockNotices(
  falls: PlannedMovement[],
  warehouseName: string,
  keeperIds: string[],
): Notice[] {
  return falls.flatMap(({ product: { id, name, unit, criticalLevel }, balanceAfter }) => {
    const state = balanceAfter === '0' ? 'has run out' : `is down to ${balanceAfter} ${unit}`;
    const body = `${excerpt(name)} ${state} in ${excerpt(warehouseName)}. The critical level is ${criticalLevel}.`;
    return keeperIds.map((userId) => ({
      userId,
      kind: 'stock',
      title: 'Critical stock',
      body,
      targetType: 'product',
      targetId: id,
      read: false,
    }));
  });
}
