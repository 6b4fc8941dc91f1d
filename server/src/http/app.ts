import { contract, type Area } from '@sitehand/core';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Parts } from '../parts.ts';
import { answerErrors } from './answer-errors.ts';
import { notFound } from './errors.ts';
import type { Routes } from './handler.ts';
import { mountRoutes } from './mount.ts';

/** How many proxies stand in front of the server, or their addresses. */
export type TrustProxy = number | string[];

export function createApp(parts: Parts, routes: Routes<Area>, trustProxy: TrustProxy): Express {
  const app = express().set('trust proxy', trustProxy).disable('etag').disable('x-powered-by');
  app.use(helmet(), compression({ threshold: '4kb' }));
  app.use((req, res, next) => {
    const started = performance.now();
    // Phones cache by default. They also take the time from this header, not from their own clock.
    res.setHeader('Cache-Control', 'no-store').setHeader('Date', parts.clock.now().toUTCString());
    res.on('finish', () => {
      const ms = Math.round(performance.now() - started);
      // Every phone renews its pull all day, which would bury each other line.
      const routine = req.path === contract.pullNotifications.path && res.statusCode === 200;
      // The path alone: a query, header or body may hold a search, a token or a position.
      parts.log[routine ? 'debug' : 'info']({
        method: req.method,
        path: req.path,
        status: res.statusCode,
        ms,
      });
    });
    next();
  });
  mountRoutes(app, parts, routes);
  app.use(() => {
    throw notFound('Route');
  });
  return app.use(answerErrors(parts.log));
}
