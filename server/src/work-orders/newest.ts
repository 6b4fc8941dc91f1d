import { and, sql, type SQL } from 'drizzle-orm';
import { manyUnits, pageAmongNewest } from '../db/many-units.ts';
import { workOrders } from './tables.ts';

// These queries give the `seq` of a page's orders. Each is written so that only the index meant
// for it can serve it: on a wrong guess at how rare a match is, the planner reads all history.

/** A person's own orders and their units', as far as they pass the filter. */
interface Scope {
  personId: string;
  unitIds: string[];
  filter: SQL | undefined;
}

/** About how many of the newest orders a search reads before it turns to the word index. */
const recentCount = 1000;

/** The same range of the person's own orders and of each unit's, counted from the newest. */
function walk({ personId, unitIds, filter }: Scope, range: SQL, columns = sql`seq`): SQL {
  const ordersOf = (owner: SQL, id: SQL | string): SQL => sql`(
    select ${columns} from work_orders where ${owner} between ${id} and ${id} and ${filter}
    order by ${owner} desc, seq desc ${range})`;
  return sql`
    ${ordersOf(sql`assignee_id`, personId)}
    union
    select of_unit.* from unnest(${sql.param(unitIds)}::uuid[]) as managed,
      lateral ${ordersOf(sql`unit_id`, sql`managed`)} as of_unit`;
}

function isInScope({ personId, unitIds, filter }: Scope): SQL {
  return sql`(assignee_id = ${personId} or unit_id = any(${sql.param(unitIds)})) is true and ${filter}`;
}

function newest(scope: Scope, count: number): SQL {
  return sql`${walk(scope, sql`limit ${count}`)} order by seq desc limit ${count}`;
}

function byWordIndex(condition: SQL | undefined, count: number): SQL {
  return sql`select seq from work_orders where ${condition} order by seq + 0 desc limit ${count}`;
}

/** A common word fills the page from recent orders, and a rare one is cheap in the word index. */
function newestMatching(scope: Scope, match: SQL, count: number): SQL {
  const { unitIds, filter } = scope;
  // One person's orders are fewer than the word index holds for most words.
  if (unitIds.length === 0) {
    return newest({ ...scope, filter: and(filter, sql`(${match}) is true`) }, count);
  }

  const depth = sql`(select ${Math.ceil(recentCount / unitIds.length)}::integer)`;
  const stillWanted = sql`
    (table horizon) > 0 and (select count(*) from found) < ${count} and seq + 0 <= (table horizon)`;
  return sql`
    with horizon as (
      select coalesce(max(seq), 0) from (${walk(scope, sql`offset ${depth} limit 1`)}) as unread
    ), found as (
      select seq from (${walk(scope, sql`limit ${depth}`, sql`seq, ${match} as matches`)}) as recent
      where matches and seq > (table horizon) order by seq desc limit ${count}
    )
    table found
    union all
    (${byWordIndex(and(isInScope(scope), match, stillWanted), count)})`;
}

export function newestOrders(
  scope: Scope,
  match: SQL | undefined,
  { cursor, count }: { cursor?: number; count: number },
): SQL {
  if (scope.unitIds.length <= manyUnits) {
    return match ? newestMatching(scope, match, count) : newest(scope, count);
  }
  const wanted = and(isInScope(scope), match);
  const otherwise = match ? byWordIndex(wanted, count) : newest(scope, count);
  return pageAmongNewest(workOrders, { wanted, cursor, count }, otherwise);
}
