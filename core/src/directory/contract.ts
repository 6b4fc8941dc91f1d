import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  maxDirectoryPageSize,
  namedSchema,
  nothing,
  pagedSchema,
  paging,
  personSchema,
} from '../contract/fields.ts';
import { roles, type AreaContract } from '../contract/route.ts';

export const facilitySchema = namedSchema.extend({
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  allowedSsids: z.array(z.string()),
  allowedBssids: z.array(z.string()),
  timeZone: z.string(),
});
export type Facility = z.infer<typeof facilitySchema>;

const utcOffsetSchema = z.object({ from: instantSchema, minutes: z.number() });
export type UtcOffset = z.infer<typeof utcOffsetSchema>;

export const meSchema = personSchema.extend({
  username: z.string(),
  roles: z.array(z.enum(roles)),
  unit: namedSchema,
  managedUnits: z.array(namedSchema),
  facility: facilitySchema.extend({
    utcOffsets: z
      .array(utcOffsetSchema)
      .describe("The zone's offsets, oldest first, so that a phone needs no zone table of its own"),
  }),
});
export type Me = z.infer<typeof meSchema>;

export const categorySchema = namedSchema.extend({ assigneeMayClose: z.boolean() });
export type Category = z.infer<typeof categorySchema>;

export const warehouseSchema = namedSchema.extend({ facilityId: idSchema });
export type Warehouse = z.infer<typeof warehouseSchema>;

export const productSchema = namedSchema.extend({
  code: z.string(),
  unit: z.string(),
  criticalLevel: z.string(),
});
export type Product = z.infer<typeof productSchema>;

const wholeList = paging(maxDirectoryPageSize, maxDirectoryPageSize);

export const directoryContract = {
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in person, with unit and facility',
    access: 'signedIn',
    input: nothing,
    output: meSchema,
  },
  listUnits: {
    method: 'GET',
    path: '/units',
    summary: 'Units, by name',
    access: 'signedIn',
    input: wholeList,
    output: pagedSchema(namedSchema),
  },
  listUnitMembers: {
    method: 'GET',
    path: '/units/:id/members',
    summary: "A unit's active members, by name, and its supervisor",
    access: ['supervisor', 'warehouse'],
    input: wholeList.extend({ id: idSchema }),
    output: pagedSchema(personSchema).extend({ supervisor: personSchema.nullable() }),
  },
  listPeople: {
    method: 'GET',
    path: '/people',
    summary: "Every unit's active members, by name, for a slip's counterparty",
    access: ['warehouse'],
    input: wholeList,
    output: pagedSchema(personSchema.extend({ unitName: z.string() })),
  },
  listFacilities: {
    method: 'GET',
    path: '/facilities',
    summary: 'Facilities, by name',
    access: 'signedIn',
    input: wholeList,
    output: pagedSchema(namedSchema),
  },
  listCategories: {
    method: 'GET',
    path: '/categories',
    summary: 'Work-order categories, by name',
    access: 'signedIn',
    input: wholeList,
    output: pagedSchema(categorySchema),
  },
  listWarehouses: {
    method: 'GET',
    path: '/warehouses',
    summary: 'Warehouses, by name',
    access: ['warehouse'],
    input: wholeList,
    output: pagedSchema(warehouseSchema),
  },
  listProducts: {
    method: 'GET',
    path: '/products',
    summary: 'Products, by name',
    access: ['warehouse'],
    input: wholeList,
    output: pagedSchema(productSchema),
  },
} as const satisfies AreaContract;
