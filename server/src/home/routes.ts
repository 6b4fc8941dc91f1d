import { preparePendingApprovals } from '../approvals/lists.ts';
import { prepareLastRecord } from '../attendance/history.ts';
import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { isOnApprovedLeave } from '../requests/leave-between.ts';
import { prepareOpenRequests } from '../requests/list.ts';
import { prepareCurrentShift } from '../shifts/current-shift.ts';
import { prepareCriticalCount } from '../stock/critical.ts';
import { prepareOrdersOnHome } from '../work-orders/home.ts';

export function homeRoutes(parts: Parts): Routes<'home'> {
  const { db } = parts;
  const lastRecordOf = prepareLastRecord(db);
  const pendingApprovalsOf = preparePendingApprovals(db);
  const currentShift = prepareCurrentShift(parts, isOnApprovedLeave);
  const ordersOnHome = prepareOrdersOnHome(db);
  const openRequestsOf = prepareOpenRequests(db);
  const criticalCount = prepareCriticalCount(db);
  return {
    getHome: async ({ actor }) => ({
      lastRecord: await lastRecordOf(actor.id),
      pendingApprovals: await pendingApprovalsOf(actor),
      ...(await ordersOnHome(actor)),
      openRequests: await openRequestsOf(actor),
      shift: await currentShift(actor),
      criticalStock: await criticalCount(actor),
    }),
  };
}
