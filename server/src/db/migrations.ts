import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { migrationsFolder } from '../folders.ts';

export async function applyMigrations(url: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  try {
    // A second runner waits here and then finds nothing to do. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
