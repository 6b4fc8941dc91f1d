import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { contract, hasBody, mayCall, type Area, type Route, type RouteName } from '@sitehand/core';
import compression from 'compression';
import type { Express, Request, Response } from 'express';
import { prepareSignInCheck, type Actor } from '../auth/actor.ts';
import type { Parts } from '../parts.ts';
import { HttpError } from './errors.ts';
import type { Created, Routes, StoredFile } from './handler.ts';
import { checkedInput, readJson } from './input.ts';
import { createSlowLane } from './slow-lane.ts';
import { receiveUpload } from './uploads.ts';

type AnyHandler = (call: object) => Promise<unknown>;

const compress = promisify(compression({ threshold: '4kb' }));

/** Serves the contract. Each call is admitted first, so that a stranger's body is never read. */
export function mountRoutes(app: Express, parts: Parts, routes: Routes<Area>): void {
  const signedInActor = prepareSignInCheck(parts);
  const slowLane = createSlowLane();

  async function admit(
    { access, background }: Route,
    req: Request,
    res: Response,
  ): Promise<Actor | undefined> {
    if (access === 'anyone') return undefined;
    const check = (): Promise<Actor> => signedInActor(req.headers.authorization);
    const actor = await (background ? slowLane(res, check) : check());
    if (mayCall(access, actor.roles)) return actor;
    throw new HttpError(403, 'wrong_role', 'Your role does not allow this');
  }

  async function handle(
    route: Route,
    handler: AnyHandler,
    req: Request,
    res: Response,
  ): Promise<unknown> {
    const actor = await admit(route, req, res);
    const upload = route.upload && (await receiveUpload(parts.files, route.upload, req, res));
    try {
      if (!upload && hasBody(route)) await readJson(req, res);
      return await handler({ input: checkedInput(route, req), actor, upload, req, res });
    } finally {
      if (upload) await rm(upload.path, { force: true });
    }
  }

  function answer(route: Route, result: unknown, res: Response): void {
    if (route.answer === 'file') {
      const { name, contentType } = result as StoredFile;
      res.type(contentType).sendFile(name, { root: parts.files.folder, cacheControl: false });
    } else if (route.answer === 'created') {
      const { record, isNew } = result as Created<unknown>;
      res.status(isNew ? 201 : 200).json(record);
    } else {
      res.status(route.answer === 'accepted' ? 202 : 200).json(result);
    }
  }

  for (const [name, route] of Object.entries<Route>(contract)) {
    const handler = routes[name as RouteName] as AnyHandler;
    const method = route.method.toLowerCase() as Lowercase<Route['method']>;
    app[method](route.path, async (req, res) => {
      const result = await handle(route, handler, req, res);
      // Not before, or every held pull would carry its buffers.
      await compress(req, res);
      answer(route, result, res);
    });
  }
}
