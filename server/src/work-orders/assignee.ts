import type { Person } from '@sitehand/core';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { managersOf } from '../directory/managers.ts';
import { personColumns, users } from '../directory/tables.ts';
import { HttpError } from '../http/errors.ts';

/** One of the unit's active members, or its supervisor. */
export async function pickedAssignee(db: Queryable, unitId: string, id: string): Promise<Person> {
  const [member] = await db
    .select(personColumns)
    .from(users)
    .where(and(eq(users.id, id), eq(users.unitId, unitId), users.active));
  if (member) return member;
  const [supervisor] = await managersOf(db, unitId);
  if (supervisor?.id === id) return { id, fullName: supervisor.fullName };
  throw new HttpError(422, 'not_in_unit', "Choose an active member of the order's unit", {
    field: 'assigneeId',
  });
}
