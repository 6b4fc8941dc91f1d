import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { unique } from '../../test/support/world.ts';
import { dropDatabase, urlOfDatabase } from '../postgres.ts';

test('the demo fills only an empty database, and resets only one that it filled', async ({
  onTestFinished,
}) => {
  const name = `sitehand_test_${unique()}`;
  onTestFinished(() => dropDatabase(name));
  vi.stubEnv('DATABASE_URL', urlOfDatabase(name)).resetModules();
  const { markDatabase, prepareDevDatabase } = await import('./database.ts');
  const complaint = vi.spyOn(console, 'error').mockImplementation(() => {});

  expect(await prepareDevDatabase({ reset: false })).toEqual({ empty: true });
  const client = new pg.Client(urlOfDatabase(name));
  await client.connect();
  await client.query('create table wages as select 1 as amount');
  await client.end();

  await expect(prepareDevDatabase({ reset: true })).rejects.toThrow('process.exit');
  expect(complaint).toHaveBeenCalledWith(expect.stringContaining('was not reset'));
  expect(await prepareDevDatabase({ reset: false })).toEqual({ empty: false });

  await markDatabase('seeded');
  expect(await prepareDevDatabase({ reset: false })).toEqual({ empty: false });
  expect(await prepareDevDatabase({ reset: true })).toEqual({ empty: true });
});
