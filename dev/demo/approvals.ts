import { randomUUID } from 'node:crypto';
import { signAs } from '../operator/signing.ts';
import { pdfOf, type Paper } from './paper-pdf.ts';
import { filterOrder, fireDoorReport, generatorPermit, liftContract, roofQuote } from './papers.ts';
import type { PersonKey } from './people.ts';
import { daysAgo, minutesAgo, type Demo, type Scene } from './scene.ts';

/** With a reason it is a rejection, and without one a signature. */
type Decision = [at: Date, by: PersonKey, reason?: string];

function story({ as, ids }: Demo, paper: Paper, sentAt: Date, ...decisions: Decision[]): Scene[] {
  const id = randomUUID();
  const input = {
    id,
    title: paper.title,
    approverIds: paper.to.map((person) => ids.people[person]),
    expiresAt: paper === filterOrder ? daysAgo(-14, '17:00').toISOString() : undefined,
  };
  const send = async (): Promise<unknown> =>
    as[paper.from].must('submitDocument', input, new Blob([await pdfOf(paper)]));
  return [
    { at: sentAt, play: send },
    ...decisions.map(([at, by, reason]) => ({
      at,
      play: () => (reason ? as[by].must('rejectDocument', { id, reason }) : signAs(as[by], id)),
    })),
  ];
}

export function approvalScenes(demo: Demo): Scene[] {
  return [
    ...story(demo, generatorPermit, daysAgo(9, '10:20'), [daysAgo(9, '11:05'), 'maya']),
    ...story(demo, roofQuote, daysAgo(6, '14:10'), [
      daysAgo(5, '09:30'),
      'maya',
      'Scaffolding is not in the price. Please ask for a quote that includes it.',
    ]),
    ...story(
      demo,
      fireDoorReport,
      daysAgo(4, '15:40'),
      [daysAgo(4, '15:44'), 'grace'],
      [daysAgo(3, '08:35'), 'robert'],
    ),
    ...story(demo, filterOrder, daysAgo(1, '13:25')),
    ...story(demo, liftContract, minutesAgo(124), [minutesAgo(89), 'robert']),
  ];
}
