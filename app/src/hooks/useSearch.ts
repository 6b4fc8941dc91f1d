import { useEffect, useMemo, useState } from 'react';
import { searchIn, type Searchable } from '../utils/search';

export type { Searchable };

/** The query once typing has paused. Clearing it takes effect at once. */
export function useSettledQuery(query: string, pauseMs = 30): string {
  const [settled, setSettled] = useState(query);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(query), query ? pauseMs : 0);
    return () => clearTimeout(timer);
  }, [pauseMs, query]);
  return query && settled;
}

/** The items that match a settled query, best first. Declare `searchable` outside the component. */
export function useSearch<Item>(
  items: readonly Item[] | undefined,
  query: string,
  searchable: Searchable<Item>,
): readonly Item[] | undefined {
  const search = useMemo(() => items && searchIn(items, searchable), [items, searchable]);
  return useMemo(() => search?.(query), [query, search]);
}
