import { execFileSync } from 'node:child_process';
import { appendFile, copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { attemptReference } from '@sitehand/core';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createAuthority, createSigner, signText } from '../../../dev/operator/keys.ts';
import { endOfAttempt, signAs } from '../../../dev/operator/signing.ts';
import { faultReply } from '../../../dev/operator/soap.ts';
import { addSigner, sendDocument, signerDetails } from '../../../test/support/documents.ts';
import { createSigningWorld } from '../../../test/support/signing-world.ts';
import { endAttempt } from './end-attempt.ts';
import { pdfName } from './pdf-file.ts';

const world = await createSigningWorld();
afterAll(() => world.end());
const { operator } = world;
const { sign, reply, issuer } = operator;
beforeEach(() => void Object.assign(operator, { answer: 'signed', sign, reply }));
const sender = await world.addSupervisor();

async function waitingDocument(fields = {}, person = {}) {
  const signer = await addSigner(world, person);
  return { signer, ...(await sendDocument(sender, [signer], fields)) };
}
const standing = async (id: string) => {
  const { status, signatures } = await sender.must('getDocument', { id });
  return [status, ...signatures.map(({ result }) => result)];
};
const ordersFor = (signer) => operator.orders.filter((o) => o.phone === signer.phoneForSignature);
const promptShown = (signer) =>
  expect.poll(() => ordersFor(signer), { timeout: 20_000 }).not.toEqual([]);
const alter = (document) => appendFile(join(world.files.folder, pdfName(document)), '\n% altered');
/** What a process does that got a verified signature from the operator just now. */
const deliverSignature = (attempt) =>
  endAttempt({ ...world.parts, onDecided: async () => [] }, attempt, {
    result: 'signed',
    signatureBlob: 'AAAA',
    certificates: [],
  });

test('approvers sign in any order, once each, and the last one makes the document signed', async () => {
  const [first, second] = [await addSigner(world), await addSigner(world)];
  const { id } = await sendDocument(sender, [first, second]);

  expect(await signAs(second, id)).toMatchObject({ result: 'signed', reason: null });

  expect(await standing(id)).toEqual(['pending', 'signed']);
  expect((await second.call('signDocument', { id })).body.error.code).toBe('already_signed');
  expect((await second.call('rejectDocument', { id, reason: 'No' })).status).toBe(409);
  expect((await second.must('getHome', {})).pendingApprovals).toBe(0);
  expect((await first.must('listDocuments', {})).items).toMatchObject([{ signedIds: [second.id] }]);

  await signAs(first, id);

  expect(await standing(id)).toEqual(['signed', 'signed', 'signed']);
  expect((await first.must('listDocuments', { status: 'signed' })).items).toMatchObject([{ id }]);
  expect(
    await world.sql('select title from notifications where user_id = $1 and target_id = $2', [
      sender.id,
      id,
    ]),
  ).toEqual([{ title: 'Document signed' }]);
});

test('OpenSSL verifies the evidence, with Turkish letters and markup kept as text', async () => {
  const title = 'Çatı <İşleri> & "Şartname" ]]> ğüö';
  const { signer, id, sha256 } = await waitingDocument({ title }, { fullName: 'Işıl <Öz> & "Ğ"' });
  const { txn } = await signAs(signer, id);

  const [record] = (await sender.must('getDocumentEvidence', { id })).signatures;

  const cwd = world.files.folder;
  await writeFile(join(cwd, 'chain.pem'), record.certificates.join(''));
  await writeFile(join(cwd, 'signature.der'), record.signatureBlob, 'base64');
  await copyFile(operator.env.MSS_TRUST_FILE, join(cwd, 'root.pem'));
  const at = Math.floor(Date.parse(record.at) / 1000);
  const openssl = (command: string) =>
    execFileSync('openssl', command.split(' '), { cwd, encoding: 'utf8', stdio: 'pipe' });
  const signedText = openssl(
    'cms -verify -noverify -inform DER -in signature.der -signer signer.pem',
  );
  expect(openssl(`verify -CAfile root.pem -untrusted chain.pem -attime ${at} signer.pem`)).toMatch(
    /OK/,
  );
  expect(signedText).toBe(`Sign "${title}"? Ref ${attemptReference(txn)} SHA-256 ${sha256}`);
  expect(record).toMatchObject({
    ...{ txn, signedText, signerSerial: signer.signerSerial, operatorCode: '500' },
    providerTxnId: ordersFor(signer)[0].id,
  });
});

test('the prompt for a leave form says whose leave it is', async () => {
  const { id: unitId } = await world.addUnit();
  const signer = await world.addSupervisor({ unitId, ...signerDetails() });
  const requester = await world.addPerson({ unitId, fullName: 'Çağrı <&>' });
  const { documentId } = await requester.must('createRequest', {
    type: 'leave',
    description: 'Moving house',
    leaveStart: '2027-09-14',
    leaveEnd: '2027-09-15',
  });

  expect((await signAs(signer, documentId)).result).toBe('signed');
  expect(ordersFor(signer)[0].text).toMatch(/^Sign "Leave for Çağrı <&>: 14.*, 2 days"\?/);
});

test('check 9: with no answer in 120 s the result is timeout, and the document can be signed again', async () => {
  operator.answer = 'never';
  const { signer, id } = await waitingDocument();
  const { status, body } = await signer.call('signDocument', { id });
  expect([status, body.expiresInS]).toEqual([202, 120]);
  await promptShown(signer);

  world.clock.advance(90_000);
  expect((await signer.must('getSignature', body)).result).toBe('pending');
  world.clock.advance(30_000);

  expect((await signer.must('getSignature', body)).result).toBe('timeout');
  expect(await standing(id)).toEqual(['pending', 'timeout']);
  operator.answer = 'signed';
  await signAs(signer, id);
  expect(await standing(id)).toEqual(['signed', 'timeout', 'signed']);
});

test('a signature that arrives after 120 s does not count', async () => {
  operator.answer = 'never';
  const { signer, id } = await waitingDocument();
  const attempt = await signer.must('signDocument', { id });

  world.clock.advance(120_000);
  await deliverSignature(attempt);
  await deliverSignature(attempt);

  expect(await standing(id)).toEqual(['pending', 'timeout']);
});

test.each([
  ['rejected', 'Cancelled on the phone'],
  ['failed', 'The operator could not reach the phone, check its signal and try again'],
])('an attempt that ends as %s leaves the document pending', async (answer, reason) => {
  operator.answer = answer;
  const { signer, id } = await waitingDocument();
  expect(await signAs(signer, id)).toMatchObject({ result: answer, reason });
  expect(await standing(id)).toEqual(['pending', answer]);
  expect((await sender.must('getDocumentEvidence', { id })).signatures).toMatchObject([
    { signatureBlob: null, signerSerial: null, certificates: [] },
  ]);
});

const signedUnder = (options) => async (order) =>
  signText(await createSigner(order, { issuer, ...options }), order.text);

test.each([
  ['is for something else', (order) => sign({ ...order, text: `${order.text}.` })],
  ['not from a trusted authority', signedUnder({ issuer: await createAuthority('Unknown') })],
  ['has expired', signedUnder({ notAfter: new Date('2020-01-01') })],
  ['not the one registered', (order) => sign({ ...order, signerSerial: 'SOMEONE-ELSE' })],
])('a signature does not count when: %s', async (reason, misbehave) => {
  operator.sign = misbehave;
  const { signer, id } = await waitingDocument();
  expect((await signAs(signer, id)).reason).toContain(reason);
  expect(await standing(id)).toEqual(['pending', 'failed']);
});

test('a signature from an earlier attempt does not count', async () => {
  const { signer, id } = await waitingDocument();
  operator.answer = 'failed';
  await signAs(signer, id);

  Object.assign(operator, { answer: 'signed', sign: () => sign(ordersFor(signer)[0]) });

  expect((await signAs(signer, id)).reason).toContain('is for something else');
  expect(await standing(id)).toEqual(['pending', 'failed', 'failed']);
});

test('a PDF altered on disk is not signed, even in mid-attempt, nor shown', async () => {
  operator.answer = 'never';
  const { signer, ...document } = await waitingDocument();
  const { txn } = await signer.must('signDocument', { id: document.id });

  await alter(document);
  operator.answer = 'signed';

  expect((await endOfAttempt(signer, txn)).reason).toContain('not the one that was submitted');
  expect(await standing(document.id)).toEqual(['pending', 'failed']);
  expect((await signer.call('signDocument', { id: document.id })).body.error.code).toBe(
    'file_altered',
  );
  expect((await signer.fetch(document.fileUrl)).status).toBe(409);
});

test('G1: after one approver rejects, the other cannot sign, and a late signature changes nothing', async () => {
  operator.answer = 'never';
  const [first, second] = [await addSigner(world), await addSigner(world)];
  const { id } = await sendDocument(sender, [first, second]);
  const attempt = await second.must('signDocument', { id });

  await first.must('rejectDocument', { id, reason: 'Wrong price' });

  expect((await second.must('getDocument', { id })).status).toBe('rejected');
  expect((await second.call('signDocument', { id })).status).toBe(409);
  await deliverSignature(attempt);
  expect(await second.must('getSignature', attempt)).toMatchObject({
    result: 'failed',
    reason: 'The document was rejected meanwhile',
  });
  expect(await standing(id)).toEqual(['rejected', 'rejected', 'failed']);
});

test('a document that expires in mid-attempt is not signed', async () => {
  operator.answer = 'never';
  const expiresAt = new Date(world.clock.now().getTime() + 60_000).toISOString();
  const { signer, id } = await waitingDocument({ expiresAt });
  const attempt = await signer.must('signDocument', { id });

  world.clock.set(expiresAt);
  await deliverSignature(attempt);

  expect(await standing(id)).toEqual(['expired', 'failed']);
});

test('a person has one attempt at a time, which only they can read', async () => {
  operator.answer = 'never';
  const { signer, id } = await waitingDocument();
  const other = await sendDocument(sender, [signer]);

  const taps = await Promise.all([1, 2, 3].map(() => signer.must('signDocument', { id })));

  const [{ txn }] = taps;
  expect(taps.map((tap) => tap.txn)).toEqual([txn, txn, txn]);
  expect(await signer.call('signDocument', other)).toMatchObject({
    status: 409,
    body: { error: { code: 'other_attempt', documentId: id } },
  });
  expect((await signer.must('getDocument', { id })).attempt).toMatchObject({ txn });
  expect((await sender.must('getDocument', { id })).attempt).toBeNull();
  expect((await sender.call('getSignature', { txn })).status).toBe(404);
  operator.answer = 'signed';
  await endOfAttempt(signer, txn);
  expect(ordersFor(signer)).toHaveLength(1);
  expect((await sender.call('getSignature', { txn })).status).toBe(404);
});

test.each([
  [{ phoneForSignature: null }, 'no phone number'],
  [{ signerSerial: ' ' }, 'no certificate serial'],
])('Sign answers 422 for an account with %o', async (person, message) => {
  const { signer, id } = await waitingDocument({}, person);
  expect(await signer.call('signDocument', { id })).toMatchObject({
    status: 422,
    body: { error: { message: expect.stringContaining(message) } },
  });
});

test('a number typed with spaces works, and polling rides out a broken gateway', async () => {
  let outages = 2;
  operator.reply = async (call) =>
    call.orderId && outages-- > 0 ? { status: 502, xml: '<html><hr>Bad gateway' } : reply(call);
  const { signer, id } = await waitingDocument({}, { phoneForSignature: '+999 (555) 010-44 17' });

  expect(await signAs(signer, id)).toMatchObject({ result: 'signed', phoneEnding: '4417' });
});

test("the operator's password is in no log, record or evidence, whatever the operator repeats", async () => {
  const { signer, id } = await waitingDocument();
  const replies = [
    async (call) => faultReply(call, 104, `Bad ${call.password} in <![CDATA[${call.apInfo}]]>`),
    async (call) => ({ status: 400, xml: `<a ${call.password}><b></${call.apInfo}` }),
    reply,
  ];
  for (operator.reply of replies) await signAs(signer, id);

  expect(await standing(id)).toEqual(['signed', 'failed', 'failed', 'signed']);
  const kept = JSON.stringify([
    world.logLines,
    await world.sql('select * from signature_records'),
    await sender.must('getDocumentEvidence', { id }),
  ]);
  expect(kept).toContain('Bad *** in');
  expect(kept).not.toContain(operator.env.MSS_AP_PASSWORD);
});
