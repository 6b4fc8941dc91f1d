import { datesIn, rangeOfMonth } from '@sitehand/core';
import { savesOf } from '../../app/src/screens/shifts/plan/roster';
import { wallClockFrom } from '../../app/src/screens/shifts/wall-clock';
import { facilityTime } from '../../app/src/utils/facility-time';

test("the phone's wall clock treats a skipped and a repeated hour as the server does", () => {
  const berlin = [
    { from: '2026-01-01T00:00:00Z', minutes: 60 },
    { from: '2026-03-29T01:00:00Z', minutes: 120 },
    { from: '2026-10-25T01:00:00Z', minutes: 60 },
  ];
  const { instantOf } = wallClockFrom(facilityTime(berlin, Date.now));

  expect(instantOf('2026-03-29', '02:30')).toBe(Date.parse('2026-03-29T03:30+02:00'));
  expect(instantOf('2026-03-29', '06:00')).toBe(Date.parse('2026-03-29T06:00+02:00'));
  expect(instantOf('2026-10-25', '02:30')).toBe(Date.parse('2026-10-25T02:30+02:00'));
  expect(instantOf('2026-10-25', '06:00')).toBe(Date.parse('2026-10-25T06:00+01:00'));
});

test("a whole month of 300 people goes in saves that the server takes, splitting nobody's days", () => {
  const edits = new Map(datesIn(rangeOfMonth('2027-01')).map((date) => [date, null]));
  const lines = Array.from({ length: 300 }, (_, id) => ({ id: String(id), edits }));

  expect(savesOf(lines).map(({ days }) => days.length)).toEqual([161 * 31, 139 * 31]);
});
