import { afterAll, expect, test, vi } from 'vitest';
import { signAs } from '../../../dev/operator/signing.ts';
import { signerDetails } from '../../../test/support/documents.ts';
import { alertsOf, leaveFrom, timelineOf } from '../../../test/support/requests.ts';
import { createSigningWorld } from '../../../test/support/signing-world.ts';
import { leaveBetween } from './leave-between.ts';
import { passStrandedLeave } from './pass-leave.ts';

const world = await createSigningWorld();
afterAll(() => world.end());

const week = leaveFrom('2027-02-15', '2027-02-19');
const setActive = (active, ...people) =>
  world.sql('update users set active = $1 where id = any($2)', [
    active,
    people.map(({ id }) => id),
  ]);

/** A worker, their supervisor, and the director above both. */
async function addChain() {
  const top = await world.addUnit({ name: 'Management' });
  const unit = await world.addUnit({ name: 'Workshop', parentId: top.id });
  const signer = (values) =>
    world.addSupervisor({ roles: ['supervisor', 'approver'], ...signerDetails(), ...values });
  return {
    director: await signer({ unitId: top.id, fullName: 'Dana Cole' }),
    supervisor: await signer({ unitId: unit.id }),
    worker: await world.addPerson({ unitId: unit.id }),
  };
}

test('a signed form approves its leave, which then shows to the planner without its reason', async () => {
  const { worker, supervisor } = await addChain();
  const { id, documentId } = await worker.must('createRequest', week);
  await signAs(supervisor, documentId);

  expect(await timelineOf(worker, id)).toEqual(['submitted', 'approved']);
  expect(await alertsOf(supervisor)).toEqual(['approval: Leave request to sign']);
  expect(await alertsOf(worker)).toEqual(['request: Leave approved']);
  expect((await supervisor.call('rejectRequest', { id, reason: 'Too late' })).status).toBe(409);

  const between = (first, last) =>
    leaveBetween(world.db, [worker.id, supervisor.id], { first, last });
  expect(await between('2027-02-19', '2027-02-28')).toEqual([
    {
      ...{ requestId: id, userId: worker.id, status: 'approved', approverName: 'Robin Hale' },
      ...{ leaveStart: '2027-02-15', leaveEnd: '2027-02-19' },
    },
  ]);
  expect(await between('2027-02-01', '2027-02-14')).toEqual([]);
});

test.each([
  ['rejectRequest', 'id'],
  ['rejectDocument', 'documentId'],
] as const)(
  'check 8: %s rejects the leave and its form together, with the reason',
  async (route, key) => {
    const { worker, supervisor } = await addChain();
    const approver = await worker.must('getLeaveApprover', {});
    const leave = await worker.must('createRequest', week);
    await supervisor.must(route, { id: leave[key], reason: 'Inspection week' });

    expect(approver).toEqual({
      id: supervisor.id,
      fullName: 'Robin Hale',
      role: 'supervisor',
      unitName: 'Workshop',
    });
    expect(await worker.must('getRequest', { id: leave.id })).toMatchObject({
      status: 'rejected',
      approver,
    });
    expect(await timelineOf(worker, leave.id)).toEqual(['submitted', 'rejected: Inspection week']);
    expect((await worker.must('getDocument', { id: leave.documentId })).status).toBe('rejected');
    expect(await alertsOf(worker)).toEqual(['request: Leave rejected']);
  },
);

test("L1: a supervisor's leave goes up the chain, and they cannot decide it themselves", async () => {
  const { supervisor, director } = await addChain();
  expect((await supervisor.must('getLeaveApprover', {})).id).toBe(director.id);
  const { id, documentId } = await supervisor.must('createRequest', week);

  expect((await supervisor.call('signDocument', { id: documentId })).status).toBe(403);
  expect((await supervisor.call('rejectRequest', { id, reason: 'Mine' })).status).toBe(403);
  expect((await director.call('reviewRequest', { id })).status).toBe(409);
  expect(await timelineOf(supervisor, id)).toEqual(['submitted']);
});

test('with nobody above, both the form and the submission say so', async () => {
  const { director } = await addChain();
  const refusal = { status: 422, body: { error: { message: 'No approver found, contact IT' } } };
  expect(await director.call('getLeaveApprover', {})).toMatchObject(refusal);
  expect(await director.call('createRequest', week)).toMatchObject(refusal);
});

test('leave is hidden from colleagues and higher managers, and its reason is in no alert', async () => {
  const { worker, director } = await addChain();
  const { id, documentId } = await worker.must('createRequest', week);

  for (const person of [director, await world.addPerson({ unitId: worker.unitId })]) {
    expect((await person.call('getRequest', { id })).status).toBe(404);
    expect((await person.fetch(`/documents/${documentId}/file`)).status).toBe(404);
    expect((await person.must('listRequests', { scope: 'unit' })).items).toEqual([]);
  }
  const told = await world.sql(
    'select title, body from notifications union select title, null from documents',
  );
  expect(JSON.stringify(told)).not.toContain(week.description);
});

test('leave may touch but not overlap standing leave, and rejected dates are free again', async () => {
  const { worker, supervisor } = await addChain();
  const { id } = await worker.must('createRequest', week);

  expect(
    (await worker.call('createRequest', leaveFrom('2027-02-19', '2027-02-22'))).body.error,
  ).toEqual({
    code: 'leave_overlap',
    message: 'These dates overlap your submitted leave of 15–19 February 2027',
  });
  const next = await worker.must('createRequest', leaveFrom('2027-02-20'));
  await expect(
    world.sql("update requests set leave_start = '2027-02-19' where id = $1", [next.id]),
  ).rejects.toThrow('leave_never_overlaps');

  await supervisor.must('rejectRequest', { id, reason: 'Inspection week' });
  expect((await worker.call('createRequest', week)).status).toBe(201);
});

test('of overlapping leave sent at once, exactly one stands, with one form', async () => {
  const { worker, supervisor } = await addChain();
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map((day) =>
      worker.call('createRequest', leaveFrom(`2020-03-0${day}`, '2020-03-05')),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([201, 422, 422, 422, 422]);
  expect((await supervisor.must('listDocuments', {})).items).toHaveLength(1);
});

test("a deactivated approver's waiting leave passes to the next, once there is one", async () => {
  const { worker, supervisor, director } = await addChain();
  const decided = await worker.must('createRequest', leaveFrom('2027-01-04'));
  await signAs(supervisor, decided.documentId);
  const { id, documentId } = await worker.must('createRequest', week);

  await setActive(false, supervisor, director);
  await passStrandedLeave(world.parts);
  expect(await timelineOf(worker, id)).toEqual(['submitted']);

  await setActive(true, director);
  await Promise.all([passStrandedLeave(world.parts), passStrandedLeave(world.parts)]);
  await signAs(director, documentId);

  expect(await timelineOf(worker, id)).toEqual([
    'submitted',
    'submitted: Passed to Dana Cole',
    'approved',
  ]);
  expect(await alertsOf(director)).toEqual(['approval: Leave request to sign']);
  expect(
    (await worker.must('listRequests', {})).items.map(({ approver }) => approver.unitName),
  ).toEqual(['Management', 'Workshop']);
  await setActive(true, supervisor);
  expect((await supervisor.call('getRequest', { id })).status).toBe(404);
});

test('a form that cannot be stored names the full disk, and leaves the dates free', async () => {
  const { worker, supervisor } = await addChain();
  vi.spyOn(world.files, 'write').mockRejectedValueOnce(
    Object.assign(new Error(), { code: 'ENOSPC' }),
  );

  expect((await worker.call('createRequest', week)).body.error.code).toBe('disk_full');
  expect(await alertsOf(supervisor)).toEqual([]);
  expect((await worker.call('createRequest', week)).status).toBe(201);
});

test.each([
  ['2027-02-15', '2027-02-14', 422, 'The end date must be on or after the start date'],
  ['2027-01-01', '2028-01-02', 422, 'Leave can last at most 366 days'],
  ['2027-02-30', '2027-03-01', 400, 'Give the date as YYYY-MM-DD'],
  ['2026-09-13T21:30:00Z', '2026-09-16', 400, 'Give the date as YYYY-MM-DD'],
])('leave from %s to %s answers %i: %s', async (start, end, status, message) => {
  const person = await world.addPerson();
  expect(await person.call('createRequest', leaveFrom(start, end))).toMatchObject({
    status,
    body: { error: { message } },
  });
});
