import { minuteMs } from '../durations.ts';
import { addDays, type WallClock } from './calendar.ts';
import type { ReviewDay, WorkedTimes } from './days.ts';
import { keepInSight, keepSettled, matchStays, type Work } from './matching.ts';
import {
  expectedOn,
  isoOf,
  planDayOf,
  plannedSpan,
  shiftSpan,
  type PlanEntry,
} from './plan-entry.ts';
import { staysOf, type ClockEvent } from './stays.ts';

export const shiftToleranceMs = 10 * minuteMs;

function outOf(work: Work | undefined): number | undefined {
  return work?.outMissing ? undefined : work?.to;
}

function timesOf(from: number | undefined, to: number | undefined, wall: WallClock): WorkedTimes {
  return {
    firstIn: isoOf(from),
    lastOut: isoOf(to),
    inTime: from === undefined ? null : wall.readingAt(from).time,
    outTime: to === undefined ? null : wall.readingAt(to).time,
  };
}

function judgeDay(entry: PlanEntry, work: Work[], now: number, wall: WallClock): ReviewDay {
  const stays = work.filter(({ extra }) => !extra);
  const [firstIn, lastOut] = [stays[0]?.from, outOf(stays[stays.length - 1])];
  const [came, left] = [firstIn !== undefined, lastOut !== undefined];

  const shift = plannedSpan(entry, wall);
  const over = now >= (shift?.to ?? wall.instantOf(addDays(entry.date, 1), '00:00'));
  const lateBy = shift ? (firstIn ?? shift.from) - shift.from : 0;
  const earlyBy = shift ? shift.to - (lastOut ?? shift.to) : 0;
  const asPlanned = !!shift && Math.max(Math.abs(lateBy), Math.abs(earlyBy)) <= shiftToleranceMs;
  const mismatched = over && left && !asPlanned;

  return Object.assign(planDayOf(entry, wall), timesOf(firstIn, lastOut, wall), {
    startsAt: isoOf(shift?.from),
    endsAt: isoOf(shift?.to),
    late: lateBy > shiftToleranceMs,
    earlyLeave: over && earlyBy > shiftToleranceMs,
    absent: over && !!shift && !came,
    missingOut: over && came && !left,
    mismatched,
    transferable: mismatched,
    extraWork: work.filter(({ extra }) => extra).map((run) => timesOf(run.from, outOf(run), wall)),
  });
}

interface PersonHistory {
  userId: string;
  entries: readonly PlanEntry[];
  /** Oldest first. */
  records: readonly ClockEvent[];
  wall: WallClock;
  isFinal?: (date: string) => boolean;
}

/** One person's planned against actual times, in order, for each date with an entry or work. */
export function reviewPerson(
  { userId, entries, records, wall, isFinal = () => false }: PersonHistory,
  now: number,
): ReviewDay[] {
  const shifts = entries
    .flatMap((entry) => {
      const span = shiftSpan(entry.date, expectedOn(entry), wall);
      return span ? { date: entry.date, from: span.from, to: span.to } : [];
    })
    .sort((a, b) => a.from - b.from);
  const settled = entries.flatMap(({ date, transfer = [], finalWork = [] }) =>
    finalWork.concat(transfer).map(({ from, to }) => ({ date, from, to })),
  );
  const work = settled
    .reduce(keepSettled, matchStays(staysOf(records, shifts, now), shifts, wall))
    .map((part) => keepInSight(part, isFinal, wall))
    .sort((a, b) => a.from - b.from || a.to - b.to);

  const days = new Map(entries.map((entry) => [entry.date, { entry, work: [] as Work[] }]));
  for (const part of work) {
    const { date } = part;
    const day = days.get(date) ?? { entry: { userId, date, typed: null }, work: [] };
    day.work.push(part);
    days.set(date, day);
  }
  return Array.from(days.values(), (day) => judgeDay(day.entry, day.work, now, wall)).sort(byDate);
}

export function byDate(a: { date: string }, b: { date: string }): number {
  return Number(a.date > b.date) - Number(a.date < b.date);
}

/** Whether a manager should look at the day before the month is finalized. */
export function needsReview(day: ReviewDay): boolean {
  return day.late || day.absent || day.missingOut || day.mismatched || day.extraWork.length > 0;
}
