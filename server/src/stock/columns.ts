import type { Product } from '@sitehand/core';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { products } from '../directory/tables.ts';

/** A quantity as the API writes it: exact text with no trailing zeros. */
export function decimalText(column: Column): SQL<string> {
  return sql`trim_scale(${column})::text`;
}

export const productJson = sql<Product>`json_build_object(
  'id', ${products.id}, 'code', ${products.code}, 'name', ${products.name},
  'unit', ${products.unit}, 'criticalLevel', ${decimalText(products.criticalLevel)})`;
