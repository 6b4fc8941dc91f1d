import type { ShiftPlan, TypedDay, WallClock } from '@sitehand/core';
import { startTransition, useDeferredValue, useMemo, useState } from 'react';
import { useFacilityTime, useRead, useWrite, type Read } from '../../../hooks';
import { plannedText } from '../day-text';
import { wholeMonth, type PlanChoice } from '../usePlanChoice';
import { wallClockFrom } from '../wall-clock';
import {
  linesOf,
  savesOf,
  usualTimesOf,
  withCell,
  withEdits,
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
  save: () => void;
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
  const [starting, saving] = [useWrite('createShiftPlan'), useWrite('saveShiftDays')];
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

  async function save(id: string): Promise<void> {
    for (const { lines: sent, days } of savesOf(lines)) {
      const { data } = await saving.send({ id, days });
      if (!data) return;
      read.show(data);
      startTransition(() => change(sent.map((line) => ({ ...line, edits: undefined }))));
    }
    startTransition(() => setOutcome('saved'));
  }

  return {
    ...{ plan, lines, wall, outcome },
    read: planOf(month) ? read : plans,
    recentTimes: [...new Set([...usedTimes, ...usualTimes])].slice(0, maxRecentTimes),
    unsaved: lines.reduce((count, line) => count + (line.edits?.size ?? 0), 0),
    busy: starting.busy || saving.busy,
    refusal: (saving.error ?? starting.error)?.message,
    start: () => void starting.send(address),
    save: () => void (plan && save(plan.id)),
    setDay(line, date, typed) {
      change([withCell(line, date, typed)]);
      if (typed?.kind === 'shift') setUsedTimes([...new Set([plannedText(typed), ...usedTimes])]);
    },
    copyWeek(whose, week) {
      const changed = withWeekCopied(whose, week, wall);
      if (changed.length) change(changed);
      else setOutcome('nothingCopied');
    },
    discard() {
      clearMessages();
      setEdits(noEdits);
    },
  };
}
