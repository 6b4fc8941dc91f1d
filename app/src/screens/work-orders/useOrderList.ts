import { orderNumberIn, type OrderStatus, type OrderSummary } from '@sitehand/core';
import { useMemo, useReducer } from 'react';
import { usePagedRead, useSettledQuery, type Read } from '../../hooks';
import { searchIn, type Searchable } from '../../utils/search';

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
  const items = unclosed.data?.items;
  const search = useMemo(() => searchIn(items ?? [], searchable), [items]);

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
    return [...search(query).filter(passes), ...(closedOrders ?? [])];
  }, [categoryId, closedOrders, query, search, status]);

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
