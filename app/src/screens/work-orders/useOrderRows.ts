import type { OrderSummary } from '@sitehand/core';
import { useEffect, useMemo, useState } from 'react';
import type { OrderFilter } from './useOrderList';

const screenful = 7;
const restAfterMs = 300;

/**
 * Drawing cards costs far more than finding orders. So a new filter shows one screenful first, and
 * rows are keyed by position, which gives the cards on screen new text instead of making new ones.
 */
export function useOrderRows(
  orders: OrderSummary[],
  filter: OrderFilter,
): { key: string; order: OrderSummary }[] {
  const [shownInFull, setShownInFull] = useState(filter);
  useEffect(() => {
    const timer = setTimeout(() => setShownInFull(filter), restAfterMs);
    return () => clearTimeout(timer);
  }, [filter]);

  const count = shownInFull === filter ? orders.length : screenful;
  return useMemo(
    () => orders.slice(0, count).map((order, position) => ({ key: String(position), order })),
    [count, orders],
  );
}
