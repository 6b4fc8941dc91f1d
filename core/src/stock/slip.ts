import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  maxTitleLength,
  personSchema,
  pickedId,
  typedText,
} from '../contract/fields.ts';
import { productSchema } from '../directory/contract.ts';
import { quantitySchema } from './quantity.ts';

export const slipTypes = ['receipt', 'delivery', 'return'] as const;
export type SlipType = (typeof slipTypes)[number];

export const slipStatuses = ['draft', 'posted'] as const;
export type SlipStatus = (typeof slipStatuses)[number];

export const maxSlipLines = 200;

const prefixes: Record<SlipType, string> = { receipt: 'GR', delivery: 'DL', return: 'RT' };

export function slipNumber(type: SlipType, count: number): string {
  return `${prefixes[type]}-${String(count).padStart(4, '0')}`;
}

interface LineInput<Quantity> {
  productId: string;
  qty: Quantity;
}

/** A slip's lines as typed with this decimal mark. The API's own mark is the point. */
export function slipLinesSchema(
  ownMark: string,
): z.ZodType<LineInput<string>[], LineInput<string | number>[]> {
  return z
    .array(z.object({ productId: pickedId('Choose a product'), qty: quantitySchema(ownMark) }))
    .min(1, 'Add at least one product')
    .max(maxSlipLines, `A slip can have at most ${maxSlipLines} lines`);
}

/** What a keeper writes on a slip. */
export const slipContentSchema = z.object({
  type: z.enum(slipTypes),
  warehouseId: pickedId('Choose a warehouse'),
  counterparty: typedText('Counterparty', maxTitleLength),
  lines: slipLinesSchema('.'),
});
export type SlipContent = z.infer<typeof slipContentSchema>;

export const slipSummarySchema = z.object({
  id: idSchema,
  number: z.string().nullable().describe('Given when the slip is posted'),
  type: z.enum(slipTypes),
  status: z.enum(slipStatuses),
  warehouseId: idSchema,
  warehouseName: z.string(),
  counterparty: z.string(),
  revision: z.int().describe('Rises whenever the content changes'),
  createdBy: idSchema,
  updatedBy: personSchema.describe('Who last changed the draft, or who posted it'),
  updatedAt: instantSchema,
  postedAt: instantSchema.nullable(),
});
export type SlipSummary = z.infer<typeof slipSummarySchema>;

const slipLineSchema = z.object({
  productId: idSchema,
  product: productSchema,
  qty: z.string(),
  balanceAfter: z.string().nullable().describe('Null until the slip is posted'),
});
export type SlipLine = z.infer<typeof slipLineSchema>;

export const slipSchema = slipSummarySchema.extend({ lines: z.array(slipLineSchema) });
export type Slip = z.infer<typeof slipSchema>;
