import { minuteMs } from '../durations.ts';
import { addDays, lengthOf, overlaps, sharedTime, type Span, type WallClock } from './calendar.ts';
import type { Stay } from './stays.ts';

export type Dated<Value> = Value & { date: string };

/** Time on site with the date that it counts for. Extra work is listed, and changes no badge. */
export type Work = Dated<Stay> & { extra?: boolean; settled?: boolean };

const workedFromMs = 30 * minuteMs;
const maxBreakMs = 90 * minuteMs;
const nextDateFrom = '23:30';

function isWorked(shift: Span, stays: readonly Stay[]): boolean {
  return stays.some((stay) => sharedTime(stay, shift) > Math.min(workedFromMs, lengthOf(stay) / 2));
}

/** A stay's piece for each worked shift that it overlaps, cut at each later shift's start. */
function piecesOf(stay: Stay, worked: readonly Dated<Span>[]): Work[] {
  return worked
    .filter((shift) => overlaps(stay, shift))
    .map(({ date, from }, index, shifts) => {
      const cut = shifts[index + 1]?.from;
      return {
        date,
        from: index === 0 ? stay.from : from,
        to: cut ?? stay.to,
        outMissing: cut === undefined && stay.outMissing,
      };
    });
}

function isBreak(before: Span, after: Span): boolean {
  return after.from - before.to <= maxBreakMs;
}

/** In the order of time: the pieces that shifts take, and the left-over runs, which have no date yet. */
function piecesAndRuns(
  stays: readonly Stay[],
  shifts: readonly Dated<Span>[],
): (Stay & { date?: string })[] {
  const worked = shifts.filter((shift) => isWorked(shift, stays));
  const line: (Stay & { date?: string })[] = [];
  for (const stay of stays) {
    const pieces = piecesOf(stay, worked);
    const last = line[line.length - 1];
    if (pieces.length) line.push(...pieces);
    else if (!last || last.date || !isBreak(last, stay)) line.push(stay);
    else line[line.length - 1] = { ...stay, from: last.from };
  }
  return line;
}

function dateOfRun({ from }: Span, wall: WallClock): string {
  const { date, time } = wall.readingAt(from);
  return time >= nextDateFrom ? addDays(date, 1) : date;
}

/** Gives every stay to a date. Stays and typed shifts come oldest first. */
export function matchStays(
  stays: readonly Stay[],
  shifts: readonly Dated<Span>[],
  wall: WallClock,
): Work[] {
  const onShift: Work[] = [];
  const other: Work[] = [];
  piecesAndRuns(stays, shifts).forEach((part, index, line) => {
    const [before, after] = [line[index - 1], line[index + 1]];
    const date =
      part.date ||
      (before && isBreak(before, part) && before.date) ||
      (after && isBreak(part, after) && after.date);
    if (date) onShift.push({ ...part, date });
    else other.push({ ...part, date: dateOfRun(part, wall) });
  });

  const filled = new Set(onShift.map(({ date }) => date));
  for (const run of other.sort((a, b) => lengthOf(b) - lengthOf(a) || a.from - b.from)) {
    run.extra = filled.has(run.date);
    filled.add(run.date);
  }
  return [...onShift, ...other];
}

/**
 * Time that was transferred or finalized stays with its day. Otherwise, retyping the day beside it
 * could match the same hours again, and they would be paid twice.
 */
export function keepSettled(work: readonly Work[], settled: Dated<Span>): Work[] {
  return work.flatMap((part) => {
    if (!overlaps(part, settled)) return part;
    const from = Math.max(part.from, settled.from);
    const to = Math.min(part.to, settled.to);
    const extra = part.extra && part.date === settled.date;
    return [
      { ...part, to: from, outMissing: false },
      { date: settled.date, from, to, outMissing: false, extra, settled: true },
      { ...part, from: to },
    ].filter((piece) => lengthOf(piece) > 0);
  });
}

/** A finalized day takes no more work, so what it left out is listed on an open date that it touches. */
export function keepInSight(part: Work, isFinal: (date: string) => boolean, wall: WallClock): Work {
  if (part.settled || part.outMissing || !isFinal(part.date)) return part;
  const date = [part.from, part.to].map((at) => wall.readingAt(at).date).find((on) => !isFinal(on));
  return date ? { ...part, date, extra: true } : part;
}
