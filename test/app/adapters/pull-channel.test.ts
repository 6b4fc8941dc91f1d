import { createPullChannel } from '../../../app/adapters/alerts/pull-channel';
import { createHandset } from '../../../dev/preview/stand-ins/conditions';
import { standInDevice } from '../../../dev/preview/stand-ins/device';

/** A channel whose server never answers, and when it tried. */
async function inOutage(random: number) {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(random);
  const handset = createHandset({}, jest.fn());
  const triedAt: number[] = [];
  const call = async () => triedAt.push(Date.now()) && { error: { status: 0 } };
  const channel = createPullChannel({ ...standInDevice(handset, new Map()), api: { call } });
  const stop = channel.onMessage(jest.fn());
  await channel.register();
  await jest.advanceTimersByTimeAsync(100_000);
  jest.mocked(Math.random).mockRestore();
  return { handset, triedAt, stop };
}

test.each([
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
  [0, [200, 400, 800, 1600, 3200, 6000, 6000]],
])('in an outage it backs off, with chance at %i: %j ms', async (random, waits) => {
  const { triedAt } = await inOutage(random);
  expect(triedAt.slice(1, 8).map((at, index) => at - triedAt[index])).toEqual(waits);
});

test.each([
  ['a change of network', [{ network: 'mobile' }]],
  ['a return to the foreground', [{ inForeground: false }, { inForeground: true }]],
])('%s ends the wait with no timer', async (_, changes) => {
  const { handset, triedAt } = await inOutage(1);
  changes.forEach(handset.set);
  await jest.advanceTimersByTimeAsync(0);
  expect(triedAt.slice(-2)).toEqual([91_000, 100_000]);
});

test('unsubscribing leaves nothing running', async () => {
  const { handset, triedAt, stop } = await inOutage(1);
  stop();
  handset.set({ network: 'mobile' });
  await jest.advanceTimersByTimeAsync(100_000);
  expect(triedAt.at(-1)).toBe(91_000);
});
