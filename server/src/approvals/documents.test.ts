import { createHash, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addSigner, makePdf, sendDocument } from '../../../test/support/documents.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { expireDocuments, rejectDocument } from './decide.ts';
import { passDocument } from './pass.ts';
import { submitDocument } from './submit.ts';

const world = await worldForFile();
const sender = await world.addSupervisor();
const pdf = await makePdf();

const listed = async (person, status?) =>
  (await person.must('listDocuments', { status })).items.map(({ id }) => id);
const homeCount = async (person) => (await person.must('getHome', {})).pendingApprovals;
const alertsAbout = async (id: string, title: string) =>
  (await world.sql('select * from notifications where target_id = $1 and title = $2', [id, title]))
    .map((row) => row.user_id)
    .sort();

test('a submitted PDF is hashed, kept as it came, and put before each approver', async () => {
  const [ayse, omer] = [await addSigner(world, { fullName: 'Ayşe' }), await world.addPerson()];
  expect([await homeCount(ayse), await homeCount(omer)]).toEqual([0, null]);

  const { status, body } = await sender.call(
    'submitDocument',
    { title: ' Çatı <&>" ', approverIds: [omer.id, ayse.id, omer.id.toUpperCase()] },
    new Blob([pdf]),
  );

  expect(status).toBe(201);
  expect(body).toMatchObject({
    title: 'Çatı <&>"',
    status: 'pending',
    sha256: createHash('sha256').update(pdf).digest('hex'),
    submitter: { id: sender.id, unitName: 'Maintenance' },
    approvers: [{ id: omer.id }, { id: ayse.id, fullName: 'Ayşe' }],
  });
  const file = await ayse.fetch(body.fileUrl);
  expect(file.headers.get('content-type')).toBe('application/pdf');
  expect(Buffer.from(await file.arrayBuffer())).toEqual(pdf);
  expect(await listed(omer)).toEqual([body.id]);
  expect([await homeCount(ayse), await homeCount(omer)]).toEqual([1, 1]);
  expect(await alertsAbout(body.id, 'Document to sign')).toEqual([ayse.id, omer.id].sort());
});

const manyIds = Array.from({ length: 21 }, () => randomUUID());

test.each([
  [422, 'The file is not a PDF', {}, Buffer.from('<html>Contract</html>')],
  [422, 'The file is not a PDF', {}, Buffer.alloc(0)],
  [422, 'The file is not a whole PDF', {}, pdf.subarray(0, 300)],
  [413, 'The file is over 25 MB', {}, Buffer.concat([pdf, Buffer.alloc(25 * 2 ** 20)])],
  [422, 'Title is required', { title: ' ' }, pdf],
  [422, '1 to 20 approvers', { approverIds: manyIds }, pdf],
  [422, 'is not an active user', { approverIds: manyIds[0] }, pdf],
  [400, 'a field named approverIds', { approverIds: [] }, pdf],
  [422, 'expiresAt has passed', { expiresAt: '2020-01-01T03:00:00+03:00' }, pdf],
  [400, 'Give expiresAt like', { expiresAt: 'Friday' }, pdf],
])('a bad submission answers %i: %s', async (status, message, changes, bytes) => {
  const approver = await addSigner(world);
  const input = { title: 'Contract', approverIds: approver.id, ...changes };
  expect(await sender.call('submitDocument', input, new Blob([bytes]))).toMatchObject({
    status,
    body: { error: { message: expect.stringContaining(message) } },
  });
  expect(await listed(approver)).toEqual([]);
});

test('the same id sent several times at once makes one document', async () => {
  const approver = await addSigner(world);
  const input = { id: randomUUID(), title: 'Contract', approverIds: approver.id };
  const send = (person) => person.call('submitDocument', input, new Blob([pdf]));

  const replies = await Promise.all([sender, sender, sender].map(send));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect(await alertsAbout(input.id, 'Document to sign')).toEqual([approver.id]);
  expect((await send(approver)).status).toBe(409);
});

test('only its submitter and approvers see a document, and only approvers decide it', async () => {
  const [approver, other] = [await addSigner(world), await addSigner(world)];
  const { id, fileUrl } = await sendDocument(sender, [approver]);

  for (const name of ['getDocument', 'getDocumentEvidence', 'signDocument', 'rejectDocument']) {
    expect((await other.call(name, { id, reason: 'No' })).status, name).toBe(404);
  }
  expect((await other.fetch(fileUrl)).status).toBe(404);
  expect((await world.stranger.fetch(fileUrl)).status).toBe(401);
  expect((await sender.call('signDocument', { id })).status).toBe(403);
  expect((await sender.call('rejectDocument', { id, reason: 'No' })).status).toBe(403);
});

test('with no provider Sign says so, and Reject still works, with a reason', async () => {
  const [first, second] = [await addSigner(world), await addSigner(world)];
  const { id } = await sendDocument(sender, [first, second]);

  expect(await first.call('signDocument', { id })).toMatchObject({
    status: 503,
    body: { error: { message: 'Mobile signature is not set up, contact IT' } },
  });
  expect((await first.call('rejectDocument', { id, reason: ' ' })).status).toBe(422);
  expect(await first.must('rejectDocument', { id, reason: 'Wrong price' })).toMatchObject({
    status: 'rejected',
    signatures: [{ approverId: first.id, result: 'rejected', reason: 'Wrong price', txn: null }],
  });

  expect(await alertsAbout(id, 'Document rejected')).toEqual([sender.id, second.id].sort());
  expect([await listed(second), await homeCount(second)]).toEqual([[], 0]);
  expect(await listed(second, 'decided')).toEqual([id]);
  expect([await listed(second, 'rejected'), await listed(second, 'signed')]).toEqual([[id], []]);
});

test('a document expires at its instant, and those concerned are told once', async () => {
  const approver = await addSigner(world);
  const expiresAt = new Date(world.clock.now().getTime() + 3_600_000).toISOString();
  const { id } = await sendDocument(sender, [approver], { expiresAt });
  const lasting = await sendDocument(sender, [approver]);

  world.clock.set(expiresAt);

  expect((await approver.must('getDocument', { id })).status).toBe('expired');
  expect(await approver.call('rejectDocument', { id, reason: 'Late' })).toMatchObject({
    status: 409,
    body: { error: { message: 'This document has expired' } },
  });
  await Promise.all([expireDocuments(world.parts), expireDocuments(world.parts)]);
  expect(await alertsAbout(id, 'Document expired')).toEqual([sender.id, approver.id].sort());
  expect(await listed(approver)).toEqual([lasting.id]);
});

test('the decided list pages by the latest decision', async () => {
  const approver = await addSigner(world);
  const ids = [];
  for (let i = 0; i < 3; i++) ids.push((await sendDocument(sender, [approver])).id);
  for (const i of [1, 2, 0]) await approver.must('rejectDocument', { id: ids[i], reason: 'No' });

  const first = await approver.must('listDocuments', { status: 'decided', limit: 2 });
  const rest = await approver.must('listDocuments', {
    status: 'decided',
    cursor: first.nextCursor,
  });

  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([ids[0], ids[2], ids[1]]);
  expect(rest.nextCursor).toBeNull();
});

test("another area's document is listed by its kind, and can be passed on", async () => {
  const [before, after] = [await world.addPerson(), await world.addPerson()];
  const alert = { title: 'Leave to approve', body: '2 days' };
  const details = [{ label: 'Reason', value: 'Moving house' }];
  const form = { title: '2 days', details, pdf, alert, submittedBy: sender.id };
  const { documentId: id } = await world.db.transaction((tx) =>
    submitDocument(
      tx,
      world.files,
      { ...form, kind: 'leave', approverIds: [before.id] },
      new Date(),
    ),
  );
  const pass = () =>
    world.db.transaction((tx) =>
      passDocument(tx, { documentId: id, fromId: before.id, toId: after.id, alert }, new Date()),
    );

  expect(await pass()).toMatchObject([{ ...alert, userId: after.id, targetId: id }]);

  expect(await pass()).toBeNull();
  expect((await before.call('getDocument', { id })).status).toBe(404);
  expect(await listed(before)).toEqual([]);
  expect((await after.must('listDocuments', {})).waiting).toEqual({ document: 0, leave: 1 });
  expect(await after.must('getDocument', { id })).toMatchObject({ kind: 'leave', details });
});

test('what follows a decision commits with it, and its notices come first', async () => {
  const approver = await addSigner(world);
  const { id } = await sendDocument(sender, [approver]);
  const reject = (onDecided) => rejectDocument({ ...world.parts, onDecided }, approver, id, 'Busy');
  const notice = { userId: sender.id, kind: 'request', title: 'Leave rejected', body: '2 days' };
  const target = { targetType: 'request', targetId: randomUUID(), read: false };

  await expect(reject(() => Promise.reject(new Error('Broken')))).rejects.toThrow('Broken');
  expect(await approver.must('getDocument', { id })).toMatchObject({
    status: 'pending',
    signatures: [],
  });

  await reject(async (_tx, decision) => {
    expect(decision).toMatchObject({ documentId: id, status: 'rejected', reason: 'Busy' });
    return [{ ...notice, ...target }];
  });
  expect(await alertsAbout(target.targetId, 'Leave rejected')).toEqual([sender.id]);
  expect(await alertsAbout(id, 'Document rejected')).toEqual([]);
});

test('the database refuses to change a record, a PDF or a decided document', async () => {
  const approver = await addSigner(world);
  const [{ id }, pending] = [
    await sendDocument(sender, [approver]),
    await sendDocument(sender, [approver]),
  ];
  await approver.must('rejectDocument', { id, reason: 'No' });

  for (const statement of [
    `update signature_records set reason = 'Yes'`,
    'delete from signature_records',
    'truncate signature_records',
    `update documents set status = 'pending' where id = '${id}'`,
    `update documents set sha256 = 'ab' where id = '${pending.id}'`,
    `delete from documents where id = '${pending.id}'`,
  ]) {
    await expect(world.sql(statement), statement).rejects.toThrow('cannot be changed');
  }
});
