import { arrivalLine } from '../../app/src/screens/attendance/shift-text';
import { todayText } from '../../app/src/screens/home/today-text';
import { facilityTime } from '../../app/src/utils/facility-time';

const at = (dayAndTime: string) => new Date(`2027-01-${dayAndTime}Z`).toISOString();
const shiftOf = (from: string, to: string) => ({
  kind: 'shift',
  start: from.slice(3),
  end: to.slice(3),
  startsAt: at(from),
  endsAt: at(to),
});
const day = shiftOf('12T08:00', '12T16:00');
const night = shiftOf('12T22:00', '13T06:00');

test.each([
  [
    '12T07:55:30',
    ['out', '11T16:04'],
    day,
    'Not clocked in yet | Shift 08:00–16:00 | Starts in 5 min',
  ],
  ['12T08:20', null, day, 'Not clocked in yet | Shift 08:00–16:00 | Shift has started'],
  ['12T10:24', ['in', '12T07:56'], day, 'On site for 2 h 28 min | Shift 08:00–16:00 | In 07:56'],
  ['12T15:00', ['out', '12T14:30'], day, 'Clocked out | Shift 08:00–16:00 | Out 14:30'],
  ['12T21:30', ['out', '12T06:03'], night, 'Clocked out | Shift 22:00–06:00 | Starts in 30 min'],
  ['13T01:55', ['in', '12T21:55'], night, 'On site for 4 h | In since yesterday 21:55'],
  ['12T09:00', null, { kind: 'leave' }, 'Not clocked in yet | On leave'],
])('at %s after %j, Home says how the day stands', (time, record, shift, expected) => {
  const now = Date.parse(at(time));
  const lastRecord = record && { type: record[0], at: at(record[1]) };
  const { title, hint, badge } = todayText(
    { lastRecord, shift },
    facilityTime([], () => now),
    now,
  );
  expect([title, hint, badge?.label].filter(Boolean).join(' | ')).toBe(expected);
});

test.each([
  ['12T07:56:40', 'Verified on site, 4 min before your shift.'],
  ['12T08:24', 'Verified on site, 24 min into your shift.'],
  ['12T08:00:59', undefined],
  ['12T19:00', undefined],
])('an arrival at %s reads %s', (time, expected) => {
  expect(arrivalLine(at(time), day)).toBe(expected);
});
