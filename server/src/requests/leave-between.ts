import type { DateRange, ShiftLeave } from '@sitehand/core';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk.ts';
import type { Queryable } from '../db/database.ts';
import { users } from '../directory/tables.ts';
import { isStandingLeave, leaveDates, requests } from './tables.ts';

/** These people's submitted and approved leave that touches the dates, earliest first. Never the reason. */
export function leaveBetween(
  db: Queryable,
  userIds: string[],
  { first, last }: DateRange,
): Promise<(ShiftLeave & { userId: string })[]> {
  return db
    .select({
      ...leaveDates,
      requestId: requests.id,
      userId: requests.requesterId,
      status: sql<ShiftLeave['status']>`${requests.status}`,
      approverName: users.fullName,
    })
    .from(requests)
    .innerJoin(users, eq(users.id, requests.approverId))
    .where(
      and(
        isAnyOf(requests.requesterId, userIds),
        isStandingLeave,
        sql`leave_start <= ${last} and leave_end >= ${first}`,
      ),
    )
    .orderBy(requests.leaveStart);
}

/** A condition, so that Home can ask it without a query of its own. */
export function isOnApprovedLeave(userId: SQLWrapper, date: SQLWrapper): SQL<boolean> {
  return sql`exists (select from requests
                     where requester_id = ${userId} and ${isStandingLeave} and status = 'approved'
                       and ${date} between leave_start and leave_end)`;
}
