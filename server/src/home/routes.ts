import { lastRecordOf } from '../attendance/history.ts';
import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';

export function homeRoutes({ db }: Parts): Routes<'home'> {
  return {
    getHome: async ({ actor }) => ({ lastRecord: await lastRecordOf(db, actor.id) }),
  };
}
