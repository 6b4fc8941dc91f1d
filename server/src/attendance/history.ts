import type { Paged } from '@sitehand/core';
import { and, desc, eq } from 'drizzle-orm';
import type { Database } from '../db/database.ts';
import { below, pageOf, type PageRequest } from '../db/paging.ts';
import { attendanceRecords, type AttendanceRow } from './tables.ts';

export async function recordsOf(
  db: Database,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Paged<AttendanceRow>> {
  const rows = await db
    .select()
    .from(attendanceRecords)
    .where(and(eq(attendanceRecords.userId, userId), below(attendanceRecords.seq, cursor)))
    .orderBy(desc(attendanceRecords.seq))
    .limit(limit + 1);
  return pageOf(rows, limit, (last) => last.seq);
}

export async function lastRecordOf(db: Database, userId: string): Promise<AttendanceRow | null> {
  const { items } = await recordsOf(db, userId, { limit: 1 });
  return items[0] ?? null;
}
