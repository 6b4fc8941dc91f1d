import { contract } from '@sitehand/core';
import type { Request, RequestHandler, Response } from 'express';
import helmet from 'helmet';
import onHeaders from 'on-headers';
import type { Parts } from '../parts.ts';

/**
 * Gives every answer its headers and its line in the log. Both wait until it is sent: phones set
 * their time by `Date`, and a pull or an upload is answered long after it arrived.
 */
export function finishAnswers({ clock, log }: Parts): RequestHandler {
  const secure = helmet();

  function finish(req: Request, res: Response, ms: number): void {
    secure(req, res, () => {});
    // Phones cache by default.
    res.setHeader('Cache-Control', 'no-store').setHeader('Date', clock.now().toUTCString());
    // Every phone renews its pull all day, which would bury each other line.
    const routine = req.path === contract.pullNotifications.path && res.statusCode === 200;
    // The path alone: a query, header or body may hold a search, a token or a position.
    const line = { method: req.method, path: req.path, status: res.statusCode, ms };
    log[routine ? 'debug' : 'info'](line);
  }

  return (req, res, next) => {
    const started = performance.now();
    onHeaders(res, () => finish(req, res, Math.round(performance.now() - started)));
    next();
  };
}
