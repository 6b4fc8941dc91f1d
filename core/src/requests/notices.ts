import type { Person } from '../contract/fields.ts';
import { excerpt, type AlertText, type Notice } from '../notifications/notice.ts';
import type { RequestStatus, RequestSummary } from './contract.ts';
import { describeLeaveDates, type LeaveDates } from './leave.ts';
import type { RequestStep } from './steps.ts';
import { splitDescription } from './title.ts';

type Told = Pick<RequestSummary, 'id' | 'type' | 'description' | 'leaveStart' | 'leaveEnd'>;

const wording: Record<RequestStatus, { state: string; deed: string }> = {
  submitted: { state: 'submitted', deed: 'sent' },
  in_review: { state: 'in review', deed: 'is reviewing' },
  converted: { state: 'converted', deed: 'opened a work order for' },
  done: { state: 'done', deed: 'finished' },
  approved: { state: 'approved', deed: 'approved' },
  rejected: { state: 'rejected', deed: 'rejected' },
};

function textOf(request: Told, { status, note }: RequestStep, { fullName }: Person): AlertText {
  const { type, description, leaveStart, leaveEnd } = request;
  const { state, deed } = wording[status];
  // An alert can be read on a locked phone, so one about leave gives nobody's reasons.
  if (leaveStart && leaveEnd) {
    const dates = describeLeaveDates({ leaveStart, leaveEnd });
    return { title: `Leave ${state}`, body: `${fullName} ${deed} your leave of ${dates}` };
  }
  const body = `${fullName} ${deed} “${splitDescription(description).title}”`;
  return {
    title: status === 'submitted' ? `New ${type} request` : `Request ${state}`,
    body: note ? `${body}: ${excerpt(note)}` : body,
  };
}

export function requestNotice(
  userId: string,
  request: Told,
  step: RequestStep,
  actor: Person,
): Notice {
  return {
    ...textOf(request, step, actor),
    userId,
    kind: 'request',
    targetType: 'request',
    targetId: request.id,
    read: userId === actor.id,
  };
}

/** What an approver is told of leave that now waits for them. */
export function leaveToSignAlert(requesterName: string, dates: LeaveDates): AlertText {
  return {
    title: 'Leave request to sign',
    body: `${requesterName} asks for ${describeLeaveDates(dates)}`,
  };
}
