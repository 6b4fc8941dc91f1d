import type { Area, Notice } from '@sitehand/core';
import type { StackParams } from '../../navigation/routes';

export type Destination = {
  [Name in keyof StackParams]: { name: Name; params: StackParams[Name] };
}[keyof StackParams];

interface Target {
  /** The screen that shows the record with this id. */
  screen: (id: string) => Destination;
  /** What an alert about such a record makes stale, besides Home and the notifications. */
  areas: Area[];
}

/** For each kind of record that an alert can be about. */
const targets: Record<Notice['targetType'], Target> = {
  product: {
    screen: (productId) => ({ name: 'StockInquiry', params: { productId } }),
    areas: ['stock'],
  },
  document: {
    screen: (id) => ({ name: 'Document', params: { id } }),
    areas: ['approvals', 'requests'],
  },
  request: {
    screen: (id) => ({ name: 'Request', params: { id } }),
    areas: ['requests', 'workOrders', 'approvals', 'shifts'],
  },
  work_order: {
    screen: (id) => ({ name: 'WorkOrder', params: { id } }),
    areas: ['workOrders', 'requests'],
  },
};

/** None for a kind that a newer server has and this app lacks. */
export function targetOf({ targetType }: Pick<Notice, 'targetType'>): Target | undefined {
  return targets[targetType];
}
