import { execFileSync } from 'node:child_process';
import { requirePostgres } from '../../dev/postgres.ts';

export default async function prepare() {
  await requirePostgres();
  // Some tests run the production server as a process of its own.
  execFileSync(process.execPath, ['server/build.js']);
}
