import type { ShiftPlan, TypedDay, WallClock } from '@sitehand/core';
import { startTransition, useDeferredValue, useMemo, useState } from 'react';
import { useFacilityTime, useRead, useWrite, type Read } from '../../../hooks';
import { wait } from '../../../utils/wait';
import { plannedText } from '../day-text';
import { wholeMonth, type PlanChoice } from '../usePlanChoice';
import { wallClockFrom } from '../wall-clock';
import {
  linesOf,
  rangeOf,
  savesOf,
  usualTimesOf,
  withAnswer,
  withCell,
  withEdits,
  withoutSent,
  withWeekCopied,
  type Edits,
  type Line,
} from './roster';

export interface Roster {
  /** The plan's read, or the list of plans while the month has none. */
  read: Read<unknown>;
  plan: ShiftPlan | undefined;
  lines: Line[];
  wall: WallClock;
  /** The last one used comes first. */
  recentTimes: string[];
  unsaved: number;
  outcome: 'saved' | 'nothingCopied' | undefined;
  busy: boolean;
  refusal: string | undefined;
  start: () => void;
  setDay: (line: Line, date: string, typed: TypedDay | null) => void;
  copyWeek: (lines: Line[], week: string[]) => void;
  /** Also brings the week on screen up to date. */
  save: (week: string[]) => void;
  discard: () => void;
}

const noEdits: Edits = new Map();
const maxRecentTimes = 5;

/** A month's plan with the manager's unsaved cells laid over it. */
export function useRoster({ unit, month, plans, planOf }: PlanChoice): Roster {
  const address = { unitId: unit.id, month };
  const read = useRead('getShiftPlan', planOf(month) ? address : null, wholeMonth);
  // A newer copy redraws every row, which can wait. Another plan shows at once.
  const drawn = useDeferredValue(read.data);
  const plan = drawn?.id === read.data?.id ? drawn : read.data;
  const starting = useWrite('createShiftPlan');
  // The answer brings the plan up to date, and a review is read again on the way back to it.
  const saving = useWrite('saveShiftDays', { except: ['getShiftPlan', 'reviewShiftPlan'] });
  const clock = useFacilityTime();
  const wall = useMemo(() => wallClockFrom(clock), [clock]);
  const [edits, setEdits] = useState(noEdits);
  const [usedTimes, setUsedTimes] = useState<string[]>([]);
  const [outcome, setOutcome] = useState<Roster['outcome']>();

  const savedLines = useMemo(() => (plan ? linesOf(plan) : []), [plan]);
  const usualTimes = useMemo(() => (plan ? usualTimesOf(plan) : []), [plan]);
  const lines = useMemo(
    () => savedLines.map((line) => withEdits(line, edits)),
    [edits, savedLines],
  );

  function clearMessages(): void {
    setOutcome(undefined);
    starting.clearError();
    saving.clearError();
  }

  function change(changed: Line[]): void {
    clearMessages();
    setEdits((all) => new Map([...all, ...changed.map((line) => [line.id, line.edits] as const)]));
  }

  async function copyWeek(whose: Line[], week: string[]): Promise<void> {
    await wait(0);
    const changed = withWeekCopied(whose, week, wall);
    if (changed.length) change(changed);
    else setOutcome('nothingCopied');
  }

  async function save(held: ShiftPlan, week: string[]): Promise<void> {
    setOutcome(undefined);
    for (const { lines: sent, days } of savesOf(lines)) {
      const answerDates = rangeOf(days.map(({ date }) => date).concat(week));
      const { data } = await saving.send({ id: held.id, days, answerDates });
      if (!data) return;
      await wait(0);
      held = withAnswer(held, data, answerDates);
      read.show(held);
      startTransition(() => setEdits((all) => withoutSent(all, sent)));
    }
    startTransition(() => setOutcome('saved'));
  }

  const unsaved = lines.reduce((count, line) => count + (line.edits?.size ?? 0), 0);
  return {
    ...{ plan, lines, wall, unsaved },
    outcome: outcome === 'saved' && unsaved > 0 ? undefined : outcome,
    read: planOf(month) ? read : plans,
    recentTimes: [...new Set([...usedTimes, ...usualTimes])].slice(0, maxRecentTimes),
    busy: starting.busy || saving.busy,
    refusal: (saving.error ?? starting.error)?.message,
    start: () => void starting.send(address),
    save: (week) => void (plan && save(plan, week)),
    setDay(line, date, typed) {
      change([withCell(line, date, typed)]);
      if (typed?.kind === 'shift') setUsedTimes([...new Set([plannedText(typed), ...usedTimes])]);
    },
    copyWeek: (whose, week) => void copyWeek(whose, week),
    discard() {
      clearMessages();
      setEdits(noEdits);
    },
  };
}
