import type { Named, Person } from '../contract/fields.ts';
import { refuse, type Refusal, type Ruling } from '../refusal.ts';
import type { OrderEvent, WorkOrder } from './contract.ts';

export type OrderStep =
  | { action: 'assigned'; payload: { assignee: Person } }
  | { action: 'directed'; payload: { unit: Named } }
  | { action: 'started'; payload: Record<string, never> }
  | { action: 'closed'; payload: { note: string } };
export type OrderAction = OrderStep['action'];

type OrderState = Pick<WorkOrder, 'status' | 'unitId' | 'assigneeId' | 'closingNote'>;
type Judged = OrderState & { category: { assigneeMayClose: boolean } };

interface OrderActor {
  id: string;
  /** Whether they manage the unit that the order is in now. */
  manages: boolean;
}

const orderActions: OrderAction[] = ['assigned', 'directed', 'started', 'closed'];

const allowed = { ok: true } as const;

export function judgeOrderAction(order: Judged, actor: OrderActor, action: OrderAction): Ruling {
  if (order.status === 'closed') {
    return refuse(409, 'order_closed', 'This order is closed and can no longer be changed');
  }
  if (actor.manages && action !== 'started') return allowed;
  if (action === 'assigned' || action === 'directed') {
    return refuse(403, 'not_manager', "Only a supervisor of the order's unit can do this");
  }
  if (order.assigneeId !== actor.id) {
    return refuse(403, 'not_assignee', 'This order is not assigned to you');
  }
  const started = order.status === 'in_progress';
  if (action === 'started') {
    return started ? refuse(409, 'already_started', 'This order is already started') : allowed;
  }
  if (!order.category.assigneeMayClose) {
    return refuse(403, 'supervisor_closes', 'A supervisor closes orders of this category');
  }
  return started ? allowed : refuse(409, 'not_started', 'Start this order before closing it');
}

export function openOrderActions(order: Judged, actor: OrderActor): OrderAction[] {
  return orderActions.filter((action) => judgeOrderAction(order, actor, action).ok);
}

function changesOf({ action, payload }: OrderStep): Partial<OrderState> {
  switch (action) {
    case 'assigned':
      return { status: 'assigned', assigneeId: payload.assignee.id };
    case 'directed':
      return { status: 'open', assigneeId: null, unitId: payload.unit.id };
    case 'started':
      return { status: 'in_progress' };
    case 'closed':
      return { status: 'closed', closingNote: payload.note };
  }
}

/** `changes` is null where the order already stands as asked, as when Assign is sent twice. */
export function judgeOrderStep(
  order: Judged,
  actor: OrderActor,
  step: OrderStep,
): Ruling<{ changes: Partial<OrderState> | null }> {
  const ruling = judgeOrderAction(order, actor, step.action);
  if (!ruling.ok) return ruling;
  const changes = changesOf(step);
  if (changes.unitId === order.unitId) {
    return refuse(422, 'same_unit', 'This order is already in that unit');
  }
  const repeated = changes.status === order.status && changes.assigneeId === order.assigneeId;
  return { ok: true, changes: repeated && step.action === 'assigned' ? null : changes };
}

export type OrderDeed = Pick<OrderEvent, 'action' | 'actor' | 'payload'>;

/** "Robin Hale assigned WO-1042 to Alex Morgan" */
export function describeOrderDeed({ action, actor, payload }: OrderDeed, order: string): string {
  const receiver = action === 'directed' ? payload.unit?.name : payload.assignee?.fullName;
  return `${actor.fullName} ${action} ${order}${receiver ? ` to ${receiver}` : ''}`;
}

/** For a step chosen on a screen that did not show `latest` yet. */
export function orderChanged(latest: OrderDeed): Refusal<'order_changed'> {
  return refuse(409, 'order_changed', `Meanwhile, ${describeOrderDeed(latest, 'this order')}`);
}
