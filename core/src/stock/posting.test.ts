import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fallsToCritical, planPosting } from './posting.ts';
import { slipNumber, slipTypes } from './slip.ts';

fc.configureGlobal({ seed: 5 });

const products = ['0', '1', '2.5'].map((criticalLevel, index) => ({
  ...{ id: `p${index}`, code: `P${index}`, name: `Product ${index}`, unit: 'L' },
  criticalLevel,
}));
const anySlip = fc.record({
  type: fc.constantFrom(...slipTypes, 'delivery', 'delivery'),
  lines: fc.array(
    fc.record({ product: fc.constantFrom(...products), tenths: fc.integer({ min: 1, max: 20 }) }),
    { minLength: 1, maxLength: 4 },
  ),
});

test('any run of slips agrees with a count in whole tenths: balances, refusals and alerts', () => {
  fc.assert(
    fc.property(fc.array(anySlip, { maxLength: 40, size: 'max' }), (slips) => {
      const onHand = {};
      let counted = { p0: 0, p1: 0, p2: 0 };
      for (const { type, lines } of slips) {
        const next = { ...counted };
        for (const { product, tenths } of lines)
          next[product.id] += type === 'delivery' ? -tenths : tenths;
        const idsWhere = (holds) => products.filter(holds).map(({ id }) => id);

        const typed = lines.map(({ product, tenths }) => ({ product, qty: String(tenths / 10) }));
        const plan = planPosting(type, typed, onHand);

        const short = plan.ok ? [] : plan.lines.map(({ productId }) => productId);
        expect(short.sort()).toEqual(idsWhere(({ id }) => next[id] < 0));
        if (!plan.ok) continue;
        const falls = fallsToCritical(plan.movements, onHand);
        for (const { product, balanceAfter } of plan.movements) onHand[product.id] = balanceAfter;
        for (const { id } of products) expect(onHand[id] ?? '0').toBe(String(next[id] / 10));
        expect(falls.map(({ product }) => product.id).sort()).toEqual(
          idsWhere(
            ({ id, criticalLevel }) =>
              counted[id] > criticalLevel * 10 && next[id] <= criticalLevel * 10,
          ),
        );
        counted = next;
      }
    }),
  );
});

test('a balance beyond what a float holds stays exact', () => {
  const plan = planPosting('delivery', [{ product: products[0], qty: '0.001' }], {
    p0: '123456789012345678.912',
  });
  expect(plan.movements[0]).toMatchObject({
    delta: '-0.001',
    balanceAfter: '123456789012345678.911',
  });
});

test('numbers grow past four digits', () => {
  expect([slipNumber('return', 44), slipNumber('delivery', 12345)]).toEqual([
    'RT-0044',
    'DL-12345',
  ]);
});
