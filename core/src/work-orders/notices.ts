import { excerpt, oncePerPerson, type Notice } from '../notifications/notice.ts';
import type { WorkOrder } from './contract.ts';
import { describeOrderDeed, type OrderDeed } from './steps.ts';

type Told = Pick<WorkOrder, 'id' | 'number' | 'title' | 'locationText'>;

/** Ids, as the order stands after the deed. */
interface OrderAudience {
  assignee?: string | null;
  formerAssignee?: string | null;
  supervisor?: string | null;
  requester?: string | null;
}

/** Who is told of each deed, and under which title. The first part that a person has counts. */
const titles: Record<OrderDeed['action'], Partial<Record<keyof OrderAudience, string>>> = {
  created: { supervisor: 'New work order' },
  assigned: {
    assignee: 'New task for you',
    formerAssignee: 'Task reassigned',
    requester: 'Work order assigned',
  },
  directed: {
    supervisor: 'Work order for your unit',
    formerAssignee: 'Task moved to another unit',
    requester: 'Work order directed',
  },
  started: {
    assignee: 'Work order started',
    supervisor: 'Work order started',
    requester: 'Work order started',
  },
  closed: {
    assignee: 'Work order closed',
    supervisor: 'Work order closed',
    requester: 'Work order closed',
  },
};

function bodyFor(userId: string, order: Told, deed: OrderDeed): string {
  const { assignee, note } = deed.payload;
  const told = assignee?.id === userId ? { ...deed, payload: {} } : deed;
  const subject = excerpt([order.title, order.locationText].filter(Boolean).join(', '));
  return `${describeOrderDeed(told, order.number)}: ${note ? `“${excerpt(note)}”` : subject}`;
}

export function orderNotices(order: Told, deed: OrderDeed, audience: OrderAudience): Notice[] {
  const notices = Object.entries(titles[deed.action]).flatMap(([part, title]): Notice | [] => {
    const userId = audience[part as keyof OrderAudience];
    if (!userId) return [];
    return {
      userId,
      kind: 'task',
      title,
      body: bodyFor(userId, order, deed),
      targetType: 'work_order',
      targetId: order.id,
      read: userId === deed.actor.id,
    };
  });
  return oncePerPerson(notices);
}
