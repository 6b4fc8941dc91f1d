import 'reflect-metadata';
import { createHash, subtle, type webcrypto } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { ObjectIdentifier, OctetString } from 'asn1js';
import * as pkijs from 'pkijs';

/** A key that was made here, with its certificate and those of the authorities above it. */
export interface Identity {
  key: webcrypto.CryptoKey;
  certificate: x509.X509Certificate;
  above: x509.X509Certificate[];
}

interface Issuing {
  /** Without one, the certificate is self-signed. */
  issuer?: Identity;
  notAfter?: Date;
  extensions?: x509.Extension[];
  algorithm?: webcrypto.EcKeyGenParams | webcrypto.RsaHashedKeyGenParams;
}

const { keyCertSign, nonRepudiation } = x509.KeyUsageFlags;

async function issue(subject: Record<string, string>, options: Issuing): Promise<Identity> {
  const { issuer, extensions, notAfter = new Date('2100-01-01') } = options;
  const { algorithm = { name: 'ECDSA', namedCurve: 'P-256' } } = options;
  const { privateKey, publicKey } = await subtle.generateKey(algorithm, true, ['sign', 'verify']);
  const name = new x509.Name(
    Object.entries(subject).map(([field, utf8String]) => ({ [field]: [{ utf8String }] })),
  );
  const certificate = await x509.X509CertificateGenerator.create({
    ...{ publicKey, extensions, notAfter },
    notBefore: new Date('2000-01-01'),
    subject: name,
    issuer: issuer?.certificate.subjectName ?? name,
    signingKey: issuer?.key ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
  });
  const above = issuer ? [issuer.certificate, ...issuer.above] : [];
  return { key: privateKey, certificate, above };
}

export function createAuthority(name: string, issuer?: Identity): Promise<Identity> {
  const extensions = [
    new x509.BasicConstraintsExtension(true, issuer ? 0 : undefined, true),
    new x509.KeyUsagesExtension(keyCertSign, true),
  ];
  return issue({ CN: name }, { issuer, extensions });
}

export interface Subscriber {
  fullName: string;
  signerSerial: string;
}

export function createSigner(person: Subscriber, options: Issuing): Promise<Identity> {
  const extensions = [new x509.KeyUsagesExtension(nonRepudiation, true)];
  return issue({ CN: person.fullName, '2.5.4.5': person.signerSerial }, { extensions, ...options });
}

/** A CMS in base64 with the text embedded, as a SIM card and its operator would make it. */
export async function signText(
  { key, certificate, above }: Identity,
  text: string,
  { hash = 'SHA-256', detached = false } = {},
): Promise<string> {
  const [own, ...others] = [certificate, ...above].map(({ rawData }) =>
    pkijs.Certificate.fromBER(rawData),
  ) as [pkijs.Certificate];
  const contentType = new ObjectIdentifier({ value: pkijs.ContentInfo.DATA });
  const digest = new OctetString({ valueHex: createHash(hash).update(text).digest() });
  const attributes = [
    new pkijs.Attribute({ type: '1.2.840.113549.1.9.3', values: [contentType] }),
    new pkijs.Attribute({ type: '1.2.840.113549.1.9.4', values: [digest] }),
  ];
  const cms = new pkijs.SignedData({
    version: 1,
    certificates: [own, ...others],
    encapContentInfo: new pkijs.EncapsulatedContentInfo({
      eContentType: pkijs.ContentInfo.DATA,
      ...(!detached && { eContent: new OctetString({ valueHex: new TextEncoder().encode(text) }) }),
    }),
    signerInfos: [
      new pkijs.SignerInfo({
        version: 1,
        sid: new pkijs.IssuerAndSerialNumber({
          issuer: own.issuer,
          serialNumber: own.serialNumber,
        }),
        signedAttrs: new pkijs.SignedAndUnsignedAttributes({ type: 0, attributes }),
      }),
    ],
  });
  await cms.sign(key, 0, hash);
  const content: unknown = cms.toSchema();
  const info = new pkijs.ContentInfo({ contentType: pkijs.ContentInfo.SIGNED_DATA, content });
  return Buffer.from(info.toSchema().toBER()).toString('base64');
}
