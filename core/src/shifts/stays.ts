import type { AttendanceType } from '../attendance/contract.ts';
import { hourMs, minuteMs } from '../durations.ts';
import { lengthOf, sharedTime, type Span } from './calendar.ts';

export interface ClockEvent {
  type: AttendanceType;
  at: number;
}

/** An "in" and the "out" after it. Where that is missing, `to` serves only to find its day. */
export interface Stay extends Span {
  outMissing: boolean;
}

const maxUnplannedMs = 26 * hourMs;
const maxUnplannedBeforeQuickInMs = 7 * hourMs;
const quickInMs = 10 * minuteMs;
const assumedStayMs = 2 * hourMs;

/** Whoever forgot to clock out must do so before clocking in again. That tap ends no real work. */
function endsInCatchUp(stay: Span, nextIn: number, shifts: readonly Span[]): boolean {
  const unplanned = shifts.reduce((left, shift) => left - sharedTime(stay, shift), lengthOf(stay));
  const quickIn = nextIn - stay.to <= quickInMs;
  return unplanned > (quickIn ? maxUnplannedBeforeQuickInMs : maxUnplannedMs);
}

/** Takes one person's records, oldest first. */
export function staysOf(
  records: readonly ClockEvent[],
  shifts: readonly Span[],
  now: number,
): Stay[] {
  return records.flatMap(({ type, at: from }, index) => {
    if (type === 'out') return [];
    const to = records[index + 1]?.at;
    const nextIn = records[index + 2]?.at ?? Infinity;
    return to === undefined || endsInCatchUp({ from, to }, nextIn, shifts)
      ? { from, to: Math.max(from, Math.min(from + assumedStayMs, now)), outMissing: true }
      : { from, to, outMissing: false };
  });
}
