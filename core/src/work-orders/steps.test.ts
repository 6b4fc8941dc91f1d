import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orderNotices } from './notices.ts';
import { orderNumberIn } from './order-number.ts';
import { judgeOrderStep, openOrderActions } from './steps.ts';

const anyPerson = fc.constantFrom('ann', 'bo', 'cy').map((id) => ({ id, fullName: id }));
const anyStep = fc.oneof(
  anyPerson.map((assignee) => ({ action: 'assigned', payload: { assignee } })),
  fc
    .constantFrom('east', 'west')
    .map((id) => ({ action: 'directed', payload: { unit: { id, name: id } } })),
  { weight: 3, arbitrary: fc.constant({ action: 'started', payload: {} }) },
  fc.constant({ action: 'closed', payload: { note: 'Fixed' } }),
);
const anyTry = fc.record({ step: anyStep, person: anyPerson, manages: fc.boolean() });

/** An order's life under any tries by anyone: each try with its ruling, and the order around it. */
const anyLife = fc
  .tuple(fc.boolean(), fc.array(anyTry, { minLength: 10, maxLength: 30 }))
  .map(([assigneeMayClose, tries]) => {
    let order = {
      status: 'open',
      unitId: 'east',
      assigneeId: null,
      closingNote: null,
      category: { assigneeMayClose },
    };
    return tries.map(({ step, person, manages }) => {
      const [before, actor] = [order, { id: person.id, manages }];
      const ruling = judgeOrderStep(before, actor, step);
      order = { ...before, ...ruling.changes };
      return { step, actor, ruling, before, after: order };
    });
  });
const always = (check) =>
  fc.assert(
    fc.property(anyLife, (life) => life.forEach(check)),
    { seed: 1, numRuns: 300 },
  );

test('an order moves along exactly these paths, and never on from closed', () => {
  const moves = new Set();
  always(({ step, ruling, before, after }) => {
    if (ruling.ok) moves.add(`${before.status} ${step.action} ${after.status}`);
  });
  expect([...moves].sort()).toEqual([
    'assigned assigned assigned',
    'assigned closed closed',
    'assigned directed open',
    'assigned started in_progress',
    'in_progress assigned assigned',
    'in_progress closed closed',
    'in_progress directed open',
    'open assigned assigned',
    'open closed closed',
    'open directed open',
  ]);
});

test('an unclosed order has an assignee unless it is open, and only a closed one has a note', () => {
  always(({ after: { status, assigneeId, closingNote } }) => {
    expect(closingNote !== null).toBe(status === 'closed');
    if (status !== 'closed') expect(assigneeId === null).toBe(status === 'open');
  });
});

test('only the assignee starts, and all else that they may do is close where allowed', () => {
  always(({ step, actor, ruling, before }) => {
    if (!ruling.ok || (actor.manages && step.action !== 'started')) return;
    expect(before.assigneeId).toBe(actor.id);
    if (step.action === 'started') return;
    expect([step.action, before.status, before.category.assigneeMayClose]).toEqual([
      'closed',
      'in_progress',
      true,
    ]);
  });
});

test('a step is offered exactly when it would be accepted', () => {
  always(({ step, actor, ruling, before }) => {
    const accepted = ruling.ok || ruling.code === 'same_unit';
    expect(openOrderActions(before, actor).includes(step.action)).toBe(accepted);
  });
});

test('a step tells the assignee and the requester once each, and never alerts who took it', () => {
  const anyone = fc.option(anyPerson.map(({ id }) => id));
  const anyAudience = fc.record({
    assignee: anyone,
    formerAssignee: anyone,
    supervisor: anyone,
    requester: anyone,
  });
  const order = { id: 'order', number: 'WO-1001', title: 'Leaking tap', locationText: null };
  fc.assert(
    fc.property(anyStep, anyPerson, anyAudience, (step, actor, audience) => {
      const notices = orderNotices(order, { ...step, actor }, audience);
      const worker = step.action === 'directed' ? audience.formerAssignee : audience.assignee;
      for (const id of [worker, audience.requester].filter(Boolean)) {
        expect(notices.filter(({ userId }) => userId === id)).toHaveLength(1);
      }
      for (const { userId, read } of notices) expect(read).toBe(userId === actor.id);
    }),
    { seed: 1 },
  );
});

test('an order’s number is recognized however it is typed', () => {
  expect(['WO-1042', ' wo 1042 ', 'wo1042', '#1042', '1042'].map(orderNumberIn)).toEqual(
    Array(5).fill(1042),
  );
  expect(['room 12', 'WO-', '99999999999'].map(orderNumberIn)).toEqual(Array(3).fill(undefined));
});
