import { Socket } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { callerFor } from '../../../dev/caller.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { tell } from '../../../test/support/notices.ts';
import { holdPull, registered } from '../../../test/support/pulls.ts';
import { connect } from '../db/database.ts';
import { createServer } from '../server.ts';

const world = await worldForFile();

const listeners = `from pg_stat_activity
  where datname = current_database() and application_name = 'sitehand listener' and query = 'select'`;

/** A second server on the same database, with a pull held on it. */
async function otherServer() {
  const db = connect(world.databaseUrl);
  const sockets: Socket[] = [];
  db.$client.options.stream = () => sockets[sockets.push(new Socket()) - 1];
  const server = await createServer({ ...world.parts, db }, { host: '127.0.0.1', port: 0 });
  let stopping;
  const stop = () => (stopping ??= server.stop().then(() => db.$client.end()));
  onTestFinished(stop);
  await vi.waitUntil(async () => (await world.sql(`select ${listeners}`)).length === 2, 20_000);

  const person = await world.addPerson();
  const caller = callerFor(`http://127.0.0.1:${server.port}`, person.token);
  const { answer } = await holdPull(db, caller, (await registered(caller)).token);
  return { person, answer, stop, listenerSocket: sockets[0] };
}

test('a commit on one server wakes a pull that another holds', async () => {
  const { person, answer } = await otherServer();
  await tell(world, person);
  expect((await answer).body.cursor).toBe(1);
});

test('a listener that is cut off reconnects and delivers what it missed', async () => {
  const { person, answer, listenerSocket } = await otherServer();

  listenerSocket.pause();
  await tell(world, person);
  listenerSocket.destroy();

  expect((await answer).body.cursor).toBe(1);
});

test('a listener that dies in silence is noticed, and what it missed is delivered', async () => {
  const { person, answer, listenerSocket } = await otherServer();

  listenerSocket.pause();
  await tell(world, person);

  expect((await answer).body.cursor).toBe(1);
  expect(listenerSocket.destroyed).toBe(true);
  expect(world.logLines.join()).toMatch(/stopped answering.*no connection to the database/);
});

test('a stopping server answers its held pulls and does not cut them off', async () => {
  const { answer, stop } = await otherServer();
  await stop();
  expect(await answer).toEqual({ status: 200, body: { items: [], cursor: 0, more: false } });
});
