import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { createBreaker, type Breaker } from './breaker.ts';
import { isOutage } from './errors.ts';

export type Database = NodePgDatabase & { $client: pg.Pool; breaker: Breaker };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type Queryable = Database | Transaction;

const ignore = (): void => {};
const naming = { casing: 'snake_case' } as const;

// The database itself ends a statement that is stuck, and a transaction whose server has vanished.
// Compiling a query takes it longer than any of ours runs, and a high estimate is enough to start it.
const sessionSettings = `set statement_timeout = '9s';
  set idle_in_transaction_session_timeout = '15s';
  set jit = off`;

/**
 * Given a pool, Drizzle keeps a connection for good when `begin` fails, and hands back one whose
 * `rollback` timed out, for the next transaction to commit its half-done work.
 */
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  return async (work, config) => {
    const client = await pool.connect();
    let unusable = false;
    try {
      return await drizzle(client, naming).transaction(work, config);
    } catch (error) {
      unusable = isOutage(error);
      throw error;
    } finally {
      client.release(unusable);
    }
  };
}

export function connect(url: string): Database {
  const { Client, ...breaker } = createBreaker();
  const pool = new pg.Pool({
    Client,
    connectionString: url,
    application_name: 'sitehand',
    max: 10,
    keepAlive: true,
    // A connection keeps its prepared statements, so it is worth keeping through a quiet spell.
    idleTimeoutMillis: 300_000,
    connectionTimeoutMillis: 4000,
    query_timeout: 10_000,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it
    onConnect: (client) => client.on('error', ignore).query(sessionSettings),
  });
  // A broken connection already fails its query and leaves the pool. Unheard, it ends the process.
  pool.on('error', ignore);
  return Object.assign(drizzle(pool, naming), { transaction: transactionsOn(pool), breaker });
}

/** The row of a statement that always gives one, such as an insert with `returning`. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The statement gave no row');
  return row;
}
