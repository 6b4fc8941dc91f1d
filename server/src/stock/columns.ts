import type { Product } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import { decimalText } from '../db/columns.ts';
import { products } from '../directory/tables.ts';

export const productJson = sql<Product>`json_build_object(
  'id', ${products.id}, 'code', ${products.code}, 'name', ${products.name},
  'unit', ${products.unit}, 'criticalLevel', ${decimalText(products.criticalLevel)})`;
