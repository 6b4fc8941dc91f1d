import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { connect } from '../server/src/db/database.ts';
import { applyMigrations } from '../server/src/db/migrations.ts';
import { openFileStore } from '../server/src/files/file-store.ts';
import { createLog } from '../server/src/log.ts';
import { systemClock } from '../server/src/parts.ts';
import { createServer } from '../server/src/server.ts';
import { markDatabase, prepareDevDatabase } from './demo/database.ts';
import { demoPassword } from './demo/people.ts';
import { seedDemo } from './demo/seed.ts';
import { clientOf, startOperatorFor } from './operator/wiring.ts';
import { databaseName, databaseUrl, requirePostgres } from './postgres.ts';
import { startLivePreview } from './preview-host.ts';

const { values: flags } = parseArgs({ options: { reset: { type: 'boolean', default: false } } });
const mediaFolder = join('.data', `media-${encodeURIComponent(databaseName)}`);

await requirePostgres();
const { empty } = await prepareDevDatabase(flags);
await applyMigrations(databaseUrl);
if (empty) await rm(mediaFolder, { recursive: true, force: true });

const parts = {
  clock: systemClock,
  db: connect(databaseUrl),
  files: await openFileStore(mediaFolder),
  log: createLog(process.env.LOG_LEVEL ?? 'warn'),
};
if (empty) {
  console.log('Filling the demo hospital…');
  await markDatabase('seeding');
  await seedDemo(parts, demoPassword);
  await markDatabase('seeded');
}

// Long enough to see the countdown.
const operator = await startOperatorFor(parts, 4000);
const signatureProvider = clientOf(operator, systemClock);
const server = await createServer(
  { ...parts, signatureProvider },
  {
    host: '127.0.0.1',
    port: Number(process.env.PORT ?? 3000),
  },
);
const apiUrl = `http://127.0.0.1:${server.port}`;
const preview = await startLivePreview(
  apiUrl,
  operator.url,
  Number(process.env.PREVIEW_PORT ?? 5173),
);
console.log(`\n  Sitehand is at ${preview.url}\n  Its API is at  ${apiUrl}\n`);
