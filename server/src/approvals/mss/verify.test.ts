import 'reflect-metadata';
import { Extension, KeyUsageFlags, KeyUsagesExtension } from '@peculiar/x509';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAuthority, createSigner, signText } from '../../../../dev/operator/keys.ts';
import { readCertificates } from './certificates.ts';
import { verifySignature } from './verify.ts';

const root = await createAuthority('Root');
const issuer = await createAuthority('Issuer', root);
const person = { fullName: 'Işıl Öz', signerSerial: 'TEST-1', signedText: 'Sign "Çatı"?' };
const signer = await createSigner(person, { issuer });

const verify = (cms: string, { trusted = [root], keyUsage = 'nonRepudiation' } = {}) => {
  const authorities = readCertificates(trusted.map(({ certificate }) => certificate).join('\n'));
  return verifySignature(cms, person, { authorities, keyUsage }, new Date());
};
const signedUnder = async (options) =>
  signText(await createSigner(person, { issuer, ...options }), person.signedText);

const rsa = {
  name: 'RSASSA-PKCS1-v1_5',
  modulusLength: 2048,
  publicExponent: new Uint8Array([1, 0, 1]),
  hash: 'SHA-256',
};
const good = await signText(signer, person.signedText);
const bare = await signText({ ...signer, above: [] }, person.signedText);
const forLogin = [new KeyUsagesExtension(KeyUsageFlags.digitalSignature, true)];
const restricted = [
  new KeyUsagesExtension(KeyUsageFlags.nonRepudiation, true),
  new Extension('2.999.1', true, new Uint8Array([5, 0])),
];

test.each([
  ['P-256', good, {}],
  ['RSA', await signedUnder({ algorithm: rsa }), {}],
  ['wrapped base64', good.replace(/.{64}/g, '$&\r\n'), {}],
  ['detached content', await signText(signer, person.signedText, { detached: true }), {}],
  ['its issuer only in our file', bare, { trusted: [issuer, root] }],
  [
    'an agreed key usage',
    await signedUnder({ extensions: forLogin }),
    { keyUsage: 'digitalSignature' },
  ],
])('a signature with %s counts, and its chain is kept', async (_, cms, policy) => {
  const verdict = await verify(cms, policy);
  expect(verdict).toMatchObject({ result: 'signed', signatureBlob: cms.replace(/\s/g, '') });
  expect(verdict.certificates.slice(1).map((pem) => pem.trim())).toEqual(signer.above.map(String));
});

test('an issuer can be trusted without its root', async () => {
  expect((await verify(good, { trusted: [issuer] })).certificates).toHaveLength(2);
});

test.each([
  ['no readable signature', btoa('Lorem ipsum')],
  ['no readable signature', ''],
  ['does not match', await signText(signer, 'Other', { detached: true })],
  ['does not match', await signText({ ...signer, key: root.key }, person.signedText)],
  ['outdated algorithm', await signText(signer, person.signedText, { hash: 'SHA-1' })],
  ['not meant for signing', await signedUnder({ extensions: forLogin })],
  ['not meant for signing', await signedUnder({ extensions: restricted })],
  ['not from a trusted', bare],
  ['not from a trusted', await signedUnder({ issuer: undefined })],
  ['not from a trusted', await signedUnder({ issuer: await createAuthority('Root') })],
  ['not from a trusted', await signedUnder({ issuer: await createAuthority('Too deep', issuer) })],
  ['not from a trusted', await signedUnder({ issuer: signer })],
])('refused as "%s" (case %#)', async (reason, cms) => {
  expect(await verify(cms)).toEqual({ result: 'failed', reason: expect.stringContaining(reason) });
});

test('a damaged signature never throws, and never counts under another certificate', async () => {
  const { length } = Buffer.from(good, 'base64');
  const damage = fc.asyncProperty(fc.nat(length - 1), fc.nat(7), async (position, bit) => {
    const bytes = Buffer.from(good, 'base64');
    bytes[position] ^= 1 << bit;
    if ((await verify(bytes.toString('base64'))).result === 'failed') return;
    expect(bytes.includes(Buffer.from(signer.certificate.publicKey.rawData))).toBe(true);
    expect(bytes.includes(person.signedText)).toBe(true);
  });
  await fc.assert(damage, { seed: 6, numRuns: 60 });
});
