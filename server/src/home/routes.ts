import type { Role } from '@sitehand/core';
import { eq, sql, type SQL } from 'drizzle-orm';
import { pendingApprovalsOf } from '../approvals/lists.ts';
import { isLastRecordOf } from '../attendance/history.ts';
import { attendanceRecords } from '../attendance/tables.ts';
import { onlyRow } from '../db/database.ts';
import { users } from '../directory/tables.ts';
import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { isOnApprovedLeave } from '../requests/leave-between.ts';
import { openRequestsOf } from '../requests/list.ts';
import { prepareCurrentShift } from '../shifts/current-shift.ts';
import { criticalCountFor } from '../stock/critical.ts';
import { ordersOnHome } from '../work-orders/home.ts';

const me = sql.placeholder('me');
const holds = (role: Role): SQL => sql`${role} = any(${users.roles})`;

export function homeRoutes(parts: Parts): Routes<'home'> {
  const currentShift = prepareCurrentShift(parts, isOnApprovedLeave);
  // One statement, since a round trip costs more than any of its parts.
  const summary = parts.db
    .select({
      lastRecord: attendanceRecords,
      pendingApprovals: sql<number | null>`
        coalesce(${pendingApprovalsOf(me)}, case when ${holds('approver')} then 0 end)`,
      ...ordersOnHome(me, holds('supervisor')),
      openRequests: openRequestsOf(me),
      criticalStock: sql<number | null>`
        case when ${holds('warehouse')} then ${criticalCountFor(me)} end`,
    })
    .from(users)
    .leftJoin(attendanceRecords, isLastRecordOf(me))
    .where(eq(users.id, me))
    .prepare('home');

  return {
    getHome: async ({ actor }) => ({
      ...onlyRow(await summary.execute({ me: actor.id })),
      shift: await currentShift(actor),
    }),
  };
}
