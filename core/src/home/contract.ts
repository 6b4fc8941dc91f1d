import { z } from 'zod';
import { attendanceRecordSchema } from '../attendance/contract.ts';
import { nothing } from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';
import { currentShiftSchema } from '../shifts/days.ts';
import { orderBriefSchema } from '../work-orders/contract.ts';

const homeSummarySchema = z.object({
  lastRecord: attendanceRecordSchema.nullable(),
  pendingApprovals: z.int().nullable().describe('Null for someone with no part in approvals'),
  openOrders: z.int().describe('How many unclosed orders my list shows'),
  upNext: orderBriefSchema
    .nullable()
    .describe('My own order in progress, or else the last assigned'),
  openRequests: z.int().describe('How many of my own are not yet finished'),
  shift: currentShiftSchema.nullable().describe("The shift under way, or else today's plan"),
  criticalStock: z
    .int()
    .nullable()
    .describe('In the warehouses that I keep; null without the role'),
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
