import type { AttendanceType } from '@sitehand/core';
import { pointFrom } from '../geography.ts';
import { demoFacility, type PersonKey } from './people.ts';
import { daysAgo, type Demo, type Scene } from './scene.ts';

export function clocking({ as }: Demo, person: PersonKey, type: AttendanceType, at: Date): Scene {
  const scatter = Math.floor(at.getTime() / 60_000) % 47;
  return {
    at,
    play: () =>
      as[person].must('recordAttendance', {
        type,
        ...pointFrom(demoFacility, 25 + scatter, scatter * 31),
        accuracyM: 10 + (scatter % 25),
        ssid: demoFacility.allowedSsids[0] ?? null,
        deviceId: `demo-${person}`,
      }),
  };
}

export function attendanceScenes(demo: Demo): Scene[] {
  return (['daniel', 'maya', 'jonas'] as const).flatMap((person) =>
    [1, 2, 3, 4, 7, 8, 9].flatMap((days) => [
      clocking(demo, person, 'in', daysAgo(days, `07:5${days}`)),
      clocking(demo, person, 'out', daysAgo(days, `16:0${days}`)),
    ]),
  );
}
