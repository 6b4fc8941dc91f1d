import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { openApiDocument } from '../../dev/scripts/openapi-document.ts';

const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
  'drizzle-kit/api',
);
const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'));
const meta = 'server/migrations/meta';

test('docs/openapi.json is what `npm run openapi` makes of the contract', () => {
  expect(readJson('docs/openapi.json')).toEqual(openApiDocument());
});

test('the migrations hold every change to the tables', async () => {
  const tables = Object.assign(
    {},
    ...Object.values(import.meta.glob('../../server/src/*/tables.ts', { eager: true })),
  );
  const newest = readJson(
    `${meta}/${readdirSync(meta).findLast((name) => name.endsWith('snapshot.json'))}`,
  );
  const current = generateDrizzleJson(tables, newest.id, undefined, 'snake_case');
  expect(await generateMigration(newest, current)).toEqual([]);
});

test('each migration is dated after the one before it, or Drizzle would skip it', () => {
  const dates = readJson(`${meta}/_journal.json`).entries.map(({ when }) => when);
  expect(dates).toEqual([...new Set(dates)].sort());
});
