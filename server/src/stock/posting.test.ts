import { afterEach, expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { addStore } from '../../../test/support/store.ts';

const world = await worldForFile();
const store = await addStore(world);
const { keeper, colleague, addProduct, draft, post, onHand, alertsOf } = store;

const postAtOnce = (slips) =>
  Promise.all(
    slips.map(({ id }, index) => (index % 2 ? keeper : colleague).call('postSlip', { id })),
  );
const movementsOf = async ({ id }) => (await keeper.must('getStock', { productId: id })).movements;

afterEach(async () => expect(await world.sql('select * from stock_problems')).toEqual([]));

test('slips are numbered when posted, by type, and a refusal leaves no gap', async () => {
  const filter = await addProduct();
  expect(await draft('receipt', [filter, '1'])).toMatchObject({ number: null, postedAt: null });
  const numbers = [];
  for (const [type, qty] of [
    ['receipt', '5'],
    ['delivery', '6'],
    ['delivery', '2'],
    ['return', '1'],
    ['delivery', '1'],
  ]) {
    numbers.push((await post(type, [filter, qty])).body.number);
  }
  expect(numbers).toEqual(['GR-0001', undefined, 'DL-0001', 'RT-0001', 'DL-0002']);
  expect(await onHand(filter)).toBe('3');
});

test('check 10: from 12 to 9 alerts each keeper of that warehouse once, and a further delivery nobody', async () => {
  await store.addKeeper({ active: false });
  await store.addKeeper({ roles: ['staff'] });
  await store.addKeeper({ facilityId: world.facility.id });
  const filter = await addProduct({ onHand: '12' });

  const { body } = await post('delivery', [filter, '3']);
  await post('delivery', [filter, '1']);

  expect(body).toMatchObject({ status: 'posted', lines: [{ qty: '3', balanceAfter: '9' }] });
  const alerts = await alertsOf(filter);
  expect(alerts.map((alert) => alert.user_id).sort()).toEqual([keeper.id, colleague.id].sort());
  for (const alert of alerts) {
    expect(alert).toMatchObject({
      body: 'HEPA filter H14 is down to 9 pcs in Main Store. The critical level is 10.',
      read: false,
    });
  }
});

test('check 11: a delivery of 20 with 9 on hand is refused, naming the line, and stays a draft', async () => {
  const [gloves, filter] = [await addProduct({ onHand: '240' }), await addProduct({ onHand: '9' })];
  const { id } = await draft('delivery', [gloves, '12'], [filter, '20']);

  expect(await keeper.call('postSlip', { id })).toMatchObject({
    status: 422,
    body: {
      error: {
        message: 'Line 2, HEPA filter H14: 20 pcs requested, 9 on hand',
        lines: [{ line: 2, productId: filter.id, onHand: '9' }],
      },
    },
  });
  expect(await keeper.must('getSlip', { id })).toMatchObject({ status: 'draft' });
});

test('S1: of a receipt of 5 and two deliveries of 8 at once on 10, one delivery is refused', async () => {
  for (let round = 0; round < 10; round++) {
    const filter = await addProduct({ onHand: '10' });
    const slips = [
      await draft('receipt', [filter, '5']),
      await draft('delivery', [filter, '8']),
      await draft('delivery', [filter, '8']),
    ];

    const [receipt, ...deliveries] = (await postAtOnce(slips)).map(({ status }) => status);

    expect([receipt, ...deliveries.sort()]).toEqual([200, 200, 422]);
    expect(await onHand(filter)).toBe('7');
  }
});

test('S2: a delivery posted three times at once moves stock once, and each gets the same slip', async () => {
  const filter = await addProduct({ onHand: '5' });
  const slip = await draft('delivery', [filter, '2']);

  const [first, ...others] = await postAtOnce([slip, slip, slip]);

  expect(first.status).toBe(200);
  expect(others).toEqual([first, first]);
  expect((await movementsOf(filter)).map(({ delta }) => delta)).toEqual(['-2', '5']);
  expect(await onHand(filter)).toBe('3');
});

test('S3: lines of one product count together, and nothing moves, not even the belt', async () => {
  const [filter, belt] = [await addProduct({ onHand: '5' }), await addProduct({ onHand: '10' })];

  const { body } = await post('delivery', [filter, '3'], [belt, '1'], [filter, '3']);

  expect(body.error.message).toBe('Line 3, HEPA filter H14: 6 pcs requested, 5 on hand');
  expect([await onHand(filter), await onHand(belt)]).toEqual(['5', '10']);
  const { body: fitting } = await post('delivery', [filter, '3'], [belt, '1'], [filter, '2']);
  expect(fitting.lines.map(({ balanceAfter }) => balanceAfter)).toEqual(['2', '9', '0']);
});

test('S4: tenths of a litre add up to exactly 0', async () => {
  const oil = await addProduct({ name: 'Oil', unit: 'L', criticalLevel: '0' });
  for (const round of [
    ['0.1', '0.2', '-0.3'],
    ['0.3', '-0.1', '-0.2'],
  ]) {
    for (const delta of round) {
      const type = delta.startsWith('-') ? 'delivery' : 'receipt';
      expect((await post(type, [oil, delta.replace('-', '')])).status).toBe(200);
    }
    expect(await onHand(oil)).toBe('0');
  }
  expect((await alertsOf(oil))[0].body).toBe(
    'Oil has run out in Main Store. The critical level is 0.',
  );
});

test('S6: no alert repeats until stock has risen above the level, and reaching the level is not enough', async () => {
  const filter = await addProduct({ onHand: '12' });
  await post('delivery', [filter, '4']);
  const { id } = await draft('delivery', [filter, '1']);
  await keeper.must('updateSlip', { id, ...store.content('delivery', [filter, '2']) });
  await post('receipt', [filter, '1']);
  await post('delivery', [filter, '2']);
  await post('return', [filter, '3']);
  await post('delivery', [filter, '1']);
  expect(await alertsOf(filter)).toHaveLength(2);

  await post('return', [filter, '1.001']);
  await post('delivery', [filter, '0.001']);
  expect(await alertsOf(filter)).toHaveLength(4);
});

test('each product that falls is one alert, which gives its balance after the whole slip', async () => {
  const [filter, belt] = [await addProduct({ onHand: '12' }), await addProduct({ onHand: '11' })];
  await post('delivery', [filter, '3'], [belt, '1'], [filter, '4']);
  const alerts = [...(await alertsOf(filter)), ...(await alertsOf(belt))];
  expect(alerts.map(({ body }) => /down to (\d+)/.exec(body)[1])).toEqual(['5', '5', '10', '10']);
});

test('first receipts of the same products in opposite orders all post, each with its own number', async () => {
  const lines = [];
  for (let count = 0; count < 12; count++) lines.push([await addProduct(), '1']);
  const slips = [];
  for (let count = 0; count < 16; count++) slips.push(await draft('receipt', ...lines.reverse()));

  const replies = await postAtOnce(slips);

  expect(new Set(replies.map(({ body }) => body.number)).size).toBe(16);
  expect(await onHand(lines[0][0])).toBe('16');
});

test('when the alert cannot be stored, the slip is not posted either', async () => {
  const filter = await addProduct({ onHand: '12' });
  await world.sql('alter table notifications add constraint broken check (false) not valid');
  const { status } = await post('delivery', [filter, '3']);
  await world.sql('alter table notifications drop constraint broken');
  expect([status, await onHand(filter)]).toEqual([500, '12']);
});

test('the database refuses negative stock and any change to a posted slip or a movement', async () => {
  const filter = await addProduct();
  const { id } = (await post('receipt', [filter, '5'])).body;
  const other = await draft('receipt', [filter, '1']);
  for (const statement of [
    `update slips set counterparty = 'x' where id = '${id}'`,
    `update slips set status = 'draft', number = null, posted_at = null where id = '${id}'`,
    `delete from slips where id = '${id}'`,
    `update slip_lines set qty = 1 where slip_id = '${id}'`,
    `update slip_lines set slip_id = '${id}', line = 2 where slip_id = '${other.id}'`,
    `insert into slip_lines (slip_id, line, product_id, qty) values ('${id}', 2, '${filter.id}', 1)`,
    `delete from slip_lines where slip_id = '${id}'`,
    'update stock_movements set delta = 1',
    'delete from stock_movements',
    'truncate slips cascade',
    'truncate stock_balances cascade',
  ]) {
    await expect(world.sql(statement)).rejects.toThrow('cannot be changed');
  }
  await expect(world.sql('update stock_balances set on_hand = -1')).rejects.toThrow(
    'never_negative',
  );
});
