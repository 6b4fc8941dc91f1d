import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mayDecideDocument } from './deciding.ts';
import { textToSign } from './signing-text.ts';

const now = new Date('2027-03-10T09:00:00Z');
const document = { status: 'pending', expiresAt: null, approverIds: ['a', 'b'], signedIds: ['b'] };

test.each([
  ['a', {}, undefined],
  ['a', { expiresAt: '2027-03-10T09:00:01Z' }, undefined],
  ['a', { expiresAt: now }, 'not_pending'],
  ['a', { status: 'rejected' }, 'not_pending'],
  ['b', {}, 'already_signed'],
  ['c', {}, 'not_approver'],
])('%s deciding a document with %o is refused as %s', (person, changes, code) => {
  expect(mayDecideDocument({ ...document, ...changes }, person, now).code).toBe(code);
});

test('whatever the title, the text fits the handset and ends in the reference and whole hash', () => {
  const sha256 = 'ab'.repeat(32);
  const titles = fc.string({ unit: 'binary', maxLength: 200, size: 'max' });
  const fits = fc.property(titles, fc.integer({ min: 110, max: 239 }), (title, maxLength) => {
    const text = textToSign({ title: `\u202e\v${title}`, sha256 }, '0a1b2c3d-ffff', {
      prefix: 'Acme:',
      maxLength,
    });
    expect([...text].length).toBeLessThanOrEqual(maxLength);
    expect(text).toMatch(/^Acme: Sign "[^\p{Cc}\p{Cf}]*"\? Ref 0A1B-2C3D SHA-256 (ab){32}$/u);
  });
  fc.assert(fits, { seed: 6 });
});
