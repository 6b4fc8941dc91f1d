import { lastRecordOf } from '../attendance/history.ts';
import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { prepareCurrentShift } from '../shifts/current-shift.ts';
import type { ShiftParts } from '../shifts/parts.ts';

export function homeRoutes(parts: Parts & ShiftParts): Routes<'home'> {
  const { db } = parts;
  const currentShift = prepareCurrentShift(parts);
  return {
    getHome: async ({ actor }) => ({
      lastRecord: await lastRecordOf(db, actor.id),
      shift: await currentShift(actor),
    }),
  };
}
