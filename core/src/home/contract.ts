import { z } from 'zod';
import { attendanceRecordSchema } from '../attendance/contract.ts';
import { nothing } from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';

const homeSummarySchema = z.object({
  lastRecord: attendanceRecordSchema.nullable(),
});
export type HomeSummary = z.infer<typeof homeSummarySchema>;

export const homeContract = {
  getHome: {
    method: 'GET',
    path: '/home',
    summary: "Home's state and counts",
    access: 'signedIn',
    input: nothing,
    output: homeSummarySchema,
  },
} as const satisfies AreaContract;
