import { randomUUID } from 'node:crypto';
import { contract } from '@sitehand/core';
import { expect, test } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { addStore } from '../../../test/support/store.ts';

const world = await worldForFile();

test('an inquiry gives the level, each balance and the last 20 movements, newest first', async () => {
  const [here, there] = [await addStore(world), await addStore(world)];
  const pipe = await here.addProduct({ criticalLevel: '2.50' });
  await here.post('receipt', ...Array(25).fill([pipe, '1.5']));
  await there.post('return', [pipe, '4']);

  const stock = await here.keeper.must('getStock', { productId: pipe.id });

  expect(stock).toEqual(contract.getStock.output.parse(stock));
  expect(stock.product.criticalLevel).toBe('2.5');
  expect(Object.fromEntries(stock.balances.map((each) => [each.warehouseId, each.onHand]))).toEqual(
    {
      [here.warehouse.id]: '37.5',
      [there.warehouse.id]: '4',
    },
  );
  expect(stock.movements).toHaveLength(20);
  expect(stock.movements.slice(0, 3)).toMatchObject([
    { slipNumber: 'RT-0001', slipType: 'return', delta: '4', balanceAfter: '4' },
    { balanceAfter: '37.5' },
    { balanceAfter: '36' },
  ]);
  expect((await here.keeper.call('getStock', { productId: randomUUID() })).status).toBe(404);
});

test("critical stock and Home's count hold what has moved in my warehouses, lowest first", async () => {
  const { keeper, addProduct, post } = await addStore(world);
  await (await addStore(world)).addProduct({ name: 'Elsewhere', onHand: '1' });
  await post('delivery', [await addProduct({ name: 'Never moved' }), '1']);
  await addProduct({ name: 'At the level', onHand: '10' });
  await addProduct({ name: 'Low', onHand: '14', criticalLevel: '40' });
  await post('delivery', [
    await addProduct({ name: 'Gone', onHand: '1', criticalLevel: '0' }),
    '1',
  ]);
  const ample = await addProduct({ name: 'Ample', onHand: '10.001' });
  const countFor = async (person) => (await person.must('getHome', {})).criticalStock;

  const first = await keeper.must('listCriticalStock', { limit: 2 });
  const rest = await keeper.must('listCriticalStock', { cursor: first.nextCursor });

  expect([...first.items, ...rest.items].map(({ product }) => product.name)).toEqual([
    'Gone',
    'Low',
    'At the level',
  ]);
  expect([first.total, await countFor(keeper), await countFor(await world.addPerson())]).toEqual([
    3,
    3,
    null,
  ]);
  await world.sql('update products set critical_level = 11 where id = $1', [ample.id]);
  expect(await countFor(keeper)).toBe(4);
});

test('a keeper can list active people by name and unit, to deliver to, and nothing more of them', async () => {
  const { keeper } = await addStore(world);
  const { id } = await world.addPerson({ fullName: 'Çağla Ak' });
  await world.addPerson({ fullName: 'Adam Gone', active: false });
  await world.sql("update users set active = false where full_name = 'Alex Morgan'");

  expect((await keeper.must('listPeople', {})).items[0]).toEqual({
    id,
    fullName: 'Çağla Ak',
    unitName: 'Maintenance',
  });
});

test('stock_problems names each kind of damage done from outside', async () => {
  const store = await addStore(world);
  const belt = await store.addProduct({ code: 'BELT', onHand: '5' });
  const [unmoved, unposted] = [
    await store.draft('delivery', [belt, '1']),
    await store.draft('receipt', [belt, '2']),
  ];
  expect(await world.sql('select from stock_problems')).toEqual([]);

  await world.sql(
    "update slips set status = 'posted', number = 'DL-X', posted_at = now() where id = $1",
    [unmoved.id],
  );
  await world.sql(
    `insert into stock_movements (product_id, warehouse_id, slip_id, line, delta, balance_after, at)
     values ($1, $2, $3, 1, 2, 8, now())`,
    [belt.id, store.warehouse.id, unposted.id],
  );

  expect(await world.sql('select * from stock_problems order by problem collate "C"')).toEqual(
    [
      '5 is on hand, but the movements add up to 7',
      'line 1 of DL-X has no movement of -1',
      'line 1 of a draft does not account for a movement of 2',
      'line 1 of a draft leaves 8, but the movements until then add up to 7',
    ].map((problem) => ({ warehouse: 'Main Store', product: 'BELT', problem })),
  );
});
