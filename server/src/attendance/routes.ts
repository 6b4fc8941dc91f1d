import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { recordsOf } from './history.ts';
import { prepareRecording } from './record.ts';

export function attendanceRoutes(parts: Parts): Routes<'attendance'> {
  const record = prepareRecording(parts);
  return {
    recordAttendance: ({ actor, input }) => record(actor, input),
    listAttendance: ({ actor, input }) => recordsOf(parts.db, actor.id, input),
  };
}
