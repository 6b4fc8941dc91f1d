import type { Services } from '../../src/services';

const firstRetryMs = 1000;
const longestRetryMs = 30_000;

/** Sleeps, or stops sleeping on the signal. */
export function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timer = setTimeout(resolve, ms);
    signal.addEventListener('abort', () => resolve(clearTimeout(timer)));
  });
}

/** Partly random, so that the phones that one outage cut off do not all come back together. */
function retryDelayMs(failures: number): number {
  return Math.min(firstRetryMs * 2 ** (failures - 1), longestRetryMs) * (0.2 + 0.8 * Math.random());
}

/**
 * Repeats a step until stopped, backing off while it gives false. A change of network or a return
 * to the foreground starts it afresh: its connection may have died without a word, and a phone's
 * timers stand still in the background.
 */
export async function keepTrying(
  { device, network }: Pick<Services, 'device' | 'network'>,
  stopped: AbortSignal,
  step: (signal: AbortSignal, afterFailure: boolean) => Promise<boolean>,
): Promise<void> {
  let attempt = new AbortController();
  let failures = 0;
  let reports = 0;
  const breakOff = (): void => attempt.abort();
  const watches = [
    device.watchForeground((inForeground) => inForeground && breakOff()),
    // The first report is of the network that the phone is on already.
    network.watch((connected) => reports++ > 0 && connected && breakOff()),
  ];
  stopped.addEventListener('abort', breakOff);

  for (let worked = true; !stopped.aborted; attempt = new AbortController()) {
    worked = await step(attempt.signal, !worked);
    if (!worked) await pause(retryDelayMs(++failures), attempt.signal);
    if (worked || attempt.signal.aborted) failures = 0;
  }
  for (const stopWatching of watches) stopWatching();
}
