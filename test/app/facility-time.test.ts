import { facilityTime, formatDuration } from '../../app/src/utils/facility-time';

const berlin = [
  { from: '2026-03-29T01:00:00.000Z', minutes: 120 },
  { from: '2026-10-25T01:00:00.000Z', minutes: 60 },
];
const clock = facilityTime(berlin, () => Date.parse('2026-10-25T22:30:00Z'));

test('times follow the facility over a change of its clocks', () => {
  expect(['2026-10-25T00:59:00Z', '2026-10-25T01:00:00Z'].map(clock.time)).toEqual([
    '02:59',
    '02:00',
  ]);
});

test.each([
  ['2026-10-24T22:00:00Z', 'Today'],
  ['2026-10-24T21:59:00Z', 'Yesterday'],
  ['2026-10-23T21:59:00Z', '23 Oct'],
  ['2025-06-01T12:00:00Z', '1 Jun 2025'],
])('on a 25-hour day, %s reads %s', (at, day) => {
  expect(clock.day(at)).toBe(day);
});

test('a duration drops the part that is zero', () => {
  expect([-1, 5.9, 480, 148].map((minutes) => formatDuration(minutes * 60_000))).toEqual([
    '0 min',
    '5 min',
    '8 h',
    '2 h 28 min',
  ]);
});
