import type { ShiftPlan } from '@sitehand/core';
import type { Routes } from '../http/handler.ts';
import { noteDay, saveDays, transferDays } from './editing.ts';
import { finalizePlan } from './finalize.ts';
import { gridOf } from './grid.ts';
import type { ShiftParts } from './parts.ts';
import { createPlan, findPlan, listPlans } from './plans.ts';
import { ownMonth, reviewOf } from './review.ts';
import type { PlanRow } from './tables.ts';

export function shiftRoutes(parts: ShiftParts): Routes<'shifts'> {
  const { db } = parts;
  const withDays = (plan: PlanRow): Promise<ShiftPlan> => gridOf(parts, plan);
  return {
    listShiftPlans: ({ actor, input }) => listPlans(db, actor, input),
    async createShiftPlan({ actor, input }) {
      const { record, isNew } = await createPlan(db, actor, input);
      return { record: await withDays(record), isNew };
    },
    getShiftPlan: ({ actor, input }) => findPlan(db, actor, input).then(withDays),
    saveShiftDays: async ({ actor, input }) =>
      gridOf(parts, await saveDays(parts, actor, input), input.answerDates),
    noteShiftDay: ({ actor, input }) => noteDay(parts, actor, input).then(withDays),
    reviewShiftPlan: async ({ actor, input }) =>
      reviewOf(parts, actor, await findPlan(db, actor, input)),
    transferShiftDays: ({ actor, input }) => transferDays(parts, actor, input).then(withDays),
    finalizeShiftPlan: ({ actor, input }) => finalizePlan(parts, actor, input.id).then(withDays),
    getMyShifts: ({ actor, input }) => ownMonth(parts, actor, input.month),
  };
}
