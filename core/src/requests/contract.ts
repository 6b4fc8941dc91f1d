import { z } from 'zod';
import {
  byId,
  dateSchema,
  idSchema,
  instantSchema,
  maxNoteLength,
  maxTitleLength,
  namedSchema,
  nothing,
  pagedSchema,
  paging,
  personSchema,
  pickedId,
  typedText,
} from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';
import { mediaIdsSchema, mediaSchema } from '../media/contract.ts';
import { orderBriefSchema } from '../work-orders/contract.ts';
import { leaveDayCount, maxLeaveDays } from './leave.ts';

/** Maintenance and support differ only in name, and together are "service" requests. */
const serviceTypes = ['maintenance', 'support'] as const;
export const requestTypes = [...serviceTypes, 'leave'] as const;
export type RequestType = (typeof requestTypes)[number];

export const requestStatuses = [
  'submitted',
  'in_review',
  'approved',
  'rejected',
  'converted',
  'done',
] as const;
export type RequestStatus = (typeof requestStatuses)[number];

export const requestScopes = ['mine', 'unit'] as const;
export type RequestScope = (typeof requestScopes)[number];

const leaveApproverSchema = personSchema.extend({
  role: z.literal('supervisor'),
  unitName: z.string().describe('The unit that they supervise'),
});
export type LeaveApprover = z.infer<typeof leaveApproverSchema>;

const requestSummarySchema = z.object({
  id: idSchema,
  type: z.enum(requestTypes),
  status: z.enum(requestStatuses),
  description: z.string().describe('For leave, the reason'),
  requesterId: idSchema,
  requester: personSchema,
  unitId: idSchema.describe("The requester's unit when they asked"),
  facilityId: idSchema.nullable(),
  locationText: z.string().nullable(),
  leaveStart: dateSchema.nullable(),
  leaveEnd: dateSchema.nullable(),
  approverId: idSchema.nullable(),
  approver: leaveApproverSchema.nullable(),
  documentId: idSchema.nullable().describe('The leave form, which the approver signs'),
  workOrderId: idSchema.nullable(),
  workOrderNumber: z.string().nullable(),
  latestNote: z.string().nullable().describe("The latest event's, such as why it was rejected"),
  createdAt: instantSchema,
});
export type RequestSummary = z.infer<typeof requestSummarySchema>;

const requestEventSchema = z.object({
  id: idSchema,
  status: z.enum(requestStatuses).describe('Where it repeats, the note says what happened'),
  actorId: idSchema.nullable().describe('Null where the server acted by itself'),
  actor: personSchema.nullable(),
  note: z.string().nullable(),
  at: instantSchema,
});
export type RequestEvent = z.infer<typeof requestEventSchema>;

const requestDetailSchema = requestSummarySchema.extend({
  facility: namedSchema.nullable(),
  events: z.array(requestEventSchema).describe('Oldest first'),
  media: z.array(mediaSchema),
  workOrder: orderBriefSchema
    .extend({ assignee: personSchema.nullable() })
    .nullable()
    .describe('Only for a caller who may read the order'),
});
export type RequestDetail = z.infer<typeof requestDetailSchema>;

export const serviceRequestSchema = z.object({
  id: idSchema.optional(),
  type: z.enum(serviceTypes),
  facilityId: pickedId('Choose a facility'),
  locationText: typedText('Location', maxTitleLength),
  description: typedText('Description', maxNoteLength),
  mediaIds: mediaIdsSchema.optional(),
});
export type NewServiceRequest = z.infer<typeof serviceRequestSchema>;

const leaveDate = (missing: string): z.ZodType<string, string> =>
  z.string(missing).min(1, missing).describe('YYYY-MM-DD').pipe(dateSchema);

export const leaveRequestSchema = z
  .object({
    id: idSchema.optional(),
    type: z.literal('leave'),
    leaveStart: leaveDate('Choose the first day'),
    leaveEnd: leaveDate('Choose the last day'),
    description: typedText('Reason', maxNoteLength),
  })
  .refine((leave) => leaveDayCount(leave) >= 1, {
    path: ['leaveEnd'],
    error: 'The end date must be on or after the start date',
  })
  .refine((leave) => leaveDayCount(leave) <= maxLeaveDays, {
    path: ['leaveEnd'],
    error: `Leave can last at most ${maxLeaveDays} days`,
  });
export type NewLeaveRequest = z.infer<typeof leaveRequestSchema>;

export const conversionSchema = byId.extend({
  title: typedText('Title', maxTitleLength),
  categoryId: pickedId('Choose a category'),
  unitId: pickedId('Choose a unit'),
  note: typedText('Note', maxNoteLength, 0).optional().describe("For the request's timeline"),
});

export const requestRejectionSchema = typedText('Reason', maxNoteLength);

export const requestsContract = {
  listRequests: {
    method: 'GET',
    path: '/requests',
    summary: 'My requests, or those of my unit, of units that I manage and the leave that I decide',
    access: 'signedIn',
    input: paging().extend({ scope: z.enum(requestScopes).default('mine') }),
    output: pagedSchema(requestSummarySchema),
  },
  getLeaveApprover: {
    method: 'GET',
    path: '/leave-approver',
    summary: 'Who would decide my leave. With nobody, 422',
    access: 'signedIn',
    input: nothing,
    output: leaveApproverSchema,
  },
  createRequest: {
    method: 'POST',
    path: '/requests',
    summary: 'Ask for maintenance, support or leave',
    access: 'signedIn',
    input: z.discriminatedUnion(
      'type',
      [serviceRequestSchema, leaveRequestSchema],
      'The type is maintenance, support or leave',
    ),
    output: requestDetailSchema,
    answer: 'created',
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'A request with its timeline',
    access: 'signedIn',
    input: byId,
    output: requestDetailSchema,
  },
  reviewRequest: {
    method: 'POST',
    path: '/requests/:id/review',
    summary: 'Tell the requester that their request is being looked at',
    access: ['supervisor'],
    input: byId,
    output: requestDetailSchema,
  },
  convertRequest: {
    method: 'POST',
    path: '/requests/:id/convert',
    summary: 'Make a work order of a request, in any unit. Sent again, it makes no second one',
    access: ['supervisor'],
    input: conversionSchema,
    output: requestDetailSchema,
  },
  rejectRequest: {
    method: 'POST',
    path: '/requests/:id/reject',
    summary: 'Reject a request. For leave, this rejects its form too',
    access: 'signedIn',
    input: byId.extend({ reason: requestRejectionSchema }),
    output: requestDetailSchema,
  },
} as const satisfies AreaContract;
