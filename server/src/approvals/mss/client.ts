import { excerpt } from '@sitehand/core';
import { Agent, request } from 'undici';
import type { Clock } from '../../parts.ts';
import type {
  ProviderAnswer,
  SignatureOrder,
  SignatureProvider,
  Ticket,
} from '../signature-provider.ts';
import { outcomeOfCode, signatureCodes, waitingCodes } from './codes.ts';
import { signatureRequest, statusQuery, type Message } from './messages.ts';
import { readReply, type Reply } from './reply.ts';
import type { MssSettings } from './settings.ts';
import { verifySignature } from './verify.ts';

const maxReplyBytes = 256 * 1024;

/** An operator may repeat a number with or without its country code. */
function subscriberDigits(phone: string): string {
  return phone.replace(/\D/g, '').slice(-8);
}

function answers(reply: Reply, message: Message, order: SignatureOrder): boolean {
  const { callId = message.callId, phone = order.phone } = reply;
  return callId === message.callId && subscriberDigits(phone) === subscriberDigits(order.phone);
}

/** A fault may name the password, or quote the request that carried it. */
function withoutPassword(words: string, password: string): string {
  const blanked = words.replaceAll(password, '***').replace(/AP_PWD\s*=.*/s, '***');
  return excerpt(blanked.replace(/\p{C}/gu, ' '), 500);
}

/** An ETSI TS 102 204 client in text mode, which polls for the answer. */
export function createMssProvider(settings: MssSettings, clock: Clock): SignatureProvider {
  const policy = { authorities: settings.MSS_TRUST_FILE, keyUsage: settings.MSS_KEY_USAGE };
  const dispatcher = new Agent({
    connect: { secureContext: settings.MSS_CLIENT_CERT_FILE },
    maxResponseSize: maxReplyBytes,
  });

  async function post({ url, headers, body }: Message, signal: AbortSignal): Promise<Reply> {
    const response = await request(url, { method: 'POST', headers, body, dispatcher, signal });
    // A cancel comes as a fault under HTTP 500, so the body is read whatever the status.
    const reply = readReply(await response.body.text());
    if (reply) return reply;
    throw new Error(`The operator answered HTTP ${response.statusCode} without a SOAP reply`);
  }

  async function exchange(
    message: Message,
    order: SignatureOrder,
    signal: AbortSignal,
    ticket?: Ticket,
  ): Promise<ProviderAnswer> {
    const reply = await post(message, signal);
    if (!answers(reply, message, order)) {
      return { result: 'failed', reason: 'The operator answered another request, contact IT' };
    }
    const { providerTxnId, takenBy } = ticket ?? reply;
    if (waitingCodes.includes(reply.code) && providerTxnId) {
      return { result: 'pending', ticket: { providerTxnId, takenBy } };
    }
    const outcome = signatureCodes.includes(reply.code)
      ? await verifySignature(reply.signature ?? '', order, policy, clock.now())
      : outcomeOfCode(reply.code);
    const operatorReply = withoutPassword(reply.words, settings.MSS_AP_PASSWORD);
    return { ...outcome, providerTxnId, operatorCode: reply.code, operatorReply };
  }

  return {
    handset: { prefix: settings.MSS_TEXT_PREFIX, maxLength: settings.MSS_TEXT_LENGTH },
    pollMs: settings.MSS_POLL_S * 1000,
    send: (order, signal) =>
      exchange(signatureRequest(settings, order, clock.now()), order, signal),
    ask: (order, ticket, signal) =>
      exchange(statusQuery(settings, ticket, clock.now()), order, signal, ticket),
  };
}
