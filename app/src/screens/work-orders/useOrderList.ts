import { orderNumberIn, type OrderStatus, type OrderSummary } from '@sitehand/core';
import { useMemo, useReducer } from 'react';
import { usePagedRead, useSearch, useSettledQuery, type Searchable, type Read } from '../../hooks';

export interface OrderFilter {
  /** What is typed, once typing has paused. */
  query: string;
  status: OrderStatus | 'active' | 'any';
  categoryId: string | null;
}

export const noFilter: OrderFilter = { query: '', status: 'active', categoryId: null };

interface OrderList {
  filter: OrderFilter;
  changeFilter: (change: Partial<OrderFilter>) => void;
  orders: OrderSummary[];
  read: Read<unknown> & { loadMore: () => void };
}

const searchable: Searchable<OrderSummary> = {
  fields: ({ title, number, locationText, category, unit, assignee }) => [
    title,
    number,
    locationText ?? unit.name,
    category.name,
    assignee?.fullName,
  ],
  isExact({ number }, query) {
    const sought = orderNumberIn(query);
    return sought !== undefined && sought === orderNumberIn(number);
  },
};

const serverSearchPauseMs = 250;

/** Unclosed orders are all on the phone and are filtered here. Closed ones follow, from the server. */
export function useOrderList(): OrderList {
  const [filter, changeFilter] = useReducer(
    (before: OrderFilter, change: Partial<OrderFilter>) => ({ ...before, ...change }),
    noFilter,
  );
  const { query, status, categoryId } = filter;

  const unclosed = usePagedRead('listOrders', {}, { all: true });
  const found = useSearch(unclosed.data?.items, query, searchable);

  const withClosed = status === 'closed' || status === 'any';
  const q = useSettledQuery(query.trim(), serverSearchPauseMs) || undefined;
  const closed = usePagedRead(
    'listOrders',
    withClosed ? { status: 'closed', categoryId: categoryId ?? undefined, q } : null,
    { save: !q },
  );

  const closedOrders = closed.data?.items;
  const orders = useMemo(() => {
    const closedIds = new Set(closedOrders?.map(({ id }) => id));
    const passes = (order: OrderSummary): boolean =>
      (status === 'active' || status === 'any' || order.status === status) &&
      (!categoryId || order.categoryId === categoryId) &&
      !closedIds.has(order.id);
    return [...(found ?? []).filter(passes), ...(closedOrders ?? [])];
  }, [categoryId, closedOrders, found, status]);

  // "No orders match" would be a guess while pages are still arriving.
  const arriving = !!unclosed.data?.nextCursor && !unclosed.error;
  return {
    filter,
    changeFilter,
    orders,
    read: {
      ...(withClosed ? closed : { ...unclosed, data: arriving ? undefined : unclosed.data }),
      reload: async () => void (await Promise.all([unclosed.reload(), closed.reload()])),
    },
  };
}
