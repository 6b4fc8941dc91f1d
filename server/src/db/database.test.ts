import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { connect } from './database.ts';

const world = await worldForFile();

test('a connection that dies as its transaction begins gives up its place in the pool', async () => {
  const db = connect(world.databaseUrl);
  db.$client.once('acquire', (client) => client.connection.stream.destroy());

  await expect(db.transaction(async () => {})).rejects.toThrow('begin');

  expect(db.$client.totalCount).toBe(0);
});

test('a transaction that times out is not committed by the next one', async () => {
  const db = connect(world.databaseUrl);
  db.$client.options.query_timeout = 500;
  onTestFinished(() => db.$client.end());

  await world.db.transaction(async (blocker) => {
    await blocker.execute(sql`select pg_advisory_xact_lock(1)`);
    const stuck = db.transaction(async (tx) => {
      await tx.execute(sql`insert into units (name) values ('Half done')`);
      await tx.execute(sql`select pg_advisory_xact_lock(1)`);
    });
    await expect(stuck).rejects.toThrow();
  });
  await db.transaction(async () => {});

  expect(await world.sql(`select name from units where name = 'Half done'`)).toEqual([]);
});
