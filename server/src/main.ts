import pino from 'pino';
import { createMssProvider } from './approvals/mss/client.ts';
import { isMssConfigured, mssSettings } from './approvals/mss/settings.ts';
import { connect } from './db/database.ts';
import { openFileStore } from './files/file-store.ts';
import { createLog } from './log.ts';
import { systemClock } from './parts.ts';
import { createServer } from './server.ts';
import { readSettings, serverSettings } from './settings.ts';

const settings = readSettings(serverSettings);
const signatureProvider = isMssConfigured(process.env)
  ? createMssProvider(readSettings(mssSettings), systemClock)
  : undefined;
// Buffered, because a write for every request would cost a fifth of the server's time.
const output = pino.destination({ sync: false, minLength: 4096, periodicFlush: 200 });
const log = createLog(settings.LOG_LEVEL, output);
const db = connect(settings.DATABASE_URL);
const files = await openFileStore(settings.MEDIA_DIR);

const server = await createServer(
  { clock: systemClock, db, files, log, signatureProvider },
  { host: settings.HOST, port: settings.PORT, trustProxy: settings.TRUST_PROXY },
);
log.info({ host: settings.HOST, port: server.port }, 'listening');

await new Promise((resolve) => process.once('SIGTERM', resolve).once('SIGINT', resolve));
await server.stop();
await db.$client.end();
log.info('stopped');
