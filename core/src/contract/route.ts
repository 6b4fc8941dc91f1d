import type { z } from 'zod';

export const roles = ['staff', 'supervisor', 'warehouse', 'approver'] as const;
export type Role = (typeof roles)[number];

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** A list admits whoever holds any role in it. */
  access: 'anyone' | 'signedIn' | readonly Role[];
  /** The path's `:names` together with the query (GET, DELETE) or the body (POST, PUT). */
  input: z.ZodType<object, object>;
  output: z.ZodType;
  /** `created` is 201, or 200 when sent again; `accepted` is 202; `file` is bytes, not JSON. */
  answer?: 'created' | 'accepted' | 'file';
  /** The body is multipart, with one `file` beside the input's fields. */
  upload?: { maxMb: number };
  /** Phones call it by themselves, so it gives way to the calls that people wait on. */
  background?: true;
}

export type AreaContract = Record<string, Route>;

export function mayCall(access: Route['access'], held: readonly Role[]): boolean {
  return typeof access === 'string' || access.some((role) => held.includes(role));
}

export function hasBody(route: Route): boolean {
  return route.method === 'POST' || route.method === 'PUT';
}

/** Splits a call's input into the filled-in path and what is left for the query or body. */
export function addressOf(
  route: Route,
  input: object,
): { path: string; fields: Record<string, unknown> } {
  const fields: Record<string, unknown> = { ...input };
  const path = route.path.replace(/:(\w+)/g, (_, name: string) => {
    const value = String(fields[name]);
    delete fields[name];
    return encodeURIComponent(value);
  });
  return { path, fields };
}
