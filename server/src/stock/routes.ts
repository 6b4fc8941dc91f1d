import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { listCriticalStock } from './critical.ts';
import { createDraft, deleteDraft, updateDraft } from './drafts.ts';
import { onHandOf, stockOf } from './inquiry.ts';
import { postSlip } from './post.ts';
import { listSlips, readSlip } from './slips.ts';

export function stockRoutes(parts: Parts): Routes<'stock'> {
  const { db } = parts;
  return {
    listSlips: ({ actor, input }) => listSlips(db, actor, input),
    createSlip: ({ actor, input }) => createDraft(parts, actor, input),
    getSlip: ({ actor, input }) => readSlip(db, actor, input.id),
    updateSlip: ({ actor, input }) => updateDraft(parts, actor, input),
    deleteSlip: ({ actor, input }) => deleteDraft(parts, actor, input).then(() => ({})),
    postSlip: ({ actor, input }) => postSlip(parts, actor, input),
    listCriticalStock: ({ actor, input }) => listCriticalStock(db, actor, input),
    getOnHand: ({ input }) => onHandOf(db, input),
    getStock: ({ input }) => stockOf(db, input.productId),
  };
}
