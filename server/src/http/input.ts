import { promisify } from 'node:util';
import { hasBody, type Route } from '@sitehand/core';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import { HttpError, invalidField, notFound } from './errors.ts';

const parseJson = promisify(express.json({ limit: '1mb' }));

export async function readJson(req: Request, res: Response): Promise<void> {
  await parseJson(req, res);
  if (req.body === undefined && Number(req.headers['content-length']) > 0) {
    throw new HttpError(400, 'malformed', 'Send the body with Content-Type: application/json');
  }
}

const brokenLimits = ['too_big', 'too_small', 'custom'];

function explain({ code, path, message }: z.core.$ZodIssue, req: Request): HttpError {
  const field = path.join('.');
  if (field in req.params) return notFound('Record');
  return brokenLimits.includes(code)
    ? invalidField(field, message)
    : new HttpError(400, 'malformed', message, { field });
}

export function checkedInput(route: Route, req: Request): object {
  const fields = (hasBody(route) ? req.body : req.query) as object | undefined;
  const { data, error } = route.input.safeParse({ ...fields, ...req.params });
  if (error) throw explain(error.issues[0]!, req);
  return data;
}
