import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { prepareRecords } from './history.ts';
import { prepareRecording } from './record.ts';

export function attendanceRoutes(parts: Parts): Routes<'attendance'> {
  const record = prepareRecording(parts);
  const recordsOf = prepareRecords(parts.db);
  return {
    recordAttendance: ({ actor, input }) => record(actor, input),
    listAttendance: ({ actor, input }) => recordsOf(actor.id, input),
  };
}
