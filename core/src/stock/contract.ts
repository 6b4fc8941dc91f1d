import { z } from 'zod';
import {
  byId,
  countSchema,
  idSchema,
  instantSchema,
  nothing,
  pagedSchema,
  paging,
} from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';
import { productSchema } from '../directory/contract.ts';
import {
  maxSlipLines,
  slipContentSchema,
  slipSchema,
  slipStatuses,
  slipSummarySchema,
  slipTypes,
} from './slip.ts';

export const recentMovementCount = 20;

const inWarehouse = z.object({ warehouseId: idSchema, warehouseName: z.string() });

const balanceSchema = inWarehouse.extend({ onHand: z.string() });
export type StockBalance = z.infer<typeof balanceSchema>;

const criticalStockSchema = balanceSchema.extend({ productId: idSchema, product: productSchema });
export type CriticalStock = z.infer<typeof criticalStockSchema>;

const movementSchema = inWarehouse.extend({
  id: idSchema,
  productId: idSchema,
  slipId: idSchema,
  slipNumber: z.string(),
  slipType: z.enum(slipTypes),
  delta: z.string(),
  balanceAfter: z.string(),
  at: instantSchema,
});
export type StockMovement = z.infer<typeof movementSchema>;

const seenSlip = byId.extend({
  revision: countSchema
    .optional()
    .describe('The revision that the caller saw. If it is out of date: 409, with `error.slip`'),
});

export const stockContract = {
  listSlips: {
    method: 'GET',
    path: '/slips',
    summary: 'Slips of the warehouses that I keep, last changed first',
    access: ['warehouse'],
    input: paging().extend({
      status: z.enum(slipStatuses).optional(),
      warehouseId: idSchema.optional(),
    }),
    output: pagedSchema(slipSummarySchema),
  },
  createSlip: {
    method: 'POST',
    path: '/slips',
    summary: 'Save a new draft, which reserves nothing',
    access: ['warehouse'],
    input: slipContentSchema.extend({ id: idSchema.optional() }),
    output: slipSchema,
    answer: 'created',
  },
  getSlip: {
    method: 'GET',
    path: '/slips/:id',
    summary: 'A slip with its lines',
    access: ['warehouse'],
    input: byId,
    output: slipSchema,
  },
  updateSlip: {
    method: 'PUT',
    path: '/slips/:id',
    summary: "Replace a draft's content",
    access: ['warehouse'],
    input: slipContentSchema.extend(seenSlip.shape),
    output: slipSchema,
  },
  deleteSlip: {
    method: 'DELETE',
    path: '/slips/:id',
    summary: 'Delete a draft',
    access: ['warehouse'],
    input: seenSlip,
    output: nothing,
  },
  postSlip: {
    method: 'POST',
    path: '/slips/:id/post',
    summary: 'Post every line or none. Safe to send again; a shortage is 422 with `error.lines`',
    access: ['warehouse'],
    input: seenSlip,
    output: slipSchema,
  },
  listCriticalStock: {
    method: 'GET',
    path: '/stock/critical',
    summary: 'What is at or under its critical level in the warehouses that I keep, lowest first',
    access: ['warehouse'],
    input: paging().extend({ warehouseId: idSchema.optional() }),
    output: pagedSchema(criticalStockSchema).extend({ total: z.int() }),
  },
  getOnHand: {
    method: 'GET',
    path: '/stock/on-hand',
    summary: 'What one warehouse holds of each of these products',
    access: ['warehouse'],
    input: z.object({
      warehouseId: idSchema,
      productIds: z
        .string()
        .describe('Ids, with commas between')
        .transform((ids) => ids.split(','))
        .pipe(z.array(idSchema).max(maxSlipLines, `Ask for at most ${maxSlipLines} products`)),
    }),
    output: z.object({ warehouseId: idSchema, onHand: z.record(z.string(), z.string()) }),
  },
  getStock: {
    method: 'GET',
    path: '/stock/:productId',
    summary: "A product's balance wherever it has moved, and its last 20 movements",
    access: ['warehouse'],
    input: z.object({ productId: idSchema }),
    output: z.object({
      product: productSchema,
      balances: z.array(balanceSchema),
      movements: z.array(movementSchema),
    }),
  },
} as const satisfies AreaContract;
