import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';
import { mssNamespace } from './messages.ts';

/** A status and a SOAP fault alike. A fault has only the first two. */
export interface Reply {
  code: string;
  /** The operator's own words, which may quote our request. */
  words: string;
  callId?: string;
  phone?: string;
  providerTxnId?: string;
  takenBy?: Record<string, string>;
  signature?: string;
}

function first(
  within: Document | Element | undefined,
  name: string,
  ns = '*',
): Element | undefined {
  return within?.getElementsByTagNameNS(ns, name)[0];
}

function textOf(element: Element | undefined): string | undefined {
  return element?.textContent?.trim() || undefined;
}

function readFault(fault: Element): Reply {
  const code = textOf(first(first(fault, 'Subcode'), 'Value') ?? first(fault, 'faultcode'));
  const parts = ['Reason', 'faultstring', 'detail'].map((name) => textOf(first(fault, name)));
  return { code: /\d+$/.exec(code ?? '')?.[0] ?? 'unknown', words: parts.join(' ') };
}

function readStatus(body: Element | undefined): Reply | undefined {
  const field = (name: string): Element | undefined => first(body, name, mssNamespace);
  const code = field('StatusCode')?.getAttribute('Value')?.trim();
  if (!code || !/^\d+$/.test(code)) return undefined;

  const operator = ['DNSName', 'URI'].flatMap((name) => {
    const value = textOf(first(field('MSSP_ID'), name, mssNamespace));
    return value ? [[name, value] as const] : [];
  });
  return {
    code,
    words: textOf(field('StatusMessage')) ?? '',
    callId: field('AP_Info')?.getAttribute('AP_TransID') ?? '',
    phone: textOf(field('MSISDN')),
    providerTxnId: first(body, 'MSS_SignatureResp')?.getAttribute('MSSP_TransID') || undefined,
    takenBy: operator.length > 0 ? Object.fromEntries(operator) : undefined,
    signature: textOf(field('Base64Signature')),
  };
}

/** Undefined for anything else, such as a proxy's error page. */
export function readReply(xml: string): Reply | undefined {
  let document: Document;
  try {
    document = new DOMParser({ onError: onErrorStopParsing }).parseFromString(
      xml.trim(),
      'text/xml',
    );
  } catch {
    // The parser's error quotes the reply, and replies repeat our password.
    return undefined;
  }
  const body = first(document, 'Body');
  const fault = first(body, 'Fault');
  return fault ? readFault(fault) : readStatus(body);
}
