import { foldForSearch, type Product } from '@sitehand/core';
import { useMemo } from 'react';
import { usePagedRead, useSearch, type Read, type Searchable } from '../../hooks';

interface Entry {
  product: Product;
  codes: string[];
}

/** A code is read off a shelf, and typed with its dashes, with spaces for them or with neither. */
function entryOf(product: Product): Entry {
  const code = foldForSearch(product.code);
  const parts = code.split(/[ ./_-]+/);
  return { product, codes: [code, parts.join(''), parts.join(' ')] };
}

const byNameOrCode: Searchable<Entry> = {
  fields: ({ product, codes }) => [product.name, codes[0], codes[1]],
  isExact: ({ codes }, query) => codes.includes(query),
};

interface ProductSearch {
  read: Read<unknown>;
  best: Product[];
  /** How many more match. */
  more: number;
  /** False while these are still just the catalogue's first products. */
  narrowed: boolean;
}

/** Searches the phone's own copy of the catalogue, so it also works offline. */
export function useProductSearch(query: string, most: number): ProductSearch {
  const read = usePagedRead('listProducts', {}, { all: true });
  const entries = useMemo(() => read.data?.items.map(entryOf), [read.data]);
  const found = useSearch(entries, query, byNameOrCode) ?? [];
  // That nothing matches is known only once the last page is in.
  const undecided = found.length === 0 && !!read.data?.nextCursor;
  return {
    read: undecided ? { ...read, data: undefined } : read,
    best: found.slice(0, most).map(({ product }) => product),
    more: Math.max(0, found.length - most),
    narrowed: !!query && found !== entries,
  };
}
