import { sql } from 'drizzle-orm';
import { HttpError } from '../http/errors.ts';
import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';

export function healthRoutes({ db, log }: Parts): Routes<'health'> {
  return {
    async checkHealth() {
      await db.execute(sql`select 1`).catch((err: unknown) => {
        log.error({ err }, 'the database does not answer');
        throw new HttpError(503, 'unavailable', 'The database does not answer');
      });
      return { status: 'ok' };
    },
  };
}
