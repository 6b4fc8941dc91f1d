import { z } from 'zod';
import {
  byId,
  dateSchema,
  idSchema,
  instantSchema,
  maxDirectoryPageSize,
  maxNoteLength,
  pagedSchema,
  paging,
  personSchema,
  typedText,
} from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';
import { clockTimeSchema, personDaySchema, planDaySchema, reviewDaySchema } from './days.ts';

export const planStatuses = ['draft', 'finalized'] as const;
export const maxPlanCells = 5000;

const monthSchema = z
  .string('Give the month as YYYY-MM')
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Give the month as YYYY-MM, from 2000 to 2099');
const unitMonth = z.object({ unitId: idSchema, month: monthSchema });

const planHeadSchema = unitMonth.extend({
  id: idSchema,
  status: z.enum(planStatuses),
  finalizedBy: idSchema.nullable(),
  finalizedByName: z.string().nullable(),
  finalizedAt: instantSchema.nullable(),
});
export type PlanHead = z.infer<typeof planHeadSchema>;

const shiftPlanSchema = planHeadSchema.extend({
  people: z.array(personSchema),
  days: z.array(planDaySchema),
  nearDays: z
    .array(planDaySchema)
    .describe("The unit's days that fill the month's first and last week, and the week before"),
  takenDays: z.array(personDaySchema).describe("Days that are in another unit's plan"),
});
export type ShiftPlan = z.infer<typeof shiftPlanSchema>;

const planReviewSchema = planHeadSchema.extend({
  people: z.array(personSchema),
  days: z.array(reviewDaySchema),
  overAt: instantSchema.nullable().describe('From when a draft can be finalized'),
  undecidedLeave: z.int(),
});
export type PlanReview = z.infer<typeof planReviewSchema>;

const shiftLeaveSchema = z.object({
  requestId: idSchema,
  leaveStart: dateSchema,
  leaveEnd: dateSchema,
  status: z.enum(['submitted', 'approved']),
  approverName: z.string(),
});
export type ShiftLeave = z.infer<typeof shiftLeaveSchema>;

const dayEditSchema = z.discriminatedUnion('kind', [
  personDaySchema.extend({
    kind: z.literal('shift'),
    start: clockTimeSchema,
    end: clockTimeSchema,
  }),
  personDaySchema.extend({ kind: z.enum(['off', 'leave']).nullable() }),
]);
export type DayEdit = z.infer<typeof dayEditSchema>;

export const dayNoteSchema = typedText('Note', maxNoteLength, 0);

const tooMany = `At most ${maxPlanCells} days can be sent at once`;
const managers = ['supervisor'] as const;

export const shiftsContract = {
  listShiftPlans: {
    method: 'GET',
    path: '/units/:id/shift-plans',
    summary: 'The months that a unit has a plan for, newest first',
    access: managers,
    input: paging(maxDirectoryPageSize, maxDirectoryPageSize).extend(byId.shape),
    output: pagedSchema(planHeadSchema),
  },
  createShiftPlan: {
    method: 'POST',
    path: '/shift-plans',
    summary: "Start a unit's plan for a month, or get the one that it has",
    access: managers,
    input: unitMonth.extend({ id: idSchema.optional() }),
    output: shiftPlanSchema,
    answer: 'created',
  },
  getShiftPlan: {
    method: 'GET',
    path: '/shift-plans',
    summary: "A unit's plan for a month",
    access: managers,
    input: unitMonth,
    output: shiftPlanSchema,
  },
  saveShiftDays: {
    method: 'PUT',
    path: '/shift-plans/:id/days',
    summary: 'Set these days and leave the others. A null kind removes a day',
    access: managers,
    input: byId.extend({
      days: z.array(dayEditSchema).max(maxPlanCells, tooMany),
      answerDates: z
        .object({ first: dateSchema, last: dateSchema })
        .optional()
        .describe("The answer lists only these dates, since a large unit's month is megabytes"),
    }),
    output: shiftPlanSchema,
  },
  noteShiftDay: {
    method: 'POST',
    path: '/shift-plans/:id/note',
    summary: 'Put a note on a day. An empty one removes it',
    access: managers,
    input: byId.extend({ ...personDaySchema.shape, note: dayNoteSchema }),
    output: shiftPlanSchema,
  },
  reviewShiftPlan: {
    method: 'GET',
    path: '/shift-plans/:id/review',
    summary: 'Planned against actual times, by date and name',
    access: managers,
    input: byId,
    output: planReviewSchema,
  },
  transferShiftDays: {
    method: 'POST',
    path: '/shift-plans/:id/transfer',
    summary: 'Give these days their actual times, all or none',
    access: managers,
    input: byId.extend({
      days: z.array(personDaySchema).min(1, 'Select a day').max(maxPlanCells, tooMany),
    }),
    output: shiftPlanSchema,
  },
  finalizeShiftPlan: {
    method: 'POST',
    path: '/shift-plans/:id/finalize',
    summary: 'Lock a month that is over, for good',
    access: managers,
    input: byId,
    output: shiftPlanSchema,
  },
  getMyShifts: {
    method: 'GET',
    path: '/my-shifts',
    summary: 'My planned and actual times in a month, and my leave',
    access: 'signedIn',
    input: z.object({ month: monthSchema.optional().describe('This month by default') }),
    output: z.object({ days: z.array(reviewDaySchema), leave: z.array(shiftLeaveSchema) }),
  },
} as const satisfies AreaContract;
