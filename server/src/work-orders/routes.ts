import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { createOrder } from './create.ts';
import { listOrders } from './list.ts';
import { readOrder } from './read.ts';
import { takeStep, type AfterOrderStep } from './steps.ts';

export function workOrderRoutes(parts: Parts, afterStep: AfterOrderStep): Routes<'workOrders'> {
  const take = takeStep.bind(null, parts, afterStep);
  return {
    listOrders: ({ actor, input }) => listOrders(parts.db, actor, input),
    createOrder: ({ actor, input }) => createOrder(parts, actor, input),
    getOrder: ({ actor, input }) => readOrder(parts.db, actor.id, input.id),
    assignOrder: ({ actor, input }) => take(actor, { ...input, action: 'assigned' }),
    directOrder: ({ actor, input }) => take(actor, { ...input, action: 'directed' }),
    startOrder: ({ actor, input }) => take(actor, { ...input, action: 'started' }),
    closeOrder: ({ actor, input }) => take(actor, { ...input, action: 'closed' }),
  };
}
