import {
  addDays,
  copiedInto,
  datesIn,
  maxPlanCells,
  monthOf,
  planDayOf,
  typedUnder,
  type DateRange,
  type DayEdit,
  type PersonDay,
  type Person,
  type PlanDay,
  type ShiftPlan,
  type TypedDay,
  type WallClock,
} from '@sitehand/core';
import { plannedText } from '../day-text';

/** One person's unsaved cells by date. Null clears a day. */
type PersonEdits = ReadonlyMap<string, TypedDay | null>;
export type Edits = ReadonlyMap<string, PersonEdits | undefined>;

/** A person's line in the grid. */
export interface Line extends Person {
  saved: Map<string, PlanDay>;
  /** Dates in another unit's plan. */
  taken: Set<string>;
  /** The month whose days can be changed; none in a finalized plan. */
  openMonth?: string;
  edits?: PersonEdits;
}

export function linesOf(plan: ShiftPlan): Line[] {
  const openMonth = plan.status === 'draft' ? plan.month : undefined;
  const lines = new Map<string, Line>(
    plan.people.map((person) => [
      person.id,
      { ...person, openMonth, saved: new Map(), taken: new Set() },
    ]),
  );
  for (const day of plan.days.concat(plan.nearDays))
    lines.get(day.userId)?.saved.set(day.date, day);
  for (const day of plan.takenDays) lines.get(day.userId)?.taken.add(day.date);
  return [...lines.values()];
}

export function isOpen(line: Line, date: string): boolean {
  return monthOf(date) === line.openMonth && !line.taken.has(date);
}

/** A cell that was finalized or taken by another unit meanwhile can never be saved, so it goes. */
export function withEdits(line: Line, all: Edits): Line {
  const edits = all.get(line.id);
  if (!edits) return line;
  const open = [...edits].filter(([date]) => isOpen(line, date));
  return { ...line, edits: open.length === edits.size ? edits : new Map(open) };
}

/** The day as it will be once saved. */
export function dayOn(line: Line, date: string, wall: WallClock): PlanDay | undefined {
  const saved = line.saved.get(date);
  const typed = line.edits?.get(date);
  if (typed === undefined) return saved;
  const approvedLeave = saved?.approvedLeave;
  if (!typed && !approvedLeave) return undefined;
  return planDayOf({ userId: line.id, date, typed, approvedLeave }, wall);
}

function isSame(a?: TypedDay | null, b?: TypedDay | null): boolean {
  return a?.kind === b?.kind && a?.start === b?.start && a?.end === b?.end;
}

/** A cell that is set back to what is saved is no change, so it cannot undo another manager's. */
function putCell(
  edits: Map<string, TypedDay | null>,
  line: Line,
  date: string,
  typed: TypedDay | null,
): void {
  const saved = line.saved.get(date);
  if (saved?.source !== 'attendance' && isSame(typed, saved && typedUnder(saved))) {
    edits.delete(date);
  } else {
    edits.set(date, typed);
  }
}

export function withCell(line: Line, date: string, typed: TypedDay | null): Line {
  const edits = new Map(line.edits);
  putCell(edits, line, date, typed);
  return { ...line, edits };
}

/** The lines that Copy previous week changes. */
export function withWeekCopied(lines: Line[], week: string[], wall: WallClock): Line[] {
  const pairs = week.map((date) => ({ date, from: addDays(date, -7) }));
  return lines.flatMap((line) => {
    let edits: Map<string, TypedDay | null> | undefined;
    for (const { date, from } of pairs) {
      const target = dayOn(line, date, wall);
      const typed = isOpen(line, date) && copiedInto(target, dayOn(line, from, wall));
      if (!typed || isSame(typed, target)) continue;
      putCell((edits ??= new Map(line.edits)), line, date, typed);
    }
    return edits ? { ...line, edits } : [];
  });
}

function cellsOf({ id: userId, edits = new Map() }: Line): DayEdit[] {
  return Array.from(edits, ([date, typed]): DayEdit => {
    const { kind = null, start, end } = typed ?? {};
    return kind === 'shift'
      ? { userId, date, kind, start: start!, end: end! }
      : { userId, date, kind };
  });
}

/** The changed cells, in saves that the server takes. Each person's stay together, for the overlap check. */
export function savesOf(lines: Line[]): { lines: Line[]; days: DayEdit[] }[] {
  const saves: ReturnType<typeof savesOf> = [];
  for (const line of lines.filter(({ edits }) => edits?.size)) {
    const days = cellsOf(line);
    const last = saves[saves.length - 1];
    if (!last || last.days.length + days.length > maxPlanCells) {
      saves.push({ lines: [line], days });
    } else {
      last.lines.push(line);
      last.days.push(...days);
    }
  }
  return saves;
}

/** The screen may lag behind the edits, so a save can leave out cells that were just changed. */
export function withoutSent(all: Edits, sent: Line[]): Edits {
  const left = new Map(all);
  for (const { id, edits } of sent) {
    const unsent = [...(all.get(id) ?? [])].filter(([date, typed]) => edits?.get(date) !== typed);
    left.set(id, unsent.length > 0 ? new Map(unsent) : undefined);
  }
  return left;
}

/** From the first to the last of these dates. */
export function rangeOf(dates: string[]): DateRange {
  const inOrder = [...new Set(dates)].sort();
  return { first: inOrder[0]!, last: inOrder[inOrder.length - 1]! };
}

/** The plan after a save whose answer lists only these dates. */
export function withAnswer(plan: ShiftPlan, answer: ShiftPlan, answerDates: DateRange): ShiftPlan {
  // Finalized just after the save, it answers with the whole month.
  if (answer.status === 'finalized') return answer;
  const answered = new Set(datesIn(answerDates));
  const merged = <Day extends PersonDay>(held: Day[], fresh: Day[]): Day[] =>
    held.filter(({ date }) => !answered.has(date)).concat(fresh);
  return {
    ...answer,
    days: merged(plan.days, answer.days),
    nearDays: merged(plan.nearDays, answer.nearDays),
    takenDays: merged(plan.takenDays, answer.takenDays),
  };
}

/** The shifts that the plan uses, as "08:00–16:00", the commonest first. */
export function usualTimesOf(plan: ShiftPlan): string[] {
  const uses = new Map<string, number>();
  const days = plan.days.concat(plan.nearDays);
  // A sample tells as much as all of a large unit's ten thousand days.
  const step = Math.ceil(days.length / 1000);
  for (const day of days.filter((_, index) => index % step === 0)) {
    if (day.kind !== 'shift' || day.source !== 'manual') continue;
    const times = plannedText(day);
    uses.set(times, (uses.get(times) ?? 0) + 1);
  }
  return [...uses].sort(([, a], [, b]) => b - a).map(([times]) => times);
}
