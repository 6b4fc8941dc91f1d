import { Temporal } from 'temporal-polyfill';
import { demoFacility } from './people.ts';
import { today } from './scene.ts';

interface RotaShift {
  start: string;
  end: string;
}

const day = { start: '08:00', end: '16:00' };
const evening = { start: '14:00', end: '22:00' };
const night = { start: '22:00', end: '06:00' };
const shifts: Record<string, RotaShift> = { D: day, E: evening, N: night };

/** Two weeks from a Monday, which repeat. */
const fortnights = {
  daniel: 'DDDDD--DDDDD--',
  maya: 'DDDDD--DDDDD--',
  elena: 'EE--DDDEE--EEE',
  priya: 'DDDEE--NNNN---',
  sam: 'NNNN----DDDD-E',
  tomas: '--EEEEE--EEDDD',
};
export type Technician = keyof typeof fortnights;
export const technicians = Object.keys(fortnights) as Technician[];

/** They have no record today, and a shift that suits the hour, so that a newcomer can clock in. */
export const newcomerLogins: Technician[] = ['daniel', 'maya'];

const aMonday = Temporal.PlainDate.from('2024-01-01');

export function shiftOf(person: Technician, date: Temporal.PlainDate): RotaShift | undefined {
  if (newcomerLogins.includes(person) && date.equals(today())) {
    const { hour } = Temporal.Now.plainTimeISO(demoFacility.timeZone);
    return hour < 12 ? day : hour < 19 ? evening : night;
  }
  return shifts[fortnights[person].charAt(date.since(aMonday).days % 14)];
}

/** The dates of this month (0), last month (-1) or next month (1). */
export function datesOfMonth(months: number): Temporal.PlainDate[] {
  const first = today().with({ day: 1 }).add({ months });
  return Array.from({ length: first.daysInMonth }, (_, days) => first.add({ days }));
}
