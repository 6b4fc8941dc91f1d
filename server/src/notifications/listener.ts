import { keepHeartbeat } from '../db/heartbeat.ts';
import type { Parts } from '../parts.ts';
import { wakeChannel } from './notify.ts';
import type { WaitingRoom } from './waiting-room.ts';

/** Wakes the room's pulls when any process commits a notification. Gives the function that stops it. */
export function listenForNotifications(parts: Parts, room: WaitingRoom): () => Promise<void> {
  return keepHeartbeat(parts, async (client) => {
    client.on('notification', ({ payload = '' }) => room.wake(payload));
    await client.query(`listen ${wakeChannel}`);
    // One query finds what was sent while nobody listened; a read for each pull would swamp the pool.
    const { rows } = await client.query<{ user_id: string; seq: number }>(
      'select user_id, seq from notification_counters where user_id = any($1)',
      [room.people()],
    );
    for (const { user_id, seq } of rows) room.wake(user_id, seq);
  });
}
