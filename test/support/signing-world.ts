import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startOperator } from '../../dev/operator/operator.ts';
import { clientOf, subscriberIn } from '../../dev/operator/wiring.ts';
import { createWorld } from './world.ts';

export type SigningWorld = Awaited<ReturnType<typeof createSigningWorld>>;

/** A world whose server runs the real signature client against the stand-in operator. */
export async function createSigningWorld() {
  const folder = await mkdtemp(join(tmpdir(), 'sitehand-operator-'));
  const clock = { now: () => world.clock.now() };
  const subscriberOf = (phone: string) => subscriberIn(world.db, phone);
  const operator = await startOperator({ clock, folder, subscriberOf, delayMs: 1 });
  const signatureProvider = clientOf(operator, clock, { MSS_POLL_S: '0.1' });
  const world = await createWorld({ signatureProvider });
  return {
    ...world,
    operator,
    async end() {
      await operator.stop();
      await world.end();
      await rm(folder, { recursive: true });
    },
  };
}
