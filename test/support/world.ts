import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import bcrypt from 'bcrypt';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { callerFor } from '../../dev/caller.ts';
import { demoFacility } from '../../dev/demo/people.ts';
import { movableClock } from '../../dev/movable-clock.ts';
import { createDatabase, dropDatabase, urlOfDatabase } from '../../dev/postgres.ts';
import { startSession } from '../../server/src/auth/sessions.ts';
import { passwords } from '../../server/src/auth/tables.ts';
import { connect } from '../../server/src/db/database.ts';
import { applyMigrations } from '../../server/src/db/migrations.ts';
import { facilities, units, users } from '../../server/src/directory/tables.ts';
import { openFileStore } from '../../server/src/files/file-store.ts';
import { createLog } from '../../server/src/log.ts';
import type { Parts } from '../../server/src/parts.ts';
import { createServer } from '../../server/src/server.ts';

export const unique = () => randomBytes(8).toString('hex');

export type World = Awaited<ReturnType<typeof createWorld>>;
export type TestPerson = Awaited<ReturnType<World['addPerson']>>;

/** The real server on a throwaway database, with one facility and one unit and a clock to move. */
export async function createWorld(otherParts: Partial<Parts> = {}) {
  const databaseName = `sitehand_test_${unique()}`;
  const databaseUrl = urlOfDatabase(databaseName);
  await createDatabase(databaseName);
  await applyMigrations(databaseUrl);

  const db = connect(databaseUrl);
  // Apart from the server's pool, whose time limit would cut off a benchmark's bulk insert.
  const admin = new pg.Pool({ connectionString: databaseUrl }).on('error', () => {});
  const clock = movableClock();
  const logLines: string[] = [];
  const log = createLog('info', { write: (line) => void logLines.push(line) });
  const files = await openFileStore(await mkdtemp(join(tmpdir(), 'sitehand-')));
  const parts = { clock, db, files, log, ...otherParts };
  const server = await createServer(parts, { host: '127.0.0.1', port: 0 });
  const url = `http://127.0.0.1:${server.port}`;

  const insert = async (table, values) => (await db.insert(table).values(values).returning())[0];
  const addFacility = (values = {}) =>
    insert(facilities, { ...demoFacility, name: 'North Plant', ...values });
  const addUnit = (values = {}) => insert(units, { name: `Unit ${unique()}`, ...values });
  const facility = await addFacility();
  const unit = await addUnit({ name: 'Maintenance' });

  /** A signed-in person, who calls the API with `call`, `must` and `fetch`. */
  async function addPerson(values: Partial<typeof users.$inferInsert> = {}) {
    const user = await insert(users, {
      username: `user.${unique()}`,
      fullName: 'Alex Morgan',
      roles: ['staff'],
      unitId: unit.id,
      facilityId: facility.id,
      ...values,
    });
    const password = unique();
    await insert(passwords, { userId: user.id, hash: await bcrypt.hash(password, 4) });
    const token = await startSession(db, user.id, clock.now());
    return { ...(user as typeof users.$inferSelect), password, token, ...callerFor(url, token) };
  }

  /** A person who supervises their unit. */
  async function addSupervisor(values: Partial<typeof users.$inferInsert> = {}) {
    const person = await addPerson({
      fullName: 'Robin Hale',
      roles: ['staff', 'supervisor'],
      ...values,
    });
    await db.update(units).set({ supervisorId: person.id }).where(eq(units.id, person.unitId));
    return person;
  }

  return {
    ...{ parts, db, clock, files, logLines, url, databaseName, databaseUrl, facility, unit },
    ...{ insert, addFacility, addUnit, addPerson, addSupervisor },
    stranger: callerFor(url),
    /** Plain SQL, as an administrator would write it. Gives the rows. */
    sql: async (text: string, values: unknown[] = []) => (await admin.query(text, values)).rows,
    async end() {
      await server.stop();
      await Promise.all([db.$client.end(), admin.end()]);
      await dropDatabase(databaseName);
      await rm(files.folder, { recursive: true });
    },
  };
}
