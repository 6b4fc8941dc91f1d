import type { Named, Person } from '@sitehand/core';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { managersOf } from '../directory/managers.ts';
import { categories, facilities, units, users } from '../directory/tables.ts';
import { HttpError } from '../http/errors.ts';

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
  if (!found) throw new HttpError(422, 'invalid_field', message, { field });
  return found;
}

/** One of the unit's active members, or its supervisor. */
export async function pickedAssignee(db: Queryable, unitId: string, id: string): Promise<Person> {
  const [member] = await db
    .select({ id: users.id, fullName: users.fullName })
    .from(users)
    .where(and(eq(users.id, id), eq(users.unitId, unitId), users.active));
  if (member) return member;
  const [supervisor] = await managersOf(db, unitId);
  if (supervisor?.id === id) return { id, fullName: supervisor.fullName };
  throw new HttpError(422, 'not_in_unit', "Choose an active member of the order's unit", {
    field: 'assigneeId',
  });
}
