import {
  isCriticalStock,
  mayChangeSlip,
  planPosting,
  slipNumber,
  type OnHand,
  type Person,
  type Slip,
  type SlipContent,
  type StockMovement,
} from '@sitehand/core';
import { newId, onePage, type FakeDirectory } from './directory';
import type { FakeRoutes } from './fake-api';

/** One warehouse. A test calls `save` and `post` itself to act as a colleague. */
export function fakeStock(directory: FakeDirectory) {
  const warehouse = { id: newId(), name: 'Main Store', facilityId: directory.me.facility.id };
  const inWarehouse = { warehouseId: warehouse.id, warehouseName: warehouse.name };
  directory.warehouses.push(warehouse);
  const slips = new Map<string, Slip>();
  const onHand: OnHand = {};
  const movements: StockMovement[] = [];

  const productOf = (id: string) => directory.products.find((product) => product.id === id);
  const stamp = (updatedBy: Person) => ({ updatedBy, updatedAt: new Date().toISOString() });
  const balances = () =>
    Object.entries(onHand).map(([productId, held]) => ({
      ...inWarehouse,
      productId,
      product: productOf(productId),
      onHand: held,
    }));
  const critical = () => balances().filter((each) => isCriticalStock(each.onHand, each.product));

  function find(id: string) {
    if (!slips.has(id)) throw { status: 404, code: 'not_found', message: 'Slip not found' };
    return slips.get(id);
  }

  function changeable({ id, revision }: { id: string; revision?: number }) {
    const ruling = mayChangeSlip(find(id), revision);
    if (!ruling.ok) throw { ...ruling, slip: find(id) };
    return id;
  }

  function save(id: string, content: SlipContent, by: Person = directory.me) {
    slips.set(id, {
      ...{ ...content, ...inWarehouse, ...stamp(by) },
      ...{ id, status: 'draft', number: null, postedAt: null, createdBy: by.id },
      revision: (slips.get(id)?.revision ?? 0) + 1,
      lines: content.lines.map((line) => ({
        ...line,
        product: productOf(line.productId),
        balanceAfter: null,
      })),
    });
    return find(id);
  }

  function post(id: string, by: Person = directory.me) {
    const slip = find(id);
    const plan = planPosting(slip.type, slip.lines, onHand);
    if (!plan.ok) throw plan;
    const earlier = [...slips.values()].filter(({ type, number }) => number && type === slip.type);
    const [number, at] = [slipNumber(slip.type, earlier.length + 1), new Date().toISOString()];
    const lines = plan.movements.map(({ product, delta, balanceAfter }, index) => {
      onHand[product.id] = balanceAfter;
      movements.unshift({
        ...{ ...inWarehouse, id: newId(), productId: product.id, delta, balanceAfter, at },
        ...{ slipId: id, slipNumber: number, slipType: slip.type },
      });
      return { ...slip.lines[index], balanceAfter };
    });
    slips.set(id, { ...slip, ...stamp(by), status: 'posted', number, postedAt: at, lines });
    return find(id);
  }

  const routes: FakeRoutes = {
    listSlips: ({ status }) =>
      onePage([...slips.values()].filter((slip) => !status || slip.status === status).reverse()),
    createSlip: ({ id = newId(), ...content }) => slips.get(id) ?? save(id, content),
    getSlip: ({ id }) => find(id),
    updateSlip: (input) => save(changeable(input), input),
    deleteSlip: (input) => slips.delete(changeable(input)) && {},
    postSlip: (input) => (find(input.id).number ? find(input.id) : post(changeable(input))),
    listCriticalStock: () => ({ ...onePage(critical()), total: critical().length }),
    getOnHand: ({ warehouseId, productIds }) => ({
      warehouseId,
      onHand: Object.fromEntries(productIds.map((id) => [id, onHand[id] ?? '0'])),
    }),
    getStock: ({ productId }) => ({
      product: productOf(productId),
      balances: balances().filter((each) => each.productId === productId),
      movements: movements.filter((each) => each.productId === productId),
    }),
  };
  const home = () => ({
    criticalStock: directory.me.roles.includes('warehouse') ? critical().length : null,
  });
  return { warehouse, slips, onHand, save, post, routes, home };
}
