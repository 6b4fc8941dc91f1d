import { z } from 'zod';
import {
  byId,
  countSchema,
  exactText,
  idSchema,
  instantSchema,
  maxNoteLength,
  maxTitleLength,
  namedSchema,
  pagedSchema,
  paging,
  personSchema,
  pickedId,
  typedText,
} from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';
import { categorySchema } from '../directory/contract.ts';
import { mediaSchema } from '../media/contract.ts';

export const orderStatuses = ['open', 'assigned', 'in_progress', 'closed'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const orderEventActions = ['created', 'assigned', 'directed', 'started', 'closed'] as const;

export const closingNoteSchema = typedText('The closing note', maxNoteLength, 5);

/** Enough to name an order on another screen. */
export const orderBriefSchema = z.object({
  id: idSchema,
  number: z.string().describe('Such as WO-1042'),
  title: z.string(),
  status: z.enum(orderStatuses),
  locationText: z.string().nullable(),
  unit: namedSchema,
});
export type OrderBrief = z.infer<typeof orderBriefSchema>;

const orderSummarySchema = orderBriefSchema.extend({
  categoryId: idSchema,
  unitId: idSchema,
  assigneeId: idSchema.nullable(),
  category: categorySchema,
  assignee: personSchema.nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type OrderSummary = z.infer<typeof orderSummarySchema>;

const orderEventSchema = z.object({
  id: idSchema,
  action: z.enum(orderEventActions),
  actorId: idSchema,
  actor: personSchema,
  payload: z.object({
    assignee: personSchema.optional(),
    unit: namedSchema.optional().describe('Where the order was created, or directed to'),
    note: z.string().optional(),
  }),
  at: instantSchema,
});
export type OrderEvent = z.infer<typeof orderEventSchema>;

const workOrderSchema = orderSummarySchema.extend({
  description: z.string(),
  facilityId: idSchema,
  facility: namedSchema,
  closingNote: z.string().nullable(),
  sourceRequestId: idSchema.nullable(),
  requester: personSchema.nullable(),
  version: z.int().describe('How many events the order has'),
  events: z.array(orderEventSchema).describe('Oldest first'),
  media: z.array(mediaSchema).describe("The source request's"),
});
export type WorkOrder = z.infer<typeof workOrderSchema>;

const newOrderSchema = z.object({
  id: idSchema.optional(),
  title: typedText('Title', maxTitleLength),
  description: typedText('Description', maxNoteLength),
  locationText: typedText('Location', maxTitleLength, 0).nullish(),
  categoryId: pickedId('Choose a category'),
  facilityId: pickedId('Choose a facility'),
  unitId: pickedId('Choose a unit'),
});
export type NewOrder = z.infer<typeof newOrderSchema>;

const stepSchema = byId.extend({
  version: countSchema.optional().describe('The version that the caller saw. A newer gives 409'),
});

export const workOrdersContract = {
  listOrders: {
    method: 'GET',
    path: '/work-orders',
    summary: 'Orders assigned to me or in units that I manage, newest first',
    access: 'signedIn',
    input: paging().extend({
      status: z.enum(orderStatuses).optional().describe('Without it, all that are not closed'),
      categoryId: idSchema.optional(),
      q: exactText('The search', maxTitleLength).optional(),
    }),
    output: pagedSchema(orderSummarySchema),
  },
  createOrder: {
    method: 'POST',
    path: '/work-orders',
    summary: 'Create an order in a unit that I manage',
    access: ['supervisor'],
    input: newOrderSchema,
    output: workOrderSchema,
    answer: 'created',
  },
  getOrder: {
    method: 'GET',
    path: '/work-orders/:id',
    summary: 'An order with its history',
    access: 'signedIn',
    input: byId,
    output: workOrderSchema,
  },
  assignOrder: {
    method: 'POST',
    path: '/work-orders/:id/assign',
    summary: "Assign an order to one of its unit's members or to its supervisor",
    access: ['supervisor'],
    input: stepSchema.extend({ assigneeId: pickedId('Choose a person') }),
    output: workOrderSchema,
  },
  directOrder: {
    method: 'POST',
    path: '/work-orders/:id/direct',
    summary: 'Direct an order to another unit, where it is open and unassigned',
    access: ['supervisor'],
    input: stepSchema.extend({ unitId: pickedId('Choose a unit') }),
    output: workOrderSchema,
  },
  startOrder: {
    method: 'POST',
    path: '/work-orders/:id/start',
    summary: 'Start an order that is assigned to me',
    access: 'signedIn',
    input: stepSchema,
    output: workOrderSchema,
  },
  closeOrder: {
    method: 'POST',
    path: '/work-orders/:id/close',
    summary: 'Close an order for good, with a note',
    access: 'signedIn',
    input: stepSchema.extend({ note: closingNoteSchema }),
    output: workOrderSchema,
  },
} as const satisfies AreaContract;
