import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { afterAll, expect, test } from 'vitest';
import { startOperator } from '../../../../dev/operator/operator.ts';
import { faultReply, statusReply } from '../../../../dev/operator/soap.ts';
import { clientOf } from '../../../../dev/operator/wiring.ts';
import { systemClock as clock } from '../../parts.ts';
import { signatureRequest, statusQuery } from './messages.ts';
import { mssSettings } from './settings.ts';

const folder = await mkdtemp(join(tmpdir(), 'sitehand-operator-'));
const operator = await startOperator({ clock, folder, subscriberOf: async () => {}, delayMs: 0 });
afterAll(() => operator.stop().then(() => rm(folder, { recursive: true })));

const order = { phone: '+9995550104417', signerSerial: 'TEST-1', signedText: 'Ş <&>"' };
const taken = { id: 'h1', phone: order.phone };
const settings = (env = {}) => mssSettings.parse({ ...operator.env, ...env });

function answerTo(reply, env = {}) {
  operator.reply = async (call) => reply(call);
  return clientOf(operator, clock, env).send(order, AbortSignal.timeout(20_000));
}

function outline(xml: string) {
  const elements = new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName('*');
  return [...elements].map(({ tagName }) => tagName.replace('mss:', '.')).join(' ');
}

test("a request has the standard's order, and only the parts that are set", () => {
  const plain = signatureRequest(settings(), order, new Date());
  const full = signatureRequest(
    settings({
      ...{ MSS_SOAP_VERSION: '1.1', MSS_WRAPPER_NAMESPACE: 'urn:wrapper', MSS_LANGUAGE: 'EN' },
      ...{ MSS_MSSP_URI: 'urn:mssp', MSS_PROFILE: 'urn:profile', MSS_FORMAT: 'urn:format' },
    }),
    order,
    new Date(),
  );

  expect(outline(plain.body)).toBe(
    'soap:Envelope soap:Body MSS_Signature .MSS_SignatureReq .AP_Info .MSSP_Info .MSSP_ID' +
      ' .MobileUser .MSISDN .DataToBeSigned',
  );
  expect(outline(full.body)).toBe(
    'soap:Envelope soap:Body op:MSS_Signature MSS_SignatureReq .AP_Info .MSSP_Info .MSSP_ID .URI' +
      ' .MobileUser .MSISDN .DataToBeSigned .SignatureProfile .mssURI' +
      ' .AdditionalServices .Service .Description .mssURI fi:UserLang .MSS_Format .mssURI',
  );
  expect(plain.body).toContain('>Ş &lt;&amp;&gt;"<');
  expect(plain.headers['content-type']).toMatch(/^application\/soap\+xml/);
  expect(full.headers).toEqual({ 'content-type': 'text/xml; charset=utf-8', soapaction: '""' });
  expect(plain.callId).not.toBe(full.callId);
});

test('a poll names the order and whoever took it', async () => {
  const { ticket } = await answerTo((call) => statusReply(call, taken, [100, 'OK']));
  expect(statusQuery(settings(), ticket, new Date()).body).toMatch(
    /MSSP_TransID="h1".*<mss:URI>urn:sitehand:stand-in</,
  );
});

test.each([
  [401, 'rejected', 'Cancelled on the phone'],
  [208, 'timeout', 'expired'],
  [105, 'failed', 'no active mobile signature'],
  [402, 'failed', 'blocked'],
  [501, 'failed', 'revoked'],
  [500, 'failed', 'no readable signature'],
  [101, 'failed', '(code 101), contact IT'],
])('code %i is %s, as a status and as a fault in either SOAP', async (code, result, reason) => {
  const expected = { result, reason: expect.stringContaining(reason), operatorCode: `${code}` };
  const fault = (call) => faultReply(call, code, 'NAME');
  expect(await answerTo(fault)).toMatchObject(expected);
  expect(await answerTo(fault, { MSS_SOAP_VERSION: '1.1' })).toMatchObject(expected);
  expect(await answerTo((call) => statusReply(call, taken, [code, 'NAME']))).toMatchObject(
    expected,
  );
});

test.each([
  ['pending', 'a byte-order mark', (xml) => `\ufeff${xml}`],
  ['pending', 'the national form of the number', (xml) => xml.replace('+999', '0')],
  ['failed', 'another number', (xml) => xml.replace('4417<', '4418<')],
  ['failed', "another call's id", (xml) => xml.replace('AP_TransID="', 'AP_TransID="X')],
])('a reply is %s with %s', async (result, _, change) => {
  const reply = (call) => ({
    status: 200,
    xml: change(statusReply(call, taken, [504, 'WAIT']).xml),
  });
  expect((await answerTo(reply)).result).toBe(result);
});

test('an endless reply is broken off', async () => {
  await expect(answerTo(() => ({ status: 200, xml: ' '.repeat(2 ** 20) }))).rejects.toThrow(/size/);
});

test.each([
  ['MSS_SIGN_URL', 'http://operator.example/sign'],
  ['MSS_STATUS_URL', 'operator'],
  ['MSS_TRUST_FILE', join(folder, 'missing.pem')],
  ['MSS_CLIENT_CERT_FILE', operator.env.MSS_TRUST_FILE],
  ['MSS_POLL_S', 'often'],
  ['MSS_TEXT_LENGTH', '80'],
])('a bad %s is named', (name, value) => {
  const { error } = mssSettings.safeParse({ ...operator.env, [name]: value });
  expect(error.issues.map(({ path }) => path[0])).toEqual([name]);
});
