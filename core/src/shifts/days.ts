import { z } from 'zod';
import { dateSchema, idSchema, instantSchema } from '../contract/fields.ts';

export const shiftKinds = ['shift', 'off', 'leave'] as const;
export type ShiftKind = (typeof shiftKinds)[number];
export const shiftSources = ['manual', 'attendance'] as const;

export const clockTimeSchema = z
  .string('A shift needs a start and an end')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give the time as HH:mm');

export const personDaySchema = z.object({ userId: idSchema, date: dateSchema });
export type PersonDay = z.infer<typeof personDaySchema>;

export function personDayKey({ userId, date }: PersonDay): string {
  return `${userId} ${date}`;
}

const typedDaySchema = z.object({
  kind: z.enum(shiftKinds),
  start: clockTimeSchema.nullable(),
  end: clockTimeSchema.nullable().describe('At or before the start, it is on the next date'),
});
export type TypedDay = z.infer<typeof typedDaySchema>;

export const planDaySchema = z.object({
  ...personDaySchema.shape,
  ...typedDaySchema.shape,
  source: z.enum(shiftSources),
  lengthMs: z.number().describe('Elapsed time, which follows a change of the clocks'),
  approvedLeave: z.boolean().optional(),
  transferredBy: z.string().nullish(),
  typed: typedDaySchema.nullish().describe('What was typed under a transfer or approved leave'),
});
export type PlanDay = z.infer<typeof planDaySchema>;

const plannedInstants = { startsAt: instantSchema.nullable(), endsAt: instantSchema.nullable() };

const workedTimesSchema = z.object({
  firstIn: instantSchema.nullable(),
  lastOut: instantSchema.nullable(),
  inTime: clockTimeSchema.nullable().describe("`firstIn` at the person's facility"),
  outTime: clockTimeSchema.nullable(),
});
export type WorkedTimes = z.infer<typeof workedTimesSchema>;

export const reviewDaySchema = planDaySchema.extend({
  ...plannedInstants,
  ...workedTimesSchema.shape,
  late: z.boolean(),
  earlyLeave: z.boolean(),
  absent: z.boolean(),
  missingOut: z.boolean(),
  mismatched: z.boolean().describe('Over and clocked in full, but not as planned'),
  transferable: z.boolean(),
  extraWork: z.array(workedTimesSchema),
  note: z.string().nullish(),
});
export type ReviewDay = z.infer<typeof reviewDaySchema>;

export const currentShiftSchema = typedDaySchema.extend({ date: dateSchema, ...plannedInstants });
export type CurrentShift = z.infer<typeof currentShiftSchema>;
