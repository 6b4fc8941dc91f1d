import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { causeOf, isOutage } from '../db/errors.ts';
import { HttpError } from './errors.ts';

function explain(error: unknown): HttpError {
  if (error instanceof HttpError) return error;

  // Express and its middleware mark a caller's mistake with a status.
  const { status = 500, type } = error as { status?: number; type?: string };
  if (type === 'entity.too.large') return new HttpError(413, 'too_large', 'The body is over 1 MB');
  if (type === 'entity.parse.failed') {
    return new HttpError(400, 'malformed', 'The body is not valid JSON');
  }
  if (status < 500) return new HttpError(status, 'malformed', STATUS_CODES[status] ?? 'Refused');

  if (['ENOSPC', 'EDQUOT'].includes(causeOf(error).code ?? '')) {
    return new HttpError(503, 'disk_full', "The server's disk is full, contact IT");
  }
  if (isOutage(error)) {
    return new HttpError(503, 'unavailable', 'The server is unavailable, try again shortly');
  }
  return new HttpError(500, 'internal', 'Something went wrong on the server');
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Express counts the parameters
  return (err: unknown, req, res, _next) => {
    const { status, code, message, details } = explain(err);
    if (status >= 500) log.error({ err, method: req.method, path: req.path }, 'call failed');
    if (res.headersSent) return void res.destroy();
    res
      .status(status)
      .type('json')
      .json({ error: { ...details, code, message } });
  };
}
