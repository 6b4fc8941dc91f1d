import type { Paged } from '@sitehand/core';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { decimalText } from '../db/columns.ts';
import { pageOf, type PageRequest } from '../db/paging.ts';
import { notFound } from '../http/errors.ts';
import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { managersOf } from './managers.ts';
import { alphabetical } from './name-order.ts';
import { prepareProfile } from './profile.ts';
import {
  categories,
  facilities,
  personColumns,
  products,
  units,
  users,
  warehouses,
} from './tables.ts';

interface Unordered<Row> {
  orderBy(...by: (SQL | PgColumn)[]): {
    limit(count: number): { offset(count: number): PromiseLike<Row[]> };
  };
}

/** These lists rarely change, so their cursor is a plain offset. */
async function byName<Row>(
  query: Unordered<Row>,
  { id, name }: { id: PgColumn; name: PgColumn },
  { cursor = 0, limit }: PageRequest,
): Promise<Paged<Row>> {
  const rows = await query
    .orderBy(alphabetical(name), id)
    .limit(limit + 1)
    .offset(cursor);
  return pageOf(rows, limit, () => cursor + limit);
}

export function directoryRoutes(parts: Parts): Routes<'directory'> {
  const { db } = parts;
  const profileOf = prepareProfile(parts);
  const product = {
    ...getTableColumns(products),
    criticalLevel: decimalText(products.criticalLevel),
  };

  return {
    getMe: ({ actor }) => profileOf(actor.id),
    listUnits: ({ input }) =>
      byName(db.select({ id: units.id, name: units.name }).from(units), units, input),
    listFacilities: ({ input }) =>
      byName(
        db.select({ id: facilities.id, name: facilities.name }).from(facilities),
        facilities,
        input,
      ),
    listCategories: ({ input }) => byName(db.select().from(categories), categories, input),
    listWarehouses: ({ input }) => byName(db.select().from(warehouses), warehouses, input),
    listProducts: ({ input }) => byName(db.select(product).from(products), products, input),

    listPeople({ input }) {
      const people = db
        .select({ ...personColumns, unitName: units.name })
        .from(users)
        .innerJoin(units, eq(units.id, users.unitId))
        .where(eq(users.active, true));
      return byName(people, { id: users.id, name: users.fullName }, input);
    },

    async listUnitMembers({ input }) {
      if (!(await db.$count(units, eq(units.id, input.id)))) throw notFound('Unit');
      const members = db
        .select(personColumns)
        .from(users)
        .where(and(eq(users.unitId, input.id), users.active));
      const [page, [nearest]] = await Promise.all([
        byName(members, { id: users.id, name: users.fullName }, input),
        managersOf(db, input.id),
      ]);
      return {
        ...page,
        supervisor: nearest ? { id: nearest.id, fullName: nearest.fullName } : null,
      };
    },
  };
}
