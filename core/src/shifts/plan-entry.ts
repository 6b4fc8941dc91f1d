import { addDays, lengthOf, type Span, type WallClock } from './calendar.ts';
import type { DayEdit } from './contract.ts';
import type { CurrentShift, PersonDay, PlanDay, TypedDay } from './days.ts';

/** All that is decided about one person's date. */
export interface PlanEntry extends PersonDay {
  typed: TypedDay | null;
  approvedLeave?: boolean;
  transfer?: Span & { by: string };
  /** The work that the day showed when its month was finalized. */
  finalWork?: Span[];
}

const offDay: TypedDay = { kind: 'off', start: null, end: null };
const leaveDay: TypedDay = { ...offDay, kind: 'leave' };

export function typedByEdit(edit: DayEdit): TypedDay | null {
  if (edit.kind === 'shift') return { kind: edit.kind, start: edit.start, end: edit.end };
  return edit.kind && { ...offDay, kind: edit.kind };
}

/** What was typed for a day, whatever lies over it now. */
export function typedUnder(day: PlanDay): TypedDay | null {
  const { kind, start, end, typed = null } = day;
  return day.source === 'attendance' || day.approvedLeave ? typed : { kind, start, end };
}

/** What records are matched against. A day typed as off uses up no leave, so it stays off. */
export function expectedOn({ typed, approvedLeave }: PlanEntry): TypedDay {
  return approvedLeave && typed?.kind !== 'off' ? leaveDay : (typed ?? offDay);
}

export function shiftSpan(date: string, day: TypedDay | null, wall: WallClock): Span | undefined {
  if (!day?.start || !day.end) return undefined;
  const from = wall.instantOf(date, day.start);
  const to = wall.instantOf(day.end > day.start ? date : addDays(date, 1), day.end);
  // A start in the skipped hour can move past an end just after that hour.
  return { from, to: Math.max(from, to) };
}

/** The shift that a day is judged against and paid by. */
export function plannedSpan(entry: PlanEntry, wall: WallClock): Span | undefined {
  return entry.transfer ?? shiftSpan(entry.date, expectedOn(entry), wall);
}

export function planDayOf(entry: PlanEntry, wall: WallClock): PlanDay {
  const { userId, date, typed, approvedLeave, transfer } = entry;
  const { kind, start, end } = expectedOn(entry);
  const span = plannedSpan(entry, wall);
  // Whole already, but V8 sees a float, and would rebuild every day of a month that it has parsed.
  const lengthMs = span ? Math.round(lengthOf(span)) : 0;
  const day: PlanDay = { userId, date, kind, start, end, source: 'manual', lengthMs };
  if (!transfer) return approvedLeave ? { ...day, approvedLeave, typed } : day;
  return {
    ...day,
    kind: 'shift',
    start: wall.readingAt(transfer.from).time,
    end: wall.readingAt(transfer.to).time,
    source: 'attendance',
    transferredBy: transfer.by,
    approvedLeave,
    typed,
  };
}

export function isoOf(instant: number | undefined): string | null {
  return instant === undefined ? null : new Date(instant).toISOString();
}

/** The shift that is under way, which may be last night's, or else whatever today holds. */
export function currentShiftAmong(
  entries: readonly PlanEntry[],
  now: number,
  wall: WallClock,
): CurrentShift | null {
  const today = wall.readingAt(now).date;
  const days = entries.map((entry) => ({ entry, span: plannedSpan(entry, wall) }));
  const current =
    days.find(({ span }) => span && span.from <= now && now < span.to) ??
    days.find(({ entry }) => entry.date === today);
  if (!current) return null;
  const { entry, span } = current;
  const { date, kind, start, end } = planDayOf(entry, wall);
  return { date, kind, start, end, startsAt: isoOf(span?.from), endsAt: isoOf(span?.to) };
}
