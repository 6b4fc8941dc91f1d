import { X509Certificate } from 'node:crypto';
import type { BitString } from 'asn1js';
import { Certificate, type BasicConstraints } from 'pkijs';

const extensionIds = {
  keyUsage: '2.5.29.15',
  subjectAltName: '2.5.29.17',
  basicConstraints: '2.5.29.19',
  certificatePolicies: '2.5.29.32',
  extendedKeyUsage: '2.5.29.37',
};
const serialNumberId = '2.5.4.5';
const keyUsageBits = { digitalSignature: 0x80, nonRepudiation: 0x40 };

export type KeyUsage = keyof typeof keyUsageBits;

export function readCertificates(pem: string): Certificate[] {
  const blocks = pem.match(/-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g);
  if (!blocks) throw new Error('it holds none');
  return blocks.map((block) => Certificate.fromBER(new X509Certificate(block).raw));
}

export function pemOf(certificate: Certificate): string {
  return new X509Certificate(Buffer.from(certificate.toSchema().toBER())).toString();
}

function extensionOf<Value>({ extensions }: Certificate, id: string): Value | undefined {
  return extensions?.find(({ extnID }) => extnID === id)?.parsedValue as Value | undefined;
}

export function subjectSerialOf({ subject }: Certificate): string | undefined {
  return subject.typesAndValues.find(({ type }) => type === serialNumberId)?.value.valueBlock.value;
}

export function isValidAt({ notBefore, notAfter }: Certificate, at: Date): boolean {
  return notBefore.value <= at && at <= notAfter.value;
}

/** A critical extension that we do not know may forbid this very use. */
export function isMeantFor(certificate: Certificate, usage: KeyUsage): boolean {
  const known = Object.values(extensionIds);
  const bits = extensionOf<BitString>(certificate, extensionIds.keyUsage)?.valueBlock.valueHexView;
  return (
    ((bits?.[0] ?? 0) & keyUsageBits[usage]) !== 0 &&
    !certificate.extensions?.some(({ critical, extnID }) => critical && !known.includes(extnID))
  );
}

/** The signer's certificate comes first. pkijs leaves this check out. */
export function keepsPathLengths([, ...authorities]: Certificate[]): boolean {
  return authorities.every((authority, authoritiesBelow) => {
    const constraints = extensionOf<BasicConstraints>(authority, extensionIds.basicConstraints);
    const limit = constraints?.pathLenConstraint;
    return typeof limit !== 'number' || authoritiesBelow <= limit;
  });
}
