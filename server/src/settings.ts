import { homedir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';

const databaseUrlHelp = 'give an address such as postgres://USER:PASSWORD@HOST/DATABASE';

export const databaseSettings = z.object({
  DATABASE_URL: z.string(databaseUrlHelp).regex(/^postgres(ql)?:\/\//, databaseUrlHelp),
});

const proxyAddress = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

export const serverSettings = databaseSettings.extend({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.union([z.hostname(), z.ipv6()], 'give a host name or address').default('127.0.0.1'),
  // Not beside the code, where an upgrade into a new folder would leave the files behind.
  MEDIA_DIR: z.string().default(() => join(homedir(), 'sitehand-media')),
  TRUST_PROXY: z
    .union(
      [
        z.string().regex(/^\d+$/).transform(Number),
        z
          .string()
          .transform((list) => list.split(',').map((address) => address.trim()))
          .pipe(z.array(proxyAddress)),
      ],
      "give the number of proxies, or their addresses separated by commas, such as 'loopback'",
    )
    .default(0),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
    .default('info'),
});

/** Reads the environment, or stops the process naming each bad value. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const given = Object.entries(process.env).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  for (const { path, message } of error.issues) console.error(`${path.join('.')}: ${message}`);
  process.exit(1);
}
