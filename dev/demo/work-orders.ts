import { randomUUID } from 'node:crypto';
import {
  demoCategories,
  demoUnits,
  type CategoryKey,
  type PersonKey,
  type UnitKey,
} from './people.ts';
import { daysAgo, minutesAgo, type Demo, type Scene } from './scene.ts';

interface Story {
  order: [category: CategoryKey, title: string, locationText: string];
  description: string;
  directedTo?: UnitKey;
  assignee?: PersonKey;
  started?: boolean;
  note?: string;
}

const weeklyRounds: Story[] = [
  {
    order: ['plumbing', 'Flush little-used outlets', 'Block B'],
    description: 'Run each listed tap and shower for three minutes.',
    assignee: 'elena',
    note: 'All 34 outlets flushed and logged.',
  },
  {
    order: ['electrical', 'Test emergency lighting', 'Block A stairwells'],
    description: 'Key-test each fitting and replace any that fail.',
    assignee: 'daniel',
    note: 'Every fitting lit on battery.',
  },
  {
    order: ['hvac', 'Log theatre air pressures', 'Theatres 1 to 4'],
    description: 'Read the gauges before the first list.',
    assignee: 'tomas',
    note: 'Readings are within range.',
  },
  {
    order: ['lifts', 'Test lift alarm phones', 'Lifts 1 to 4'],
    description: 'Call the switchboard from each car.',
    assignee: 'sam',
    note: 'All four calls were answered.',
  },
  {
    order: ['fire', 'Run the sprinkler pump', 'Pump house'],
    description: 'Run it for ten minutes and note the pressure.',
    assignee: 'sam',
    note: 'Started first time and held pressure.',
  },
  {
    order: ['plumbing', 'Top up water softener salt', 'Boiler room'],
    description: 'Fill the brine tank and test the hardness.',
    assignee: 'priya',
    note: 'Tank filled, water tests soft.',
  },
  {
    order: ['hvac', 'Clean the kitchen extract filters', 'Main kitchen'],
    description: 'Swap in the spare set between meals.',
    assignee: 'tomas',
    note: 'Filters swapped and washed.',
  },
];

const stories = (): (Story & { at: Date })[] => [
  ...[38, 31, 24, 17].flatMap((days) =>
    weeklyRounds.map((round, day) => ({ ...round, at: daysAgo(days - day, '08:20') })),
  ),
  {
    at: daysAgo(4, '09:10'),
    order: ['electrical', 'Monthly generator load test', 'Energy centre'],
    description: 'Run both sets on load for an hour. Warn theatres and intensive care first.',
    assignee: 'daniel',
  },
  {
    at: daysAgo(4, '13:35'),
    order: ['fire', 'Fire door will not latch', 'Block C, east stairs'],
    description: 'The door on level 2 stops just short of the frame.',
    directedTo: 'safety',
  },
  {
    at: daysAgo(3, '08:45'),
    order: ['plumbing', 'Low water pressure in dialysis', 'Block C, level 1'],
    description: 'Stations 5 to 8 alarm when all the machines are running.',
    assignee: 'elena',
    note: 'Valve replaced and pressure tested.',
  },
  {
    at: daysAgo(3, '11:20'),
    order: ['moves', 'Move archive shelving', 'Basement, records store'],
    description: 'Eight bays go to the new store. The files are already boxed.',
    assignee: 'sam',
  },
  {
    at: daysAgo(2, '10:05'),
    order: ['lifts', 'Bed lift stops below the floor', 'Block B, lift 4'],
    description: 'It stops about 2 cm low on level 3, and beds catch on the sill.',
    assignee: 'sam',
    started: true,
  },
  {
    at: daysAgo(2, '14:15'),
    order: ['plumbing', 'Shower drains slowly', 'Maternity, room 7'],
    description: 'Water stands in the tray for ten minutes.',
    assignee: 'elena',
  },
  {
    at: daysAgo(1, '08:30'),
    order: ['hvac', 'Change isolation room filters', 'Intensive care, room 4'],
    description: 'Fit two HEPA filters while the room is empty, then check its pressure.',
    assignee: 'daniel',
  },
  {
    at: daysAgo(1, '09:50'),
    order: ['electrical', 'Nurse call button stuck', 'Ward 2A, bed 11'],
    description: 'The call cannot be cancelled from the bedside.',
    assignee: 'priya',
    started: true,
  },
  {
    at: daysAgo(1, '12:25'),
    order: ['hvac', 'Pharmacy store too warm', 'Block A, ground floor'],
    description: 'The logger shows 26 °C in the afternoons. It should stay under 25 °C.',
  },
  {
    at: daysAgo(1, '14:40'),
    order: ['electrical', 'Replace corridor light fittings', 'Block A, level 2'],
    description: 'Six fittings flicker between the lifts and the day room.',
    assignee: 'daniel',
  },
  {
    at: daysAgo(1, '15:30'),
    order: ['moves', 'Mount two monitors', 'Radiology, reading room'],
    description: 'The brackets are with the receptionist.',
  },
  {
    at: minutesAgo(170),
    order: ['hvac', 'Theatre 2 air handler alarm', 'Roof plant room'],
    description: 'The supply fan has tripped twice. Check the belt and the drive.',
    assignee: 'tomas',
    started: true,
  },
  {
    at: minutesAgo(110),
    order: ['lifts', 'Lift 3 doors closing slowly', 'Main lobby'],
    description: 'The doors take about ten seconds to close, and sometimes open again.',
  },
];

export function workOrderScenes({ as, ids }: Demo): Scene[] {
  const supervisor = as[demoUnits.technical.supervisor];

  // Otherwise weeks of alerts about these orders would all be unread.
  const catchingUp = Object.values(as).map((person) => ({
    at: daysAgo(1, '10:00'),
    play: () => person.must('markNotificationsRead', { upToSeq: 1_000_000 }),
  }));

  const work = stories().flatMap(
    ({ at, order, description, directedTo, assignee, started, note }) => {
      const id = randomUUID();
      const [category, title, locationText] = order;
      const scenes: Scene[] = [];
      const after = (minutes: number, play: Scene['play']): unknown =>
        scenes.push({ at: new Date(at.getTime() + minutes * 60_000), play });

      after(0, () =>
        supervisor.must('createOrder', {
          ...{ id, title, description, locationText },
          categoryId: ids.categories[category],
          facilityId: ids.facility,
          unitId: ids.units.technical,
        }),
      );
      if (directedTo)
        after(9, () => supervisor.must('directOrder', { id, unitId: ids.units[directedTo] }));
      if (!assignee) return scenes;

      const closer = demoCategories[category].assigneeMayClose ? as[assignee] : supervisor;
      after(4, () => supervisor.must('assignOrder', { id, assigneeId: ids.people[assignee] }));
      if (started || note) after(37, () => as[assignee].must('startOrder', { id }));
      if (note) after(142, () => closer.must('closeOrder', { id, note }));
      return scenes;
    },
  );
  return [...work, ...catchingUp];
}
