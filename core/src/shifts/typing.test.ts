import { expect, test } from 'vitest';
import { weeksOfMonth } from './calendar.ts';
import { copiedInto, typedTimeSchema } from './typing.ts';

test.each([
  ['08:00', ['8', '08', '800', '0800', '8:00', ' 8 ']],
  ['08:30', ['830', '8.30', '8,30', '08:30', '8 30']],
  ['01:30', ['130']],
  ['22:15', ['2215']],
  ['00:00', ['0', '24', '24:00']],
  [undefined, ['', '25', '870', '8.5', '8:', '24:30', '08:300', '-8', '8pm']],
])('a typed time reads as %s from %j', (time, texts) => {
  expect(texts.map((text) => typedTimeSchema.safeParse(text).data)).toEqual(texts.map(() => time));
});

test("a month's weeks run from Monday to Sunday", () => {
  const ends = (month) => weeksOfMonth(month).map((week) => `${week[0]} ${week[6]}`);
  expect(ends('2027-02')).toHaveLength(4);
  expect(ends('2026-11')).toHaveLength(6);
  expect(ends('2027-01')[0]).toBe('2026-12-28 2027-01-03');
  expect(ends('2028-02').at(-1)).toBe('2028-02-28 2028-03-05');
});

test('a copied week takes typed shifts and days off, and overwrites no leave or transfer', () => {
  const shift = { kind: 'shift', start: '08:00', end: '16:00' };
  const off = { kind: 'off', start: null, end: null };
  const leave = { ...off, kind: 'leave' };
  const transferred = { ...shift, start: '08:24', source: 'attendance', typed: shift };
  const approved = { ...leave, approvedLeave: true, typed: shift };
  const days = [shift, off, undefined, leave, transferred, approved];

  expect(days.map((source) => copiedInto(undefined, source))).toEqual([
    shift,
    off,
    undefined,
    undefined,
    shift,
    shift,
  ]);
  expect(days.map((target) => !!copiedInto(target, shift))).toEqual([
    true,
    true,
    true,
    false,
    false,
    false,
  ]);
});
