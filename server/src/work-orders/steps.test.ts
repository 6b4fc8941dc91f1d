import { randomUUID } from 'node:crypto';
import { contract } from '@sitehand/core';
import { expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { addCrew } from '../../../test/support/work-orders.ts';
import { categories } from '../directory/tables.ts';
import { insertOrder } from './create.ts';
import { takeStep } from './steps.ts';

const world = await worldForFile();
const alertsOf = (person) =>
  world.sql('select kind, title, body, read from notifications where user_id = $1 order by seq', [
    person.id,
  ]);
const lastAlertOf = async (person) => (await alertsOf(person)).at(-1);
const listOf = async (person) => (await person.must('listOrders', {})).items.map(({ id }) => id);
const outcome = ({ status, body }) => `${status} ${body.error?.code ?? body.status}`;

test('check 5: assigning sets the status, alerts the assignee and adds to the history', async () => {
  const { supervisor, worker, addOrder } = await addCrew(world);
  const { id, number } = await addOrder('open', { locationText: ' Room 12 ' });

  const order = await supervisor.must('assignOrder', { id, assigneeId: worker.id });

  expect(contract.assignOrder.output.parse(order)).toEqual(order);
  expect(order).toMatchObject({ status: 'assigned', assignee: { fullName: 'Alex Morgan' } });
  expect(order.events).toMatchObject([
    { action: 'created' },
    { action: 'assigned', actorId: supervisor.id, payload: { assignee: { id: worker.id } } },
  ]);
  expect(await alertsOf(worker)).toEqual([
    {
      kind: 'task',
      title: 'New task for you',
      body: `Robin Hale assigned ${number}: Leaking tap, Room 12`,
      read: false,
    },
  ]);
  expect(await listOf(worker)).toEqual([id]);
  expect(await worker.must('getHome', {})).toMatchObject({ openOrders: 1, upNext: { id, number } });
});

test('check 6: directing clears the assignee and moves the order to the new unit’s list', async () => {
  const [from, to] = [await addCrew(world), await addCrew(world)];
  const { id } = await from.addOrder('in_progress');

  const order = await from.supervisor.must('directOrder', { id, unitId: to.unit.id });

  expect(order).toMatchObject({ status: 'open', assignee: null, unitId: to.unit.id });
  expect(await listOf(to.supervisor)).toEqual([id]);
  expect((await lastAlertOf(to.supervisor)).title).toBe('Work order for your unit');
  expect((await lastAlertOf(from.worker)).title).toBe('Task moved to another unit');
  for (const person of [from.supervisor, from.worker]) {
    expect(await listOf(person)).toEqual([]);
    expect(await person.must('getOrder', { id })).toEqual(order);
    expect((await person.call('closeOrder', { id, note: 'Not mine' })).status).toBe(403);
  }
});

test('O2: a closed order refuses Assign, Direct and Close, and nobody is notified', async () => {
  const { supervisor, colleague, addOrder } = await addCrew(world);
  const order = await addOrder('closed');
  const { id } = order;
  const alerts = await world.sql('select count(*) from notifications');

  const answers = await Promise.all([
    supervisor.call('assignOrder', { id, assigneeId: colleague.id }),
    supervisor.call('directOrder', { id, unitId: world.unit.id }),
    supervisor.call('closeOrder', { id, note: 'Another note' }),
  ]);

  expect(answers.map(outcome)).toEqual(Array(3).fill('409 order_closed'));
  expect(await supervisor.must('getOrder', { id })).toEqual(order);
  expect(await world.sql('select count(*) from notifications')).toEqual(alerts);
});

test('the database itself keeps closed orders and all events as they are', async () => {
  const { id } = await (await addCrew(world)).addOrder('closed');
  for (const statement of [
    `update work_orders set title = 'Other' where id = $1`,
    'delete from work_orders where id = $1',
    `update work_order_events set payload = '{}' where work_order_id = $1`,
    'delete from work_order_events where work_order_id = $1',
    `insert into work_order_events (work_order_id, version, actor_id, action, payload, at)
     select id, 9, assignee_id, 'started', '{}', now() from work_orders where id = $1`,
  ]) {
    await expect(world.sql(statement, [id])).rejects.toMatchObject({ code: '23001' });
  }
});

test('of two steps chosen on the same version one is taken, and the other is told of it', async () => {
  const { supervisor, worker, colleague, addOrder } = await addCrew(world);
  const { id, version } = await addOrder();

  const answers = await Promise.all(
    [worker, colleague].map((to) =>
      supervisor.call('assignOrder', { id, version, assigneeId: to.id }),
    ),
  );

  const [taken, stale] = answers.sort((a, b) => a.status - b.status);
  expect(answers.map(outcome)).toEqual(['200 assigned', '409 order_changed']);
  expect(stale.body.error.message).toBe(
    `Meanwhile, Robin Hale assigned this order to ${taken.body.assignee.fullName}`,
  );
});

test('each call sent three times at once is written once', async () => {
  const { supervisor, worker, draft } = await addCrew(world);
  const id = randomUUID();
  const thrice = async (person, name, input) =>
    (await Promise.all([1, 2, 3].map(() => person.call(name, { id, ...input }))))
      .map(({ status }) => status)
      .sort();

  expect(await thrice(supervisor, 'createOrder', draft)).toEqual([200, 200, 201]);
  expect(await thrice(supervisor, 'assignOrder', { assigneeId: worker.id })).toEqual([
    200, 200, 200,
  ]);
  expect(await thrice(worker, 'startOrder', {})).toEqual([200, 409, 409]);
  expect(await thrice(worker, 'closeOrder', { note: 'Fixed' })).toEqual([200, 409, 409]);

  expect((await worker.must('getOrder', { id })).events).toHaveLength(4);
  expect((await alertsOf(worker)).map(({ read }) => read)).toEqual([false, true, true]);
  expect((await alertsOf(supervisor)).map(({ read }) => read)).toEqual([true, false, false]);
  const other = await addCrew(world);
  expect(outcome(await other.supervisor.call('createOrder', { ...other.draft, id }))).toBe(
    '409 id_taken',
  );
});

test('the assignee closes only a started order, in a category that allows it', async () => {
  const { worker, addOrder } = await addCrew(world);
  const lifts = await world.insert(categories, { name: 'Lifts', assigneeMayClose: false });
  const close = async ({ id }, note = ' Fixed ') =>
    outcome(await worker.call('closeOrder', { id, note }));

  expect(await close(await addOrder('assigned'))).toBe('409 not_started');
  expect(await close(await addOrder('in_progress', { categoryId: lifts.id }))).toBe(
    '403 supervisor_closes',
  );
  const order = await addOrder('in_progress');
  expect(await close(order, '  done \n ')).toBe('422 invalid_field');
  expect(await close(order)).toBe('200 closed');
  expect((await worker.must('getOrder', { id: order.id })).closingNote).toBe('Fixed');
});

test('an order goes only to an active member of its unit, or to its supervisor', async () => {
  const { unit, supervisor, worker, addOrder } = await addCrew(world);
  const below = await world.addUnit({ parentId: unit.id });
  const inactive = await world.addPerson({ unitId: below.id, active: false });
  const { id } = await addOrder('open', { unitId: below.id });
  const assign = async (assigneeId) =>
    outcome(await supervisor.call('assignOrder', { id, assigneeId }));

  for (const outsider of [worker.id, inactive.id, randomUUID()]) {
    expect(await assign(outsider)).toBe('422 not_in_unit');
  }
  expect(await assign(supervisor.id)).toBe('200 assigned');
});

test('an order is hidden from colleagues and other units, and open to managers above', async () => {
  const above = await addCrew(world);
  const { colleague, addOrder } = await addCrew(world, { parentId: above.unit.id });
  const beside = await addCrew(world, { parentId: above.unit.id });
  const { id } = await addOrder('in_progress');

  for (const person of [colleague, beside.supervisor, above.worker]) {
    expect((await person.call('getOrder', { id })).status).toBe(404);
    expect((await person.call('closeOrder', { id, version: 1, note: 'Fixed' })).status).toBe(404);
    expect(await listOf(person)).toEqual([]);
  }
  const answer = await above.supervisor.call('assignOrder', { id, assigneeId: colleague.id });
  expect(outcome(answer)).toBe('200 assigned');
});

test('a pick that does not exist or is not allowed is refused by name', async () => {
  const { unit, supervisor, worker, draft, addOrder } = await addCrew(world);
  const { id } = await addOrder();
  const answers = await Promise.all([
    supervisor.call('createOrder', { ...draft, categoryId: randomUUID() }),
    supervisor.call('createOrder', { ...draft, facilityId: randomUUID() }),
    supervisor.call('createOrder', { ...draft, unitId: world.unit.id }),
    worker.call('createOrder', draft),
    supervisor.call('directOrder', { id, unitId: randomUUID() }),
    supervisor.call('directOrder', { id, unitId: unit.id }),
  ]);
  expect(
    answers.map(({ status, body }) => `${status} ${body.error.field ?? body.error.code}`),
  ).toEqual([
    '422 categoryId',
    '422 facilityId',
    '403 unitId',
    '403 wrong_role',
    '422 unitId',
    '422 same_unit',
  ]);
});

test('a handed-in notice replaces the order’s own, and a failing hook undoes the step', async () => {
  const { supervisor, worker, draft } = await addCrew(world);
  const requester = await world.addPerson();
  const { order } = await world.db.transaction((tx) =>
    insertOrder(tx, supervisor, { ...draft, requesterId: requester.id }, new Date()),
  );
  const { id } = order;
  await supervisor.must('assignOrder', { id, assigneeId: worker.id });
  const close = (hook) =>
    takeStep(world.parts, hook, supervisor, { id, action: 'closed', note: 'Fixed' });

  await expect(close(() => Promise.reject(new Error('Broken')))).rejects.toThrow('Broken');
  expect((await requester.must('getOrder', { id })).status).toBe('assigned');

  const done = { kind: 'request', title: 'Request done', body: 'Fixed', read: false };
  await close(async () => [
    { ...done, userId: requester.id, targetType: 'request', targetId: randomUUID() },
  ]);
  expect(await alertsOf(requester)).toMatchObject([{ title: 'Work order assigned' }, done]);
  expect((await lastAlertOf(worker)).body).toBe(`Robin Hale closed ${order.number}: “Fixed”`);
});
