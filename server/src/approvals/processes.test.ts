import { afterAll, expect, onTestFinished, test } from 'vitest';
import { callerFor } from '../../../dev/caller.ts';
import { endOfAttempt } from '../../../dev/operator/signing.ts';
import { startOperatorFor } from '../../../dev/operator/wiring.ts';
import { addSigner, sendDocument } from '../../../test/support/documents.ts';
import { worldForFile } from '../../../test/support/file-world.ts';
import { startServerProcess } from '../../../test/support/server-process.ts';

// The world's own server has no provider, so only the processes below call the operator.
const world = await worldForFile();
const operator = await startOperatorFor(world.parts, 1);
afterAll(() => operator.stop());
const { reply } = operator;
const sender = await world.addSupervisor();

async function startProcess(env = {}) {
  const server = await startServerProcess(world, { ...operator.env, MSS_POLL_S: '0.1', ...env });
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return { ...server, as: (person) => callerFor(server.url, person.token) };
}
const resultsOf = async (id: string) =>
  (await sender.must('getDocument', { id })).signatures.map(({ result }) => result).sort();
const promptsOf = (signers) =>
  signers.map((each) => operator.orders.filter((o) => o.phone === each.phoneForSignature).length);

test('with two processes, each attempt prompts once and ends in one record', async () => {
  const servers = await Promise.all([startProcess(), startProcess({ MSS_SOAP_VERSION: '1.1' })]);
  const signers = await Promise.all(Array.from({ length: 12 }, () => addSigner(world)));
  const { id } = await sendDocument(sender, signers);
  operator.answer = 'never';

  const taps = await Promise.all(
    signers.map((signer) =>
      Promise.all(servers.map((s) => s.as(signer).must('signDocument', { id }))),
    ),
  );
  operator.answer = 'signed';
  await Promise.all(signers.map((signer, i) => endOfAttempt(signer, taps[i][i % 2].txn)));

  expect(await resultsOf(id)).toEqual(Array(12).fill('signed'));
  expect(promptsOf(signers)).toEqual(Array(12).fill(1));
  expect((await sender.must('getDocument', { id })).status).toBe('signed');
  for (const server of servers) {
    const { code, log } = await server.stop();
    expect([code, log.includes(operator.env.MSS_AP_PASSWORD)]).toEqual([0, false]);
  }
});

test('when a process is killed in mid-call, another ends its attempts and prompts nobody twice', async () => {
  const [polled, justSent] = [await addSigner(world), await addSigner(world)];
  const { id } = await sendDocument(sender, [polled, justSent]);
  const doomed = await startProcess();
  let heldCalls = 0;
  operator.answer = 'never';
  operator.reply = async (call) => {
    const answer = await reply(call);
    if (call.phone === polled.phoneForSignature) return answer;
    heldCalls++;
    return new Promise(() => {});
  };
  const first = await doomed.as(polled).must('signDocument', { id });
  const second = await doomed.as(justSent).must('signDocument', { id });
  await expect.poll(() => heldCalls, { timeout: 20_000 }).toBe(2);

  await doomed.stop('SIGKILL');
  Object.assign(operator, { answer: 'signed', reply });
  // In place of waiting for the dead process's hold on its calls to run out.
  await world.sql(`update signing_attempts set call_at = call_at - interval '12 seconds'`);
  await startProcess();

  expect((await endOfAttempt(polled, first.txn)).result).toBe('signed');
  expect((await endOfAttempt(justSent, second.txn)).result).toBe('failed');
  expect(await resultsOf(id)).toEqual(['failed', 'signed']);
  expect(promptsOf([polled, justSent])).toEqual([1, 1]);
});

test('a half-given or bad set-up stops the server, naming each setting', async () => {
  const env = { MSS_SIGN_URL: 'ftp://127.0.0.1/sign', MSS_TRUST_FILE: 'package.json' };
  await expect(startServerProcess(world, env)).rejects.toThrow(
    /MSS_SIGN_URL: give an https.*MSS_AP_PASSWORD: is required.*MSS_TRUST_FILE: give a PEM/s,
  );
});
