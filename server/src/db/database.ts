import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const ignore = (): void => {};

export function connect(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'sitehand',
    max: 10,
    keepAlive: true,
    // A connection keeps its prepared statements, so it is worth keeping through a quiet spell.
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 4000,
    query_timeout: 10_000,
    idle_in_transaction_session_timeout: 15_000,
  });
  // A broken connection already fails its query and leaves the pool. Unheard, it ends the process.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return drizzle(pool, { casing: 'snake_case' });
}

/** The row of a statement that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The statement gave no row');
  return row;
}
