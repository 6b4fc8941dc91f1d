import { refuse, type Ruling } from '../refusal.ts';
import type { OrderStep } from '../work-orders/steps.ts';
import type { RequestEvent, RequestStatus, RequestSummary } from './contract.ts';

const requestActions = ['reject', 'review', 'convert'] as const;
export type RequestAction = (typeof requestActions)[number];

export const unfinishedRequestStatuses: RequestStatus[] = ['submitted', 'in_review', 'converted'];

export function isRequestFinished({ status }: Pick<RequestSummary, 'status'>): boolean {
  return !unfinishedRequestStatuses.includes(status);
}

type Judged = Pick<RequestSummary, 'type' | 'status' | 'approverId'>;

interface RequestActor {
  id: string;
  /** Whether they manage the request's unit. */
  manages: boolean;
}

/** The statuses through which each action leads. An empty list is an action sent again. */
const paths: Record<RequestAction, Partial<Record<RequestStatus, RequestStatus[]>>> = {
  review: { submitted: ['in_review'], in_review: [] },
  convert: {
    submitted: ['in_review', 'converted'],
    in_review: ['converted'],
    converted: [],
    done: [],
  },
  reject: { submitted: ['rejected'], in_review: ['rejected'] },
};

export function judgeRequestAction(
  { type, status, approverId }: Judged,
  actor: RequestActor,
  action: RequestAction,
): Ruling<{ statuses: RequestStatus[] }> {
  if (type !== 'leave' && !actor.manages) {
    return refuse(403, 'not_manager', "Only a supervisor of the request's unit can do this");
  }
  if (type === 'leave' && actor.id !== approverId) {
    return refuse(403, 'not_approver', 'Only its approver can decide this leave');
  }
  if (type === 'leave' && action !== 'reject') {
    return refuse(409, 'leave_is_signed', 'Leave is decided by signing or rejecting its form');
  }
  const statuses = paths[action][status];
  return statuses
    ? { ok: true, statuses }
    : refuse(409, 'request_decided', `This request is already ${status}`);
}

export function openRequestActions(request: Judged, actor: RequestActor): RequestAction[] {
  return requestActions.filter((action) => {
    const ruling = judgeRequestAction(request, actor, action);
    return ruling.ok && ruling.statuses.length > 0;
  });
}

export type RequestStep = Pick<RequestEvent, 'status' | 'note'>;

/** What a step of its work order adds to a request's timeline. */
export function requestStepAfter({ action, payload }: OrderStep): RequestStep {
  switch (action) {
    case 'assigned':
      return { status: 'converted', note: `Assigned to ${payload.assignee.fullName}` };
    case 'directed':
      return { status: 'converted', note: `Directed to ${payload.unit.name}` };
    case 'started':
      return { status: 'converted', note: 'Work started' };
    case 'closed':
      return { status: 'done', note: payload.note };
  }
}
