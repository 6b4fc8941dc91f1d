import type { ApprovalParts } from '../approvals/decide.ts';
import type { Routes } from '../http/handler.ts';
import { createRequest } from './create.ts';
import { decideRequest, rejectRequest } from './decide.ts';
import { leaveApproverOf } from './leave.ts';
import { listRequests } from './list.ts';
import { readRequest } from './read.ts';

export function requestRoutes(parts: ApprovalParts): Routes<'requests'> {
  const { db } = parts;
  return {
    listRequests: ({ actor, input }) => listRequests(db, actor, input),
    getLeaveApprover: ({ actor }) => leaveApproverOf(db, actor),
    createRequest: ({ actor, input }) => createRequest(parts, actor, input),
    getRequest: ({ actor, input }) => readRequest(db, actor, input.id),
    reviewRequest: ({ actor, input }) =>
      decideRequest(parts, actor, { ...input, action: 'review' }),
    convertRequest: ({ actor, input }) =>
      decideRequest(parts, actor, { ...input, action: 'convert' }),
    rejectRequest: ({ actor, input }) => rejectRequest(parts, actor, input),
  };
}
