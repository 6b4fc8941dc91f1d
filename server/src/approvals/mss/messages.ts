import { randomUUID } from 'node:crypto';
import { signingLimitS } from '@sitehand/core';
import { DOMImplementation, XMLSerializer, type Element } from '@xmldom/xmldom';
import type { SignatureOrder, Ticket } from '../signature-provider.ts';
import type { MssSettings } from './settings.ts';

export const mssNamespace = 'http://uri.etsi.org/TS102204/v1.1.2#';
const ficomNamespace = 'http://mss.ficom.fi/TS102204/v1.0.0#';
const soapNamespaces = {
  '1.1': 'http://schemas.xmlsoap.org/soap/envelope/',
  '1.2': 'http://www.w3.org/2003/05/soap-envelope',
};

export interface Message {
  url: string;
  headers: Record<string, string>;
  body: string;
  /** New for every call. The reply repeats it. */
  callId: string;
}

/** An undefined child is left out. */
type Tree = [name: string, attributes: Record<string, string>, ...children: Child[]];
type Child = Tree | string | undefined;

function serialize(tree: Tree, namespaces: Record<string, string | undefined>): string {
  const document = new DOMImplementation().createDocument(null, '');
  function build([name, attributes, ...children]: Tree): Element {
    const element = document.createElementNS(namespaces[name.split(':')[0]!] ?? null, name);
    for (const [key, value] of Object.entries(attributes)) element.setAttribute(key, value);
    for (const child of children.filter((each) => each !== undefined)) {
      element.appendChild(Array.isArray(child) ? build(child) : document.createTextNode(child));
    }
    return element;
  }
  return new XMLSerializer().serializeToString(build(tree));
}

function envelope(
  settings: MssSettings,
  { url, operation, takenBy }: { url: string; operation: string; takenBy?: Ticket['takenBy'] },
  [name, attributes, ...children]: Tree,
  now: Date,
): Message {
  const { MSS_SOAP_VERSION: version, MSS_WRAPPER_NAMESPACE: wrapper, MSS_MSSP_URI: URI } = settings;
  // An XML name cannot begin with a digit.
  const callId = `S${randomUUID().replaceAll('-', '').slice(1)}`;
  const account = { AP_ID: settings.MSS_AP_ID, AP_PWD: settings.MSS_AP_PASSWORD };
  const operator = Object.entries(takenBy ?? (URI ? { URI } : {})).map(([key, value]): Tree => [
    `mss:${key}`,
    {},
    value,
  ]);
  // Operators put either the wrapper or the message in a namespace, never both.
  const message: Tree = [
    wrapper ? name : `mss:${name}`,
    { MajorVersion: '1', MinorVersion: '1', ...attributes },
    ['mss:AP_Info', { ...account, AP_TransID: callId, Instant: now.toISOString() }],
    ['mss:MSSP_Info', {}, ['mss:MSSP_ID', {}, ...operator]],
    ...children,
  ];
  const xml = serialize(
    [
      'soap:Envelope',
      {},
      ['soap:Body', {}, [wrapper ? `op:${operation}` : operation, {}, message]],
    ],
    { soap: soapNamespaces[version], op: wrapper, mss: mssNamespace, fi: ficomNamespace },
  );
  const headers: Message['headers'] =
    version === '1.1'
      ? { 'content-type': 'text/xml; charset=utf-8', soapaction: '""' }
      : { 'content-type': `application/soap+xml; charset=utf-8; action="#${operation}"` };
  return { url, headers, callId, body: `<?xml version="1.0" encoding="UTF-8"?>${xml}` };
}

function named(name: string, uri: string | undefined): Child {
  return uri && [name, {}, ['mss:mssURI', {}, uri]];
}

function languageService(language: string | undefined): Child {
  const description = named('mss:Description', `${ficomNamespace}userLang`);
  const service: Tree = ['mss:Service', {}, description, ['fi:UserLang', {}, language]];
  return language && ['mss:AdditionalServices', {}, service];
}

export function signatureRequest(settings: MssSettings, order: SignatureOrder, now: Date): Message {
  const request: Tree = [
    'MSS_SignatureReq',
    { MessagingMode: 'asynchClientServer', TimeOut: String(signingLimitS) },
    ['mss:MobileUser', {}, ['mss:MSISDN', {}, order.phone]],
    ['mss:DataToBeSigned', { MimeType: 'text/plain', Encoding: 'UTF-8' }, order.signedText],
    named('mss:SignatureProfile', settings.MSS_PROFILE),
    languageService(settings.MSS_LANGUAGE),
    named('mss:MSS_Format', settings.MSS_FORMAT),
  ];
  const address = { url: settings.MSS_SIGN_URL, operation: 'MSS_Signature' };
  return envelope(settings, address, request, now);
}

export function statusQuery(settings: MssSettings, ticket: Ticket, now: Date): Message {
  const { providerTxnId, takenBy } = ticket;
  const address = { url: settings.MSS_STATUS_URL, operation: 'MSS_StatusQuery', takenBy };
  return envelope(settings, address, ['MSS_StatusReq', { MSSP_TransID: providerTxnId }], now);
}
