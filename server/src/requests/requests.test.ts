import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { demoFile } from '../../../dev/demo/media.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { alertsOf, leaveFrom, maintenanceBy, timelineOf } from '../../../test/support/requests.ts';
import { addCrew } from '../../../test/support/work-orders.ts';

const world = await worldForFile();

const atOnce = (count, call) => Promise.all(Array.from({ length: count }, call));
const statusesOf = (replies) => replies.map(({ status }) => status).sort();

/** A crew, one of whom has asked for a repair. */
async function asked(unitValues = {}) {
  const crew = await addCrew(world, unitValues);
  const requester = crew.colleague;
  const { id } = await requester.must('createRequest', maintenanceBy(requester));
  const { categoryId, unitId } = crew.draft;
  return { ...crew, requester, id, conversion: { id, title: 'Fix valve', categoryId, unitId } };
}

test('check 7: a request follows its order to the end, and each step alerts the requester once', async () => {
  const { requester, supervisor, worker, id, conversion } = await asked();
  await supervisor.must('reviewRequest', { id });
  const { workOrderId } = await supervisor.must('convertRequest', { ...conversion, note: 'Today' });
  await supervisor.must('assignOrder', { id: workOrderId, assigneeId: worker.id });
  await worker.must('startOrder', { id: workOrderId });
  expect((await requester.must('getHome', {})).openRequests).toBe(1);
  await worker.must('closeOrder', { id: workOrderId, note: 'Valve replaced' });

  expect(await timelineOf(requester, id)).toEqual([
    'submitted',
    'in_review',
    'converted: Today',
    'converted: Assigned to Alex Morgan',
    'converted: Work started',
    'done: Valve replaced',
  ]);
  expect(await alertsOf(requester)).toEqual([
    'request: Request in review',
    'request: Request converted',
    'task: Work order assigned',
    'task: Work order started',
    'request: Request done',
  ]);
  expect((await alertsOf(supervisor))[0]).toBe('request: New maintenance request');
  expect((await requester.must('getHome', {})).openRequests).toBe(0);
});

test("O1: an assignee in another unit sees the request's description and photos on the order", async () => {
  const { requester, supervisor, conversion } = await asked();
  const other = await addCrew(world);
  const photos = await atOnce(3, () => requester.must('uploadMedia', {}, demoFile('bucket.jpg')));
  const mediaIds = photos.map((photo) => photo.id);
  const { id } = await requester.must('createRequest', maintenanceBy(requester, { mediaIds }));
  const opens = async (person) =>
    statusesOf(await Promise.all(photos.map(({ url }) => person.fetch(url))));
  expect(await opens(supervisor)).toEqual([200, 200, 200]);
  expect(await opens(other.worker)).toEqual([404, 404, 404]);

  const { workOrderId } = await supervisor.must('convertRequest', {
    ...conversion,
    id,
    unitId: other.unit.id,
  });
  await other.supervisor.must('assignOrder', { id: workOrderId, assigneeId: other.worker.id });

  expect((await requester.must('getRequest', { id })).status).toBe('converted');
  expect(await other.worker.must('getOrder', { id: workOrderId })).toMatchObject({
    sourceRequestId: id,
    locationText: 'Boiler room',
    description: 'Leaking valve. It drips onto the floor.',
    media: mediaIds.map((each) => ({ id: each })),
  });
  expect(await alertsOf(other.supervisor)).toEqual(['task: New work order']);
  expect(await opens(other.worker)).toEqual([200, 200, 200]);
  expect(await opens(other.colleague)).toEqual([404, 404, 404]);
});

test('sent many times at once, a request is made once, and its id serves nobody else', async () => {
  const { worker, colleague, supervisor } = await addCrew(world);
  const photo = await worker.must('uploadMedia', {}, demoFile('bucket.jpg'));
  const input = maintenanceBy(worker, { id: randomUUID(), mediaIds: [photo.id] });

  const replies = await atOnce(5, () => worker.call('createRequest', input));

  expect(statusesOf(replies)).toEqual([200, 200, 200, 200, 201]);
  expect(replies.map(({ body }) => body)).toEqual(Array(5).fill(replies[0].body));
  expect(await alertsOf(supervisor)).toHaveLength(1);
  expect((await colleague.call('createRequest', input)).status).toBe(409);
});

test('Convert writes both steps, and makes one order however often it is sent', async () => {
  const { requester, supervisor, id, conversion } = await asked();
  const replies = await atOnce(5, () => supervisor.must('convertRequest', conversion));

  const { items } = await supervisor.must('listOrders', {});
  expect(items).toHaveLength(1);
  expect(replies.map(({ workOrderId }) => workOrderId)).toEqual(Array(5).fill(items[0].id));
  expect(await timelineOf(requester, id)).toEqual(['submitted', 'in_review', 'converted']);
  expect(await alertsOf(requester)).toEqual(['request: Request converted']);
});

test('of Convert and Reject at once one wins, and a late Convert never blocks the closing', async () => {
  for (let round = 0; round < 6; round++) {
    const { supervisor, id, conversion } = await asked();
    const convert = () => supervisor.call('convertRequest', conversion);
    const reject = () => supervisor.call('rejectRequest', { id, reason: 'Duplicate' });
    const race = await Promise.all(round % 2 ? [convert(), reject()] : [reject(), convert()]);
    expect(statusesOf(race)).toEqual([200, 409]);

    const { status, workOrderId } = await supervisor.must('getRequest', { id });
    expect(status).toBe(workOrderId ? 'converted' : 'rejected');
    if (!workOrderId) continue;
    const close = supervisor.call('closeOrder', { id: workOrderId, note: 'Not needed' });
    expect(statusesOf(await Promise.all([convert(), close, reject()]))).toEqual([200, 200, 409]);
  }
});

test("a unit's members read its requests, managers at any height decide them, and others see nothing", async () => {
  const above = await addCrew(world);
  const { requester, worker, unit, id, conversion } = await asked({ parentId: above.unit.id });
  const outsider = (await addCrew(world)).supervisor;
  const unappointed = await world.addPerson({ unitId: unit.id, roles: ['supervisor'] });
  const tries = async (person) => [
    (await person.must('listRequests', { scope: 'unit' })).items.length,
    (await person.call('getRequest', { id })).status,
    (await person.call('rejectRequest', { id, reason: 'No' })).status,
    (await person.call('convertRequest', conversion)).status,
  ];

  expect(await tries(requester)).toEqual([1, 200, 403, 403]);
  expect(await tries(unappointed)).toEqual([1, 200, 403, 403]);
  expect(await tries(above.worker)).toEqual([0, 404, 404, 403]);
  expect(await tries(outsider)).toEqual([0, 404, 404, 404]);

  await above.supervisor.must('convertRequest', conversion);
  expect((await requester.must('getRequest', { id })).workOrder.status).toBe('open');
  expect((await worker.must('getRequest', { id })).workOrder).toBeNull();
  expect((await worker.must('listRequests', {})).items).toEqual([]);
});

test('a request stays with its unit, and with its requester, when the requester moves', async () => {
  const { requester, supervisor, id } = await asked();
  const next = await addCrew(world);
  await world.sql('update users set unit_id = $1 where id = $2', [next.unit.id, requester.id]);

  await supervisor.must('rejectRequest', { id, reason: '  Already on order ' });

  expect((await next.supervisor.call('getRequest', { id })).status).toBe(404);
  expect((await requester.must('listRequests', {})).items).toMatchObject([
    { status: 'rejected', latestNote: 'Already on order' },
  ]);
});

test("a manager's pages hold each request of each unit, and the leave to decide, once and newest first", async () => {
  const above = await addCrew(world);
  const below = await addCrew(world, { parentId: above.unit.id });
  const ids = [];
  for (const day of [1, 2, 3]) {
    for (const [person, input] of [
      [above.worker, maintenanceBy(above.worker)],
      [below.worker, maintenanceBy(below.worker, { type: 'support' })],
      [above.worker, leaveFrom(`2027-03-0${day}`)],
    ]) {
      ids.unshift((await person.must('createRequest', input)).id);
    }
  }

  const seen = [];
  for (let cursor; cursor !== null;) {
    const page = await above.supervisor.must('listRequests', { scope: 'unit', limit: 2, cursor });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(seen).toEqual(ids);
});

test.each([
  [{ description: ' \n ' }, 422, 'Description is required'],
  [{ description: 'x'.repeat(5001) }, 422, 'Description can have at most 5000 characters'],
  [{ locationText: 'a\0b' }, 422, 'Location holds a character that cannot be stored'],
  [{ facilityId: randomUUID() }, 422, 'This facility does not exist'],
  [{ mediaIds: [randomUUID()] }, 422, 'An attached file is no longer available, upload it again'],
  [{ type: 'complaint' }, 400, 'The type is maintenance, support or leave'],
])('bad input %# is refused by name, and leaves nothing', async (changes, status, message) => {
  const person = await world.addPerson();
  const reply = await person.call('createRequest', maintenanceBy(person, changes));
  expect(reply).toMatchObject({ status, body: { error: { message } } });
  expect((await person.must('listRequests', {})).items).toEqual([]);
});

test('the database refuses to rewrite a timeline', async () => {
  await expect(world.sql('delete from request_events')).rejects.toThrow('cannot be changed');
});
