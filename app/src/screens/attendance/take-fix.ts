import { judgePosition, type Fence } from '@sitehand/core';
import type { Fix, PositionService } from '../../services/position';

const fixDeadlineMs = 15_000;

/** A fix as it stands now: its age goes on counting from its arrival. */
type HeldFix = () => Fix;

/**
 * Takes a new fix. It ends as soon as one settles the matter, and otherwise at the deadline with
 * the best so far. It gives none if none came, or if it was called off.
 */
export async function takeFix(
  position: PositionService,
  fence: Fence,
  signal: AbortSignal,
): Promise<HeldFix | undefined> {
  if (signal.aborted) return undefined;
  let best: { fix: Fix; arrivedAt: number; doubtM: number } | undefined;
  let finish = (): void => {};
  const finished = new Promise<void>((resolve) => (finish = resolve));

  function weigh(fix: Fix): void {
    const ruling = judgePosition(fence, fix);
    const code = ruling.ok ? undefined : ruling.code;
    // Just outside the fence, the next fix may well be inside it.
    const clearlyOutside =
      code === 'outside_area' && ruling.distanceM - fix.accuracyM > fence.radiusM;
    const settles = ruling.ok || clearlyOutside || code === 'mock_location';
    const doubtM = settles ? 0 : code === 'stale_fix' ? Infinity : fix.accuracyM;
    if (!best || doubtM <= best.doubtM) best = { fix, doubtM, arrivedAt: Date.now() };
    if (settles) finish();
  }

  const stopWatching = position.watch(weigh, () => {
    void position.checkAccess().then((access) => access !== 'granted' && finish());
  });
  const deadline = setTimeout(finish, fixDeadlineMs);
  signal.addEventListener('abort', finish);
  await finished;
  stopWatching();
  clearTimeout(deadline);

  if (!best || signal.aborted) return undefined;
  const { fix, arrivedAt } = best;
  return () => ({ ...fix, fixAgeS: fix.fixAgeS + Math.max(0, Date.now() - arrivedAt) / 1000 });
}
