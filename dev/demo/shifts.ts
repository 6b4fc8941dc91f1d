import type { DayEdit } from '@sitehand/core';
import type { Temporal } from 'temporal-polyfill';
import { datesOfMonth, shiftOf, technicians } from './rota.ts';
import { daysAgo, type Demo, type Scene } from './scene.ts';

function planning({ as, ids }: Demo, dates: Temporal.PlainDate[], at: Date): Scene {
  const month = dates[0]!.toPlainYearMonth().toString();
  const days = technicians.flatMap((person) =>
    dates.map((date): DayEdit => {
      const shift = shiftOf(person, date);
      const cell = { userId: ids.people[person], date: date.toString() };
      return shift ? { ...cell, kind: 'shift', ...shift } : { ...cell, kind: 'off' };
    }),
  );
  return {
    at,
    async play() {
      const { id } = await as.maya.must('createShiftPlan', { unitId: ids.units.technical, month });
      await as.maya.must('saveShiftDays', { id, days });
    },
  };
}

/** Last month and this one are planned. Next month has one week, to copy from. */
export function shiftScenes(demo: Demo): Scene[] {
  return [
    planning(demo, datesOfMonth(-1), daysAgo(70, '10:00')),
    planning(demo, datesOfMonth(0), daysAgo(40, '10:00')),
    planning(demo, datesOfMonth(1).slice(0, 7), daysAgo(1, '10:00')),
  ];
}
