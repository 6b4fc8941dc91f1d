import { foldForSearch, type Product } from '@sitehand/core';
import { usePagedRead, useSearch, type Read, type Searchable } from '../../hooks';

// A code is read off a shelf, and typed with or without its dashes.
const bare = (code: string): string => code.replace(/[\s./_-]/g, '');

const byNameOrCode: Searchable<Product> = {
  fields: ({ name, code }) => [name, code, bare(code)],
  isExact: ({ code }, query) => foldForSearch(bare(code)) === bare(query),
};

interface ProductSearch {
  read: Read<unknown>;
  found: readonly Product[];
  /** False while `found` is still the whole catalogue. */
  narrowed: boolean;
}

/** Searches the phone's own copy of the catalogue, so it also works offline. */
export function useProductSearch(query: string): ProductSearch {
  const read = usePagedRead('listProducts', {}, { all: true });
  const found = useSearch(read.data?.items, query, byNameOrCode) ?? [];
  // That nothing matches is known only once the last page is in.
  const undecided = found.length === 0 && !!read.data?.nextCursor;
  return {
    read: undecided ? { ...read, data: undefined } : read,
    found,
    narrowed: !!query && found !== read.data?.items,
  };
}
