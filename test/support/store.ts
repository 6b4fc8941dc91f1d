import type { SlipType } from '@sitehand/core';
import { products, warehouses } from '../../server/src/directory/tables.ts';
import { unique, type World } from './world.ts';

type Lines = [product: { id: string }, qty: string][];

/** A warehouse at a facility of its own, with two keepers. */
export async function addStore(world: World) {
  const { id: facilityId } = await world.addFacility();
  const warehouse = await world.insert(warehouses, { name: 'Main Store', facilityId });
  const addKeeper = (values = {}) =>
    world.addPerson({ facilityId, roles: ['staff', 'warehouse'], ...values });
  const keeper = await addKeeper({ fullName: 'Kim Keller' });
  const colleague = await addKeeper({ fullName: 'Noor Aydin' });

  const content = (type: SlipType, ...lines: Lines) => ({
    type,
    warehouseId: warehouse.id,
    counterparty: type === 'receipt' ? 'Calder Supplies' : 'Maintenance',
    lines: lines.map(([{ id }, qty]) => ({ productId: id, qty })),
  });
  const draft = (type: SlipType, ...lines: Lines) =>
    keeper.must('createSlip', content(type, ...lines));
  const post = async (type: SlipType, ...lines: Lines) =>
    keeper.call('postSlip', { id: (await draft(type, ...lines)).id });

  return {
    ...{ warehouse, keeper, colleague, addKeeper, content, draft, post },
    async addProduct({ onHand = '', ...values } = {}) {
      const product = await world.insert(products, {
        ...{ code: unique(), name: 'HEPA filter H14', unit: 'pcs', criticalLevel: '10' },
        ...values,
      });
      if (onHand) await post('receipt', [product, onHand]);
      return product;
    },
    async onHand({ id }) {
      return (await keeper.must('getOnHand', { warehouseId: warehouse.id, productIds: id })).onHand[
        id
      ];
    },
    alertsOf: ({ id }) =>
      world.sql('select user_id, body, read from notifications where target_id = $1 order by at', [
        id,
      ]),
  };
}
