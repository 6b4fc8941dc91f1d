import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { worldForFile } from '../../../test/support/file-world.ts';
import { addStore } from '../../../test/support/store.ts';

const world = await worldForFile();

const waiting = `select from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock'`;

test("a level that is raised during a product's first receipt counts for it", async () => {
  const { keeper, addProduct, post } = await addStore(world);
  const product = await addProduct({ criticalLevel: '10' });

  let receipt;
  await world.db.transaction(async (administrator) => {
    await administrator.execute(sql`update products set critical_level = 30`);
    receipt = post('receipt', [product, '20']);
    await vi.waitUntil(async () => (await world.sql(waiting)).length, 8000);
  });

  expect((await receipt).status).toBe(200);
  expect(await keeper.must('listCriticalStock', {})).toMatchObject({
    items: [{ productId: product.id, onHand: '20' }],
    total: 1,
  });
});
