import { addDays, mayTypeDay, reviewPerson, type PlanEntry } from '@sitehand/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { wallClockOf } from '../directory/wall-clock.ts';

// Core's matching rule, on real zones over a change of the clocks.

const settings = { seed: 7, numRuns: 600 };
const [minute, userId] = [60_000, 'someone'];

const time = fc.constantFrom(
  '00:00',
  '02:30',
  '03:00',
  '06:00',
  '08:00',
  '14:00',
  '16:00',
  '22:00',
  '23:45',
);
const typedDay = fc.oneof(
  { weight: 3, arbitrary: fc.record({ kind: fc.constant('shift'), start: time, end: time }) },
  fc.constantFrom(null, { kind: 'off', start: null, end: null }),
);
const gapMinutes = fc.oneof(
  fc.constantFrom(1, 10, 11, 30, 90, 91, 480, 960),
  fc.integer({ min: 1, max: 1800 }),
);

function type(history, date, typed, approvedLeave = false) {
  const entryOn = (day) => history.entries.find((entry) => entry.date === day);
  if (!mayTypeDay({ date, typed }, entryOn, history.wall).ok) return history;
  const others = history.entries.filter((entry) => entry.date !== date);
  return { ...history, entries: [...others, { userId, date, typed, approvedLeave }] };
}

const weeks = fc
  .record({
    place: fc.constantFrom(
      ['Europe/Istanbul', '2026-06-28'],
      ['Europe/Berlin', '2026-03-27'],
      ['Europe/Berlin', '2026-10-23'],
      ['America/Santiago', '2026-09-04'],
      ['Australia/Lord_Howe', '2026-04-03'],
    ),
    days: fc.array(typedDay, { minLength: 6, maxLength: 6 }),
    leaveDay: fc.nat(12),
    gaps: fc.array(gapMinutes, { minLength: 4, maxLength: 20, size: 'max' }),
    minutesSince: fc.nat(3000),
  })
  .map(({ place: [zone, first], days, leaveDay, gaps, minutesSince }) => {
    const wall = wallClockOf(zone);
    let at = wall.instantOf(first, '00:00');
    const records = gaps.map((gap, index) => ({
      type: index % 2 ? 'out' : 'in',
      at: (at += gap * minute),
    }));
    const empty = {
      userId,
      first,
      wall,
      records,
      entries: [] as PlanEntry[],
      now: at + minutesSince * minute,
    };
    return days.reduce(
      (history, typed, index) => type(history, addDays(first, index), typed, index === leaveDay),
      empty,
    );
  });

const review = (history) => reviewPerson(history, history.now);

function transfer(history, { date, firstIn, lastOut }) {
  const entry = history.entries.find((each) => each.date === date);
  const span = { from: Date.parse(firstIn), to: Date.parse(lastOut), by: 'Robin Hale' };
  const others = history.entries.filter((each) => each !== entry);
  return {
    ...history,
    entries: [...others, { userId, date, typed: null, ...entry, transfer: span }],
  };
}

/** Each day's clocked times, extra work and transferred times. */
function spansOf(days) {
  return days.flatMap((day) => [
    ...[day, ...day.extraWork]
      .filter((run) => run.firstIn)
      .map((run) => ({ date: day.date, from: run.firstIn, to: run.lastOut })),
    ...(day.source === 'attendance'
      ? [{ date: day.date, from: day.startsAt, to: day.endsAt }]
      : []),
  ]);
}

function countedTwice(days) {
  const spans = spansOf(days);
  return spans.filter((a) =>
    spans.some((b) => a.date !== b.date && a.from < (b.to ?? b.from) && b.from < (a.to ?? a.from)),
  );
}

test('a transfer clears its own badges and moves no other row', () => {
  let transfers = 0;
  fc.assert(
    fc.property(weeks, (history) => {
      for (const day of review(history).filter(({ transferable }) => transferable)) {
        const others = (days) => days.filter(({ date }) => date !== day.date);
        const before = review(history);
        history = transfer(history, day);
        const after = review(history);
        transfers++;

        expect(others(after)).toEqual(others(before));
        expect(after.find(({ date }) => date === day.date)).toMatchObject({
          ...{ firstIn: day.firstIn, lastOut: day.lastOut, start: day.inTime, end: day.outTime },
          ...{ late: false, earlyLeave: false, absent: false, transferable: false },
        });
      }
    }),
    settings,
  );
  expect(transfers).toBeGreaterThan(settings.numRuns);
});

test('no time counts for two days, however days are transferred and retyped', () => {
  const steps = fc.array(fc.tuple(fc.nat(5), fc.option(typedDay, { nil: 'transfer', freq: 2 })), {
    minLength: 6,
  });
  fc.assert(
    fc.property(weeks, steps, (history, changes) => {
      for (const [index, change] of changes) {
        const days = review(history);
        expect(countedTwice(days)).toEqual([]);
        const date = addDays(history.first, index);
        const day = days.find((each) => each.date === date);
        if (change !== 'transfer') history = type(history, date, change);
        else if (day?.transferable) history = transfer(history, day);
      }
    }),
    settings,
  );
});

test('no clock-in is lost: each lies in the times of some day or its extra work', () => {
  fc.assert(
    fc.property(weeks, (history) => {
      const spans = spansOf(review(history)).sort(
        (a, b) => Date.parse(a.from) - Date.parse(b.from),
      );
      for (const { at } of history.records.filter((record) => record.type === 'in')) {
        const { to } = spans.findLast(({ from }) => Date.parse(from) <= at);
        expect(to === null || at <= Date.parse(to)).toBe(true);
      }
    }),
    settings,
  );
});
