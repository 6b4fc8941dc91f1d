import { useEffect, useMemo, useState } from 'react';
import { searchIn, type Searchable } from '../utils/search';

export type { Searchable };

/** Hands over the query once typing has paused, and an empty one at once. */
export function useTypingPause(
  query: string,
  onPause: (query: string) => void,
  pauseMs = 30,
): void {
  useEffect(() => {
    const timer = setTimeout(() => onPause(query), query ? pauseMs : 0);
    return () => clearTimeout(timer);
  }, [onPause, pauseMs, query]);
}

/** The query as it stood at the last pause in typing. */
export function useSettledQuery(query: string, pauseMs?: number): string {
  const [settled, setSettled] = useState(query);
  useTypingPause(query, setSettled, pauseMs);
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
