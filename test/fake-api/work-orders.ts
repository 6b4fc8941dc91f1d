import {
  foldForSearch,
  judgeOrderStep,
  orderChanged,
  type OrderStep,
  type Person,
  type WorkOrder,
} from '@sitehand/core';
import { newId, onePage, type FakeDirectory } from './directory';
import type { FakeRoutes } from './fake-api';

const withId = <Item extends { id: string }>(items: Item[], id: string) =>
  items.find((item) => item.id === id);

export function fakeWorkOrders(directory: FakeDirectory) {
  /** Newest first. */
  const orders: WorkOrder[] = [];
  const manages = (order: WorkOrder) => !!withId(directory.me.managedUnits, order.unitId);
  const isMine = (order: WorkOrder) => order.assigneeId === directory.me.id;
  const listed = () => orders.filter((order) => isMine(order) || manages(order));
  const unclosed = () => listed().filter((order) => order.status !== 'closed');

  function record(order: WorkOrder, actor: Person, { action, payload }) {
    const at = new Date().toISOString();
    order.events.push({ id: newId(), action, payload, actor, actorId: actor.id, at });
    return Object.assign(order, { version: order.events.length, updatedAt: at });
  }

  function add(changes: Partial<WorkOrder> = {}, by: Person = directory.me) {
    const { unit = directory.me.unit, category = directory.categories[0] } = changes;
    const { facility } = directory.me;
    orders.unshift({
      ...{ id: newId(), number: `WO-${1001 + orders.length}`, status: 'open', events: [] },
      ...{ title: 'Leaking tap', description: 'It drips.', locationText: null, closingNote: null },
      ...{ unit, unitId: unit.id, category, categoryId: category.id },
      ...{ facility, facilityId: facility.id, createdAt: new Date().toISOString() },
      ...{ assignee: null, assigneeId: null, requester: null, sourceRequestId: null, media: [] },
      ...changes,
    } as WorkOrder);
    return record(orders[0], by, { action: 'created', payload: { unit } });
  }

  /** With `by`, someone else takes the step on another phone. */
  function take(order: WorkOrder, step: OrderStep, by?: Person) {
    const actor = by ?? directory.me;
    const ruling = judgeOrderStep(order, { id: actor.id, manages: !!by || manages(order) }, step);
    if (!ruling.ok) throw ruling;
    Object.assign(order, ruling.changes, step.payload);
    if (!order.assigneeId) order.assignee = null;
    return ruling.changes ? record(order, actor, step) : order;
  }

  function seen({ id, version }: { id: string; version?: number }) {
    const order = withId(orders, id);
    if (!order) throw { status: 404, code: 'not_found', message: 'Work order not found' };
    if (version && version !== order.version) throw orderChanged(order.events.at(-1));
    return order;
  }

  const routes: FakeRoutes = {
    listOrders: ({ status, categoryId, q = '' }) =>
      onePage(
        (status ? listed().filter((order) => order.status === status) : unclosed())
          .filter((order) => !categoryId || order.categoryId === categoryId)
          .filter((order) => foldForSearch(order.title).includes(foldForSearch(q))),
      ),
    createOrder: (draft) =>
      withId(orders, draft.id) ??
      add({
        ...draft,
        unit: withId(directory.units, draft.unitId),
        category: withId(directory.categories, draft.categoryId),
      }),
    getOrder: seen,
    assignOrder: (input) =>
      take(seen(input), {
        action: 'assigned',
        payload: { assignee: withId(directory.members, input.assigneeId) },
      }),
    directOrder: (input) =>
      take(seen(input), {
        action: 'directed',
        payload: { unit: withId(directory.units, input.unitId) },
      }),
    startOrder: (input) => take(seen(input), { action: 'started', payload: {} }),
    closeOrder: (input) => take(seen(input), { action: 'closed', payload: { note: input.note } }),
  };
  const home = () => ({ openOrders: unclosed().length, upNext: unclosed().find(isMine) ?? null });
  return { orders, add, take, routes, home };
}
