import { randomUUID } from 'node:crypto';
import { splitDescription, type NewServiceRequest } from '@sitehand/core';
import { signAs } from '../operator/signing.ts';
import { demoFile, type DemoFileName } from './media.ts';
import type { CategoryKey, PersonKey } from './people.ts';
import { daysAgo, minutesAgo, today, type Demo, type Scene } from './scene.ts';

interface Story {
  at: Date;
  by: PersonKey;
  description: string;
}

interface ServiceStory extends Story, Pick<NewServiceRequest, 'type' | 'locationText'> {
  files?: DemoFileName[];
  reviewed?: boolean;
  rejected?: string;
  order?: { category: CategoryKey; note?: string; assignee: PersonKey; closingNote?: string };
}

interface LeaveStory extends Story {
  /** Its first and last day, counted from next Monday. */
  days: [number, number];
  signed?: boolean;
}

const serviceStories = (): ServiceStory[] => [
  {
    at: daysAgo(12, '09:15'),
    by: 'daniel',
    type: 'maintenance',
    locationText: 'Workshop, bench 2',
    description: 'Scorched socket by the pillar drill. I have isolated it and taped it over.',
    files: ['burnt-socket.jpg'],
    order: {
      category: 'electrical',
      assignee: 'tomas',
      closingNote: 'New socket fitted and tested.',
    },
  },
  {
    at: daysAgo(8, '08:40'),
    by: 'priya',
    type: 'support',
    locationText: 'Workshop',
    description: 'Extra heater for the workshop. It is 14 °C in here until mid-morning.',
    reviewed: true,
    rejected: 'Portable heaters are not allowed',
  },
  {
    at: daysAgo(2, '11:30'),
    by: 'daniel',
    type: 'support',
    locationText: 'Block A, level 2',
    description: 'Access tower for the corridor lights. A ladder will not reach above the stairs.',
    files: ['corridor-light.jpg'],
    reviewed: true,
  },
  {
    at: daysAgo(1, '13:05'),
    by: 'priya',
    type: 'support',
    locationText: 'Block B, level 5',
    description: 'Move six beds to Ward 5A. The ward reopens next week, and needs two porters.',
    reviewed: true,
  },
  {
    at: minutesAgo(48),
    by: 'priya',
    type: 'maintenance',
    locationText: 'Ward 3B, room 312',
    description:
      'Leaking pipe under sink. The trap drips steadily and water is pooling by the bed.',
    files: ['dripping-pipe.mp4'],
    reviewed: true,
    order: { category: 'plumbing', note: 'We’ll fix it today.', assignee: 'daniel' },
  },
  {
    at: minutesAgo(12),
    by: 'elena',
    type: 'maintenance',
    locationText: 'Ward 2A, sluice room',
    description:
      'Dripping joint in sluice room. A bucket is in place, but it fills up in about two hours.',
    files: ['loose-joint.jpg', 'leaking-trap.jpg', 'bucket.jpg'],
  },
];

const leaveStories = (): LeaveStory[] => [
  {
    at: daysAgo(7, '10:10'),
    by: 'daniel',
    days: [7, 9],
    description: 'Family visit during the school holiday. Elena has agreed to cover my rounds.',
    signed: true,
  },
  {
    at: daysAgo(6, '12:20'),
    by: 'priya',
    days: [14, 16],
    description: 'My sister’s wedding.',
    signed: true,
  },
  {
    at: daysAgo(1, '10:45'),
    by: 'sam',
    days: [17, 18],
    description: 'Moving house. Tomas can take my shifts.',
  },
];

/** Each step is so many minutes after the start, and is left out where it has nothing to play. */
function scenesFrom(start: Date, ...steps: [number, Scene['play'] | false | undefined][]): Scene[] {
  return steps.flatMap(([minutes, play]) =>
    play ? { at: new Date(start.getTime() + minutes * 60_000), play } : [],
  );
}

function serviceScenes({ as, ids }: Demo, story: ServiceStory): Scene[] {
  const { at, by, files = [], reviewed, rejected, order, ...fields } = story;
  const id = randomUUID();

  async function submit(): Promise<unknown> {
    const media = await Promise.all(
      files.map((name) => as[by].must('uploadMedia', {}, demoFile(name))),
    );
    const mediaIds = media.map((each) => each.id);
    return as[by].must('createRequest', { ...fields, id, facilityId: ids.facility, mediaIds });
  }

  const asked = scenesFrom(
    at,
    [0, submit],
    [8, reviewed && (() => as.maya.must('reviewRequest', { id }))],
    [22, !!rejected && (() => as.maya.must('rejectRequest', { id, reason: rejected }))],
  );
  if (!order) return asked;

  const { category, note, assignee, closingNote } = order;
  const { title } = splitDescription(fields.description);
  const routing = { categoryId: ids.categories[category], unitId: ids.units.technical };
  const made = { id: '' };

  async function convert(): Promise<void> {
    made.id = (await as.maya.must('convertRequest', { id, title, note, ...routing })).workOrderId!;
  }

  return asked.concat(
    scenesFrom(
      at,
      [22, convert],
      [26, () => as.maya.must('assignOrder', { ...made, assigneeId: ids.people[assignee] })],
      [70, !!closingNote && (() => as[assignee].must('startOrder', made))],
      [
        155,
        !!closingNote && (() => as[assignee].must('closeOrder', { ...made, note: closingNote })),
      ],
    ),
  );
}

function leaveScenes({ as }: Demo, { at, by, days, description, signed }: LeaveStory): Scene[] {
  const dateOf = (day: number): string =>
    today()
      .add({ days: 8 - today().dayOfWeek + day })
      .toString();
  const leave = { leaveStart: dateOf(days[0]), leaveEnd: dateOf(days[1]), description };
  let documentId = '';

  async function submit(): Promise<void> {
    documentId = (await as[by].must('createRequest', { type: 'leave', ...leave })).documentId!;
  }

  return scenesFrom(at, [0, submit], [95, signed && (() => signAs(as.maya, documentId))]);
}

export function requestScenes(demo: Demo): Scene[] {
  return [
    ...serviceStories().flatMap((story) => serviceScenes(demo, story)),
    ...leaveStories().flatMap((story) => leaveScenes(demo, story)),
  ];
}
