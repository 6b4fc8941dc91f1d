import pg from 'pg';
import { createDatabase, databaseName, databaseUrl, dropDatabase, onServer } from '../postgres.ts';

// Kept as the database's comment, so that the product's schema knows nothing of the demo.
const marks = { seeding: 'Sitehand demo, being filled', seeded: 'Sitehand demo' };

export async function markDatabase(state: keyof typeof marks): Promise<void> {
  await onServer(
    `comment on database ${pg.escapeIdentifier(databaseName)} is ${pg.escapeLiteral(marks[state])}`,
  );
}

async function holdsNoRows(): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const tables = await client.query<{ name: string }>(
      `select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables where schemaname <> 'drizzle'`,
    );
    for (const { name } of tables.rows) {
      if ((await client.query(`select from ${name} limit 1`)).rowCount) return false;
    }
    return true;
  } finally {
    await client.end();
  }
}

/** Creates the database if it is missing. It drops only one that the demo itself filled. */
export async function prepareDevDatabase({
  reset,
}: {
  reset: boolean;
}): Promise<{ empty: boolean }> {
  const [found] = await onServer(
    `select shobj_description(oid, 'pg_database') as mark from pg_database where datname = $1`,
    [databaseName],
  );
  const startOver = found?.mark === marks.seeding || (found?.mark === marks.seeded && reset);
  if (startOver) await dropDatabase(databaseName);
  if (startOver || !found) await createDatabase(databaseName);

  const empty = await holdsNoRows();
  if (reset && !empty) {
    console.error(`${databaseName} holds data that is not the demo's, so it was not reset.`);
    process.exit(1);
  }
  return { empty };
}
