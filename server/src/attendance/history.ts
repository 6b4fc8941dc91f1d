import type { Paged } from '@sitehand/core';
import { and, desc, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { pageOf, type PageRequest } from '../db/paging.ts';
import { attendanceRecords, type AttendanceRow } from './tables.ts';

const { seq } = attendanceRecords;
const mine = eq(attendanceRecords.userId, sql.placeholder('userId'));

export function prepareRecords(
  db: Database,
): (userId: string, page: PageRequest) => Promise<Paged<AttendanceRow>> {
  const query = db
    .select()
    .from(attendanceRecords)
    .where(and(mine, sql`${seq} < ${sql.placeholder('cursor')}::bigint`))
    .orderBy(desc(seq))
    .limit(sql.placeholder('rows'))
    .prepare('attendance_page');
  return async (userId, { cursor = Number.MAX_SAFE_INTEGER, limit }) =>
    pageOf(await query.execute({ userId, cursor, rows: limit + 1 }), limit, (last) => last.seq);
}

/** A condition on `attendanceRecords`. */
export function isLastRecordOf(userId: Placeholder): SQL {
  return sql`${attendanceRecords.userId} = ${userId}
    and ${seq} = (select max(seq) from attendance_records where user_id = ${userId})`;
}
