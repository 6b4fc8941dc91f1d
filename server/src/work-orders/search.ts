import { foldForSearch, orderNumberIn } from '@sitehand/core';
import { eq, or, sql, type SQL } from 'drizzle-orm';
import { workOrders } from './tables.ts';

/** Letters and digits only, so that nothing typed is read as an operator. */
function wordsOf(text: string): string[] {
  return [...new Set(foldForSearch(text).match(/[\p{L}\p{M}\p{N}]{1,100}/gu))];
}

/** The value of an order's `words`. */
export function searchable(text: string): SQL {
  return sql`array_to_tsvector(string_to_array(${wordsOf(text).join(' ')}, ' '))`;
}

/** A condition: the order has this number, or a word that begins with each of the query's. */
export function matches(query: string): SQL | undefined {
  const number = orderNumberIn(query);
  const text = number === undefined ? query : query.replace(/\D/g, '');
  const prefixes = wordsOf(text).map((word) => `'${word}':*`);
  if (prefixes.length === 0) return sql`false`;
  return or(
    sql`${workOrders.words} @@ ${prefixes.join(' & ')}::tsquery`,
    number === undefined ? undefined : eq(workOrders.seq, number),
  );
}
