import {
  ContentInfo,
  getHashAlgorithm,
  SignedData,
  type Certificate,
  type FindIssuerCallback,
} from 'pkijs';
import type { SignatureOrder } from '../signature-provider.ts';
import {
  isMeantFor,
  isValidAt,
  keepsPathLengths,
  pemOf,
  subjectSerialOf,
  type KeyUsage,
} from './certificates.ts';

interface Policy {
  authorities: Certificate[];
  keyUsage: KeyUsage;
}

type Verdict =
  | { result: 'signed'; signatureBlob: string; certificates: string[] }
  | { result: 'failed'; reason: string };

// SHA-256, SHA-384 and SHA-512.
const strongDigests = [1, 2, 3].map((last) => `2.16.840.1.101.3.4.2.${last}`);
const maxIssuerSearches = 20;

function failed(problem: string): Verdict {
  return { result: 'failed', reason: `${problem}, contact IT` };
}

function readCms(der: Buffer<ArrayBuffer>): SignedData | undefined {
  try {
    const cms = new SignedData({ schema: ContentInfo.fromBER(der).content as unknown });
    const isPlainData = cms.encapContentInfo.eContentType === SignedData.ID_DATA;
    return isPlainData && cms.signerInfos.length === 1 ? cms : undefined;
  } catch {
    return undefined;
  }
}

function isStrong({ signerInfos }: SignedData): boolean {
  return signerInfos.every(
    ({ digestAlgorithm, signatureAlgorithm }) =>
      strongDigests.includes(digestAlgorithm.algorithmId) &&
      getHashAlgorithm(signatureAlgorithm) !== 'SHA-1',
  );
}

/** From the signer's certificate up to the highest authority that we were given. */
async function trustedChain(
  cms: SignedData,
  data: ArrayBuffer,
  authorities: Certificate[],
  at: Date,
): Promise<Certificate[] | undefined> {
  const trustedCerts = authorities.filter(
    ({ issuer, subject }) =>
      issuer.isEqual(subject) || !authorities.some((other) => other.subject.isEqual(issuer)),
  );
  // Some operators send only the signer's own certificate.
  cms.certificates?.push(...authorities);
  // pkijs would search for ever between two authorities that certify each other.
  let searches = 0;
  const findIssuer: FindIssuerCallback = async (certificate, engine, crypto) =>
    ++searches > maxIssuerSearches ? [] : engine.defaultFindIssuer(certificate, engine, crypto);

  const chain = { checkChain: true, checkDate: at, trustedCerts, findIssuer };
  return cms.verify({ signer: 0, data, extendedMode: true, ...chain }).then(
    ({ certificatePath }) => certificatePath,
    () => undefined,
  );
}

/** Whether a CMS in base64 is this person's signature over this text, as of `at`. */
export async function verifySignature(
  base64: string,
  order: Pick<SignatureOrder, 'signedText' | 'signerSerial'>,
  { authorities, keyUsage }: Policy,
  at: Date,
): Promise<Verdict> {
  const der = Buffer.from(base64, 'base64');
  const cms = readCms(der);
  if (!cms) return failed('The operator sent no readable signature');

  // Where content is embedded, pkijs verifies that and ignores what it is handed.
  const text = new TextEncoder().encode(order.signedText);
  const embedded = cms.encapContentInfo.eContent;
  if (embedded && !Buffer.from(embedded.getValue()).equals(text)) {
    return failed('The signature is for something else');
  }
  const checked = await cms
    .verify({ signer: 0, data: text.buffer, extendedMode: true })
    .catch(() => undefined);
  const signer = checked?.signatureVerified && checked.signerCertificate;
  if (!signer) return failed('The signature does not match');
  if (!isStrong(cms)) return failed('The signature uses an outdated algorithm');

  if (subjectSerialOf(signer) !== order.signerSerial) {
    return failed('The certificate is not the one registered for this account');
  }
  if (!isValidAt(signer, at)) return failed('The certificate has expired or is not yet valid');
  if (!isMeantFor(signer, keyUsage)) return failed('The certificate is not meant for signing');

  const chain = await trustedChain(cms, text.buffer, authorities, at);
  if (chain?.[0] !== signer || !keepsPathLengths(chain)) {
    return failed('The certificate is not from a trusted authority');
  }
  return {
    result: 'signed',
    signatureBlob: der.toString('base64'),
    certificates: chain.map(pemOf),
  };
}
