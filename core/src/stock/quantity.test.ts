import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readQuantity, showQuantity } from './quantity.ts';

fc.configureGlobal({ seed: 5 });

const read = (typed, mark) => {
  const reading = readQuantity(typed, mark);
  return reading.ok ? reading.qty : reading.message;
};

test.each([
  ['2,5', '2.5'],
  ['2.5', '2.5'],
  [' 2 ', '2'],
  ['.5', '0.5'],
  [',5', '0.5'],
  ['2.', '2'],
  ['007', '7'],
  ['2.5000', '2.5'],
  ['0,250', '0.25'],
  ['0.001', '0.001'],
  ['1250,500', '1250.5'],
  ['1 250', '1250'],
  ['1\u00a0250,125', '1250.125'],
  ['1\u202f250\u202f000', '1250000'],
  ['1’250.5', '1250.5'],
  ['١٢٫٥', '12.5'],
  ['١٫٢٥٠', '1.25'],
  ['١٬٢٥٠', '1250'],
  ['\u200f۱۲،۵', '12.5'],
  ['१२.५', '12.5'],
  ['１２．５', '12.5'],
  ['\u3000１２，５', '12.5'],
  ['999999999.999', '999999999.999'],
])('S5: “%s” is %s on any phone', (typed, qty) => {
  expect([read(typed, '.'), read(typed, ',')]).toEqual([qty, qty]);
});

test.each([
  [['', '  '], 'Enter a quantity'],
  [['0', '0,000', '-2', '−2'], 'The quantity must be above 0'],
  [['1.250,5', '1,250.5', '1,250,000', '1,25,000'], 'Leave out the thousands separator'],
  [['0.0001', '2,1234'], 'Use at most 3 decimals'],
  [['1000000000'], 'The quantity must be under 1 000 000 000'],
  [
    ['.', '2 5', '1 25', '2..5', '2,5,', '1e3', '0x10', '2²', '½', '2 pcs', 'NaN', '9'.repeat(1e5)],
    'Enter a number, such as 12 or 2.5',
  ],
])('S5: a quantity that is wrong gets a message naming the cause (%#)', (forms, message) => {
  for (const typed of forms) expect(read(typed, '.')).toBe(message);
});

test("three digits after the phone's own mark are decimals; after the other mark they are not guessed", () => {
  expect([read('1.250', '.'), read('1,250', ',')]).toEqual(['1.25', '1.25']);
  expect(read('1,250', '.')).toBe('“,” could be a thousands separator. Enter 1250 or 1.25');
  expect(read('1.250', ',')).toBe('“.” could be a thousands separator. Enter 1250 or 1,25');
});

const anyQuantity = fc
  .oneof(
    fc.integer({ min: 1, max: 2e6 }),
    fc.integer({ min: 1, max: 1e12 - 1 }),
    fc.integer({ min: 1, max: 2e6 }).map((whole) => whole * 1000),
  )
  .map((thousandths) => thousandths / 1000);

test('what a phone shows is read back as the same quantity', () => {
  fc.assert(
    fc.property(anyQuantity.map(String), fc.constantFrom('.', ',', '٫'), (qty, mark) => {
      expect(read(showQuantity(qty, mark), mark)).toBe(qty);
    }),
  );
});

test("a number written as the phone's own locale writes it is never misread", () => {
  const locales = ['en', 'tr', 'fr', 'de-CH', 'sv', 'en-IN', 'ar-EG', 'fa', 'bn', 'mr', 'my'];
  fc.assert(
    fc.property(
      anyQuantity,
      fc.constantFrom(...locales),
      fc.boolean(),
      (qty, locale, useGrouping) => {
        const format = new Intl.NumberFormat(locale, { useGrouping });
        const reading = read(format.format(qty), format.format(1.5)[1]);
        if (!(useGrouping && reading.includes('thousands separator')))
          expect(reading).toBe(String(qty));
      },
    ),
    { numRuns: 1000 },
  );
});
