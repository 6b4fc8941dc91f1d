import { startSession } from '../../server/src/auth/sessions.ts';
import { sessions } from '../../server/src/auth/tables.ts';
import type { Parts } from '../../server/src/parts.ts';
import { createServer } from '../../server/src/server.ts';
import { callerFor } from '../caller.ts';
import { movableClock } from '../movable-clock.ts';
import { clientOf, startOperatorFor } from '../operator/wiring.ts';
import { approvalScenes } from './approvals.ts';
import { attendanceScenes } from './attendance.ts';
import { entriesOf, seedDirectory } from './directory.ts';
import { notificationScenes } from './notifications.ts';
import { requestScenes } from './requests.ts';
import type { Demo, Scene } from './scene.ts';
import { shiftScenes } from './shifts.ts';
import { stockScenes } from './stock.ts';
import { workOrderScenes } from './work-orders.ts';

const areas: ((demo: Demo) => Scene[] | Promise<Scene[]>)[] = [
  // Each area's history, which is played through the real API.
  approvalScenes,
  attendanceScenes,
  notificationScenes,
  requestScenes,
  stockScenes,
  workOrderScenes,
  shiftScenes,
];

/** Fills an empty, migrated database with a hospital whose history ends now. */
export async function seedDemo(parts: Parts, password: string): Promise<void> {
  const { db } = parts;
  const now = new Date();
  const clock = movableClock();
  const ids = await seedDirectory(db, password);
  const operator = await startOperatorFor({ ...parts, clock }, 0);
  const signatureProvider = clientOf(operator, clock);
  const server = await createServer(
    { ...parts, clock, signatureProvider },
    { host: '127.0.0.1', port: 0 },
  );
  try {
    const demo = { db, ids, as: {} } as Demo;
    for (const [person, id] of entriesOf(ids.people)) {
      demo.as[person] = callerFor(
        `http://127.0.0.1:${server.port}`,
        await startSession(db, id, now),
      );
    }
    const scenes: Scene[] = [];
    for (const area of areas) scenes.push(...(await area(demo)));

    for (const { at, play } of scenes.sort((a, b) => a.at.getTime() - b.at.getTime())) {
      if (at > now) break;
      clock.set(at);
      await play();
    }
    await db.delete(sessions);
  } finally {
    await server.stop();
    await operator.stop();
  }
}
