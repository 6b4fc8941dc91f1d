import { randomUUID } from 'node:crypto';
import { slipSchema } from '@sitehand/core';
import { expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { addStore } from '../../../test/support/store.ts';

const world = await worldForFile();
const { keeper, colleague, addProduct, content, draft, onHand } = await addStore(world);
const filter = await addProduct();
const receiptOf = (qty, product = filter) => content('receipt', [product, qty]);
const outcome = ({ status, body }) => [status, body.error?.code];

test('a draft sent twice at once is made once, moves nothing, and its id is refused to others', async () => {
  const input = { id: randomUUID(), ...receiptOf('2.500'), counterparty: "  O'Neil <b>; -- " };

  const replies = await Promise.all([1, 2].map(() => keeper.call('createSlip', input)));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 201]);
  expect(replies[0].body).toEqual(slipSchema.parse(replies[1].body));
  expect(replies[0].body).toMatchObject({
    counterparty: "O'Neil <b>; --",
    lines: [{ qty: '2.5' }],
  });
  expect(await onHand(filter)).toBe('0');
  expect(outcome(await colleague.call('createSlip', input))).toEqual([409, 'id_taken']);
});

test("a colleague's change is not overwritten, posted or deleted unseen", async () => {
  const { id, revision } = await draft('receipt', [filter, '1']);
  const theirs = await colleague.must('updateSlip', { id, revision, ...receiptOf('2') });

  const error = {
    code: 'slip_changed',
    message: 'Noor Aydin has changed this draft meanwhile',
    slip: theirs,
  };
  for (const reply of [
    await keeper.call('updateSlip', { id, revision, ...receiptOf('3') }),
    await keeper.call('postSlip', { id, revision }),
    await keeper.call('deleteSlip', { id, revision }),
  ]) {
    expect(reply).toEqual({ status: 409, body: { error } });
  }
  expect(await colleague.must('updateSlip', { id, revision, ...receiptOf('2') })).toEqual(theirs);

  await keeper.must('deleteSlip', { id, revision: theirs.revision });
  expect((await keeper.call('getSlip', { id })).status).toBe(404);
});

test('when a save races a posting, stock moves by exactly the lines that the posted slip shows', async () => {
  for (let round = 0; round < 10; round++) {
    const belt = await addProduct();
    const { id } = await draft('receipt', [belt, '1']);
    await Promise.all([
      colleague.call('updateSlip', { id, ...receiptOf('2', belt) }),
      keeper.must('postSlip', { id }),
    ]);

    expect(await onHand(belt)).toBe((await keeper.must('getSlip', { id })).lines[0].qty);
    expect(outcome(await keeper.call('updateSlip', { id, ...receiptOf('1', belt) }))).toEqual([
      409,
      'slip_posted',
    ]);
    expect(outcome(await keeper.call('deleteSlip', { id }))).toEqual([409, 'slip_posted']);
  }
});

test("slips are for their own warehouse's keepers, and stock for anyone with the role", async () => {
  const { id } = await draft('receipt', [filter, '1']);
  const elsewhere = await addStore(world);
  const outsider = elsewhere.keeper;

  for (const name of ['getSlip', 'postSlip', 'deleteSlip']) {
    expect((await outsider.call(name, { id })).status).toBe(404);
  }
  const moved = { id, ...elsewhere.content('receipt', [filter, '1']) };
  expect((await outsider.call('updateSlip', moved)).status).toBe(404);
  expect(outcome(await keeper.call('updateSlip', moved))).toEqual([403, 'not_keeper']);
  expect(outcome(await outsider.call('createSlip', receiptOf('1')))).toEqual([403, 'not_keeper']);
  expect((await outsider.must('listSlips', {})).items).toEqual([]);
  expect((await outsider.call('getStock', { productId: filter.id })).status).toBe(200);
  expect((await (await world.addPerson()).call('getStock', { productId: filter.id })).status).toBe(
    403,
  );
});

test.each([
  [receiptOf('0'), 'The quantity must be above 0'],
  [receiptOf(0.1 + 0.2), 'Use at most 3 decimals'],
  [receiptOf('1000000000'), 'The quantity must be under 1 000 000 000'],
  [receiptOf('1,250'), '“,” could be a thousands separator. Enter 1250 or 1.25'],
  [receiptOf('NaN'), 'Enter a number, such as 12 or 2.5'],
  [receiptOf('1', { id: randomUUID() }), 'Line 1: there is no such product'],
  [{ ...receiptOf('1'), counterparty: ' ' }, 'Counterparty is required'],
  [content('receipt'), 'Add at least one product'],
  [content('receipt', ...Array(201).fill([filter, '1'])), 'A slip can have at most 200 lines'],
])('a bad slip gets 422 with the cause and is not stored (%#)', async (input, message) => {
  const id = randomUUID();
  expect(await keeper.call('createSlip', { id, ...input })).toMatchObject({
    status: 422,
    body: { error: { message } },
  });
  expect((await keeper.call('getSlip', { id })).status).toBe(404);
});

test('200 lines of the largest quantity post exactly', async () => {
  const sand = await addProduct();
  const { id } = await draft('receipt', ...Array(200).fill([sand, '999999999.999']));
  await keeper.must('postSlip', { id });
  expect(await onHand(sand)).toBe('199999999999.8');
});

test('the list is paged with the last changed slip first, and filters by status and warehouse', async () => {
  const store = await addStore(world);
  const ids = [];
  for (const qty of ['1', '2', '3']) ids.push((await store.draft('receipt', [filter, qty])).id);
  await store.colleague.must('postSlip', { id: ids[0] });
  const list = (input) => store.keeper.must('listSlips', input);
  const idsOf = ({ items }) => items.map(({ id }) => id);

  const first = await list({ limit: 2 });

  expect(idsOf(first)).toEqual([ids[0], ids[2]]);
  expect(first.items[0].updatedBy.fullName).toBe('Noor Aydin');
  expect(idsOf(await list({ cursor: first.nextCursor }))).toEqual([ids[1]]);
  expect(idsOf(await list({ status: 'draft' }))).toEqual([ids[2], ids[1]]);
  expect(idsOf(await list({ warehouseId: receiptOf('1').warehouseId }))).toEqual([]);
});
