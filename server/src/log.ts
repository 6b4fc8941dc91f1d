import pino, { type DestinationStream, type Logger } from 'pino';
import { causeOf } from './db/errors.ts';

/** A failed query's own message and detail quote its values, which may be a position or a hash. */
function withoutValues(error: unknown): object {
  const { name, code, message, stack } = causeOf(error);
  return { name, code, message, stack };
}

export function createLog(level: string, output?: DestinationStream): Logger {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: { err: withoutValues },
    },
    output,
  );
}
