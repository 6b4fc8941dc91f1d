import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { below } from './paging.ts';

/** With more units than this, a page from each costs more than a look through everyone's newest. */
export const manyUnits = 10;

const recentCount = 4000;

/** The `seq` of a page's rows: from among the table's newest if they fill it, and else by `otherwise`. */
export function pageAmongNewest(
  table: PgTable & { seq: PgColumn },
  { wanted, cursor, count }: { wanted: SQL | undefined; cursor?: number; count: number },
  otherwise: SQL,
): SQL {
  return sql`
    with among_newest as (
      select seq
      from (select * from ${table} where ${below(table.seq, cursor) ?? sql`true`}
            order by seq desc limit ${recentCount}) as ${table}
      where (${wanted}) is true order by seq desc limit ${count}
    )
    select seq from among_newest where (select count(*) from among_newest) = ${count}
    union all
    select seq from (${otherwise}) as among_all where (select count(*) from among_newest) < ${count}`;
}
