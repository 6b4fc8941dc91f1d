import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

if (existsSync('.env')) process.loadEnvFile();

const localHost = process.platform === 'linux' ? '/var/run/postgresql' : 'localhost';

/** The development database. Tests and benchmarks make their own on the same server. */
export const databaseUrl =
  process.env.DATABASE_URL ||
  `postgres:///sitehand_dev?host=${localHost}&user=${encodeURIComponent(userInfo().username)}`;

export const databaseName = new pg.Client(databaseUrl).database ?? '';

export function urlOfDatabase(name: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Runs one statement outside any of our databases. */
export async function onServer(
  statement: string,
  values: unknown[] = [],
): Promise<Record<string, unknown>[]> {
  const client = new pg.Client({
    connectionString: urlOfDatabase('postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return (await client.query<Record<string, unknown>>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabase(name: string): Promise<void> {
  await onServer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
}

export async function dropDatabase(name: string): Promise<void> {
  // Not `with (force)`: that fails for an ordinary role while autovacuum is in the database.
  await onServer(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await onServer(`drop database if exists ${pg.escapeIdentifier(name)}`);
}

/** Stops at once, saying what to do, unless a server lets us in and lets us create databases. */
export async function requirePostgres(): Promise<void> {
  const problem = await onServer(
    'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
  ).then(
    (rows) => (rows.length ? undefined : 'this role may not create databases'),
    (error: NodeJS.ErrnoException) => error.message || error.code,
  );
  if (!problem) return;
  console.error(`Sitehand cannot use PostgreSQL: ${problem}.
Start a PostgreSQL server (15 or later) and give your user a role that may create databases.
  Debian:   sudo service postgresql start && sudo -u postgres createuser -d $USER
  Homebrew: brew services start postgresql@15
For another server, put DATABASE_URL=postgres://USER:PASSWORD@HOST/sitehand_dev in .env.`);
  process.exit(1);
}
