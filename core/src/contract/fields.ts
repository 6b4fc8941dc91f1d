import { z } from 'zod';

export const maxTitleLength = 200;
export const maxNoteLength = 5000;
export const maxPageSize = 100;
export const maxDirectoryPageSize = 5000;
export const bytesPerMb = 1024 * 1024;

const maxDatabaseInteger = 2 ** 31 - 1;

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const unstorable = /[\0\ud800-\udfff]/u;

/** Text that is kept exactly as sent, such as a network name. */
export function exactText(label: string, max: number): z.ZodString {
  return z
    .string(`${label} is required`)
    .max(max, `${label} can have at most ${max} characters`)
    .refine((text) => !unstorable.test(text), `${label} holds a character that cannot be stored`);
}

/** Text that a person types. It is tidied before it is counted. */
export function typedText(label: string, max: number, min = 1): z.ZodType<string, string> {
  const tooShort = min > 1 ? `${label} needs at least ${min} characters` : `${label} is required`;
  return z
    .string(`${label} is required`)
    .overwrite((text) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim())
    .pipe(exactText(label, max).min(min, tooShort));
}

/** The id of something that a person picks; the message shows while nothing is picked. */
export function pickedId(message: string): z.ZodGUID {
  return z.guid(message).toLowerCase();
}

export const idSchema = pickedId('This is not a valid id');
export const instantSchema = z.iso.datetime();
export const dateSchema = z.iso
  .date('Give the date as YYYY-MM-DD')
  .refine((date) => date >= '2000' && date < '2100', 'The year must be from 2000 to 2099');
/** A whole number from 0 up, as a number or as a query's digits. */
export const countSchema = z
  .union([z.number(), z.string().regex(/^\d+$/).transform(Number)], 'Give a whole number')
  .pipe(z.int().min(0).max(maxDatabaseInteger));

export const nothing = z.object({});
export const byId = z.object({ id: idSchema });

export const namedSchema = z.object({ id: idSchema, name: z.string() });
export type Named = z.infer<typeof namedSchema>;

export const personSchema = z.object({ id: idSchema, fullName: z.string() });
export type Person = z.infer<typeof personSchema>;

type Count = typeof countSchema;

export function paging(
  usual = 30,
  max = maxPageSize,
): z.ZodObject<{ cursor: z.ZodOptional<Count>; limit: z.ZodDefault<Count> }> {
  return z.object({
    cursor: countSchema.optional(),
    limit: countSchema
      .refine((limit) => limit >= 1 && limit <= max, `A page holds 1 to ${max} items`)
      .default(usual),
  });
}

export interface Paged<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pagedSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorSchema = z.object({
  error: z.looseObject({ code: z.string(), message: z.string(), field: z.string().optional() }),
});
export type ErrorBody = z.infer<typeof errorSchema>;
