import { DOMParser, onWarningStopParsing, XMLSerializer, type Element } from '@xmldom/xmldom';

// Written apart from the server's client, so that the two cannot share a mistake by sharing code.
const mss = 'http://uri.etsi.org/TS102204/v1.1.2#';
const soap12 = 'http://www.w3.org/2003/05/soap-envelope';

export interface Call {
  soapNamespace: string;
  apId: string;
  password: string;
  /** As XML. Real operators repeat it in the reply, password and all. */
  apInfo: string;
  /** A status query names an order; a signature request has a phone and a text. */
  orderId: string;
  phone: string;
  text: string;
}

export interface Reply {
  status: number;
  xml: string;
}

export function readCall(xml: string): Call {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const document = parser.parseFromString(xml, 'text/xml');
  const find = (name: string, namespace = mss): Element | undefined =>
    document.getElementsByTagNameNS(namespace, name)[0];
  const apInfo = find('AP_Info');
  if (!apInfo) throw new Error('The message has no AP_Info');
  return {
    soapNamespace: document.documentElement?.namespaceURI ?? soap12,
    apId: apInfo.getAttribute('AP_ID') ?? '',
    password: apInfo.getAttribute('AP_PWD') ?? '',
    apInfo: new XMLSerializer().serializeToString(apInfo),
    orderId: find('MSS_StatusReq', '*')?.getAttribute('MSSP_TransID') ?? '',
    phone: find('MSISDN')?.textContent ?? '',
    text: find('DataToBeSigned')?.textContent ?? '',
  };
}

function envelope({ soapNamespace }: Call, body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
    <s:Envelope xmlns:s="${soapNamespace}" xmlns:mss="${mss}"><s:Body>${body}</s:Body></s:Envelope>`;
}

export function faultReply(call: Call, code: number, name: string): Reply {
  const fault =
    call.soapNamespace === soap12
      ? `<s:Code>
           <s:Value>s:Receiver</s:Value><s:Subcode><s:Value>mss:_${code}</s:Value></s:Subcode>
         </s:Code>
         <s:Reason><s:Text xml:lang="en">${name}</s:Text></s:Reason>`
      : `<faultcode>mss:_${code}</faultcode><faultstring>${name}</faultstring>`;
  return { status: 500, xml: envelope(call, `<s:Fault>${fault}</s:Fault>`) };
}

export function statusReply(
  call: Call,
  order: { id: string; phone: string },
  [code, name]: [number, string],
  signature?: string,
): Reply {
  const [wrapper, message, orderId] = call.orderId
    ? ['MSS_StatusQueryResponse', 'mss:MSS_StatusResp', '']
    : ['MSS_SignatureResponse', 'mss:MSS_SignatureResp', `MSSP_TransID="${order.id}"`];
  const attached = `<mss:Base64Signature>${signature}</mss:Base64Signature>`;
  const body = `
    <${wrapper}><${message} MajorVersion="1" MinorVersion="1" ${orderId}>
      ${call.apInfo}
      <mss:MSSP_Info>
        <mss:MSSP_ID><mss:URI>urn:sitehand:stand-in</mss:URI></mss:MSSP_ID>
      </mss:MSSP_Info>
      <mss:MobileUser><mss:MSISDN>${order.phone}</mss:MSISDN></mss:MobileUser>
      ${signature ? `<mss:MSS_Signature>${attached}</mss:MSS_Signature>` : ''}
      <mss:Status>
        <mss:StatusCode Value="${code}"/><mss:StatusMessage>${name}</mss:StatusMessage>
      </mss:Status>
    </${message}></${wrapper}>`;
  return { status: 200, xml: envelope(call, body) };
}
