import type { Temporal } from 'temporal-polyfill';
import { pointFrom } from '../geography.ts';
import { demoFacility, type PersonKey } from './people.ts';
import { datesOfMonth, newcomerLogins, shiftOf, technicians, type Technician } from './rota.ts';
import { daysAgo, localTime, type Demo, type Scene } from './scene.ts';

/** Last month's mismatches: a person's nth shift, with each tap in minutes from its start. */
const mishaps: Record<string, number[]> = {
  'daniel 3': [24, 485],
  'daniel 12': [-5, 482, 790, 875],
  'elena 6': [-4, 435],
  'priya 9': [-6, 572],
  'sam 8': [],
  'tomas 14': [12, 483],
};

/** In and out by turns. */
function clockings({ as }: Demo, person: PersonKey, times: Date[]): Scene[] {
  return times.map((at, turn) => {
    const scatter = Math.floor(at.getTime() / 60_000) % 47;
    return {
      at,
      play: () =>
        as[person].must('recordAttendance', {
          type: turn % 2 ? 'out' : 'in',
          ...pointFrom(demoFacility, 25 + scatter, scatter * 31),
          accuracyM: 10 + (scatter % 25),
          ssid: demoFacility.allowedSsids[0] ?? null,
          deviceId: `demo-${person}`,
        }),
    };
  });
}

function tapsOf(person: Technician, dates: Temporal.PlainDate[]): Date[] {
  const starts = dates.flatMap((date) => {
    const shift = shiftOf(person, date);
    return shift ? localTime(date, shift.start).getTime() : [];
  });
  return starts.flatMap((start, index) => {
    const habit = index * 5 + person.length;
    const minutes = mishaps[`${person} ${index + 1}`] ?? [-2 - (habit % 8), 480 + (habit % 7)];
    return minutes.map((after) => new Date(start + after * 60_000));
  });
}

export function attendanceScenes(demo: Demo): Scene[] {
  const dates = [-1, 0].flatMap(datesOfMonth);
  const midnight = daysAgo(0, '00:00');
  const storeHours = [4, 3, 2, 1].flatMap((days) => [
    daysAgo(days, `07:5${days}`),
    daysAgo(days, `16:0${days}`),
  ]);
  return [
    ...technicians.flatMap((person) => {
      const taps = tapsOf(person, dates).filter(
        (at) => at < midnight || !newcomerLogins.includes(person),
      );
      return clockings(demo, person, taps);
    }),
    ...clockings(demo, 'jonas', storeHours),
  ];
}
