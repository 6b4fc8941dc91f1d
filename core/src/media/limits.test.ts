import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bytesPerMb } from '../contract/fields.ts';
import { checkMediaSet, checkMediaSize, checkVideoLength, mediaKinds } from './limits.ts';

test('a record carries up to four photos or one video, in any order', () => {
  const allowed = /^(p{0,4}|v)$/;
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...mediaKinds), { maxLength: 6 }), (kinds) => {
      expect(checkMediaSet(kinds).ok).toBe(allowed.test(kinds.map((kind) => kind[0]).join('')));
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['photo', 5],
  ['video', 50],
] as const)('a %s of %d MB passes, and one byte more reads as over the limit', (kind, mb) => {
  expect(checkMediaSize(kind, mb * bytesPerMb).ok).toBe(true);
  expect(checkMediaSize(kind, mb * bytesPerMb + 1)).toMatchObject({
    message: `The ${kind} is ${mb}.1 MB. The limit is ${mb} MB`,
  });
});

test.each([
  [0.1, { durationS: 1 }],
  [60.49, { durationS: 60 }],
  [60.5, { message: 'The video is 61 s long. The limit is 60 s' }],
])('a video of %d s', (seconds, expected) => {
  expect(checkVideoLength(seconds)).toMatchObject(expected);
});
