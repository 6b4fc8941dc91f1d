import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import express from 'express';
import type { Clock } from '../../server/src/parts.ts';
import { answerPath, operatorAnswers, type OperatorAnswer } from './answers.ts';
import { createAuthority, createSigner, signText, type Identity, type Subscriber } from './keys.ts';
import { faultReply, readCall, statusReply, type Call, type Reply } from './soap.ts';

interface Order extends Subscriber {
  id: string;
  phone: string;
  text: string;
  takenAt: number;
}

interface OperatorOptions {
  clock: Clock;
  /** Where its root certificate is written. */
  folder: string;
  subscriberOf: (phone: string) => Promise<Subscriber | undefined>;
  /** How long a person takes over the prompt. With 0, the first reply has the answer. */
  delayMs: number;
}

export interface Operator {
  /** What everyone does with a prompt, those already waiting included. */
  answer: OperatorAnswer;
  orders: Order[];
  url: string;
  /** The authority that certifies its subscribers. */
  issuer: Identity;
  /** The settings that point a server at it. */
  env: Record<string, string>;
  /** Tests replace these two to make it misbehave. */
  sign: (order: Order) => Promise<string>;
  reply: (call: Call) => Promise<Reply>;
  stop: () => Promise<void>;
}

/** A small ETSI TS 102 204 operator on loopback, which signs with keys that it makes itself. */
export async function startOperator(options: OperatorOptions): Promise<Operator> {
  const { clock, folder, subscriberOf, delayMs } = options;
  const root = await createAuthority('Sitehand stand-in root');
  const issuer = await createAuthority('Sitehand stand-in operator', root);
  const trustFile = join(folder, 'operator-root.pem');
  await writeFile(trustFile, root.certificate.toString());

  async function answerFor(call: Call, order: Order): Promise<Reply> {
    const waitedMs = call.orderId ? clock.now().getTime() - order.takenAt : 0;
    if (operator.answer === 'never' || waitedMs < delayMs) {
      return statusReply(call, order, call.orderId ? [504, 'OUTSTANDING'] : [100, 'REQUEST_OK']);
    }
    if (operator.answer === 'rejected') return faultReply(call, 401, 'USER_CANCEL');
    if (operator.answer === 'failed') return faultReply(call, 209, 'OTA_ERROR');
    return statusReply(call, order, [500, 'SIGNATURE'], await operator.sign(order));
  }

  async function reply(call: Call): Promise<Reply> {
    const { apId, password, orderId, phone, text } = call;
    if (apId !== operator.env.MSS_AP_ID || password !== operator.env.MSS_AP_PASSWORD) {
      return faultReply(call, 104, 'UNAUTHORIZED_ACCESS');
    }
    if (orderId) {
      const order = operator.orders.find(({ id }) => id === orderId);
      return order ? answerFor(call, order) : faultReply(call, 101, 'WRONG_PARAM');
    }
    const subscriber = await subscriberOf(phone);
    if (!subscriber) return faultReply(call, 105, 'UNKNOWN_CLIENT');
    const order = { ...subscriber, id: randomUUID(), phone, text, takenAt: clock.now().getTime() };
    operator.orders.push(order);
    return answerFor(call, order);
  }

  const app = express().use(express.text({ type: '*/*' }));
  app.post(['/sign', '/status'], async (req, res) => {
    const { status, xml } = await operator.reply(readCall(req.body as string));
    res.status(status).type('text/xml').send(xml);
  });
  app.get(answerPath, (_req, res) => res.type('text').send(operator.answer));
  app.put(answerPath, (req, res) => {
    operator.answer = operatorAnswers.find((answer) => answer === req.body) ?? operator.answer;
    res.type('text').send(operator.answer);
  });
  const http = app.listen(0, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

  const operator: Operator = {
    answer: 'signed',
    orders: [],
    issuer,
    env: {
      MSS_SIGN_URL: `${url}/sign`,
      MSS_STATUS_URL: `${url}/status`,
      MSS_AP_ID: 'urn:sitehand',
      MSS_AP_PASSWORD: randomUUID(),
      MSS_TRUST_FILE: trustFile,
    },
    sign: async (order) => signText(await createSigner(order, { issuer }), order.text),
    reply,
    url,
    async stop() {
      const closed = once(http.close(), 'close');
      http.closeAllConnections();
      await closed;
    },
  };
  return operator;
}
