import type { Named } from '@sitehand/core';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { invalidField } from '../http/errors.ts';
import { categories, facilities, units } from './tables.ts';

const lists = {
  categoryId: { table: categories, message: 'This category does not exist' },
  facilityId: { table: facilities, message: 'This facility does not exist' },
  unitId: { table: units, message: 'This unit does not exist' },
};

/** What an id in the input stands for, or a refusal that names the field. */
export async function picked(db: Queryable, field: keyof typeof lists, id: string): Promise<Named> {
  const { table, message } = lists[field];
  const [found] = await db
    .select({ id: table.id, name: table.name })
    .from(table)
    .where(eq(table.id, id));
  if (!found) throw invalidField(field, message);
  return found;
}
