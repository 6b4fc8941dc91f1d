import type { Paged } from '@sitehand/core';
import { lt, type Column, type SQL } from 'drizzle-orm';

export interface PageRequest {
  cursor?: number;
  limit: number;
}

/** For a list in falling order of `column`: the rows that follow the cursor. */
export function below(column: Column, cursor: number | undefined): SQL | undefined {
  return cursor === undefined ? undefined : lt(column, cursor);
}

/** Takes up to `limit + 1` rows: the spare one only shows that another page follows. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  cursorAt: (last: Row) => number,
): Paged<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? String(cursorAt(last)) : null };
}

/** A page of rows that carry `seq` only to be paged by it. */
export function pageBySeq<Row extends { seq: number }>(
  rows: Row[],
  limit: number,
): Paged<Omit<Row, 'seq'>> {
  const { items, nextCursor } = pageOf(rows, limit, (last) => last.seq);
  return { items: items.map(({ seq, ...item }) => item), nextCursor };
}
