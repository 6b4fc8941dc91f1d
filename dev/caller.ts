import {
  addressOf,
  contract,
  hasBody,
  type ErrorBody,
  type Input,
  type Output,
  type Route,
  type RouteName,
} from '@sitehand/core';

export interface Reply<Name extends RouteName> {
  status: number;
  body: Output<Name> & ErrorBody;
}

/** Calls the API over HTTP as one person, for the demo data, tests and benchmarks. */
export interface Caller {
  /** For raw bodies, headers and files. */
  fetch: (path: string, init?: RequestInit) => Promise<Response>;
  call: <Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    file?: Blob,
  ) => Promise<Reply<Name>>;
  /** Gives the body, and throws unless the call succeeds. */
  must: <Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    file?: Blob,
  ) => Promise<Output<Name>>;
}

function filled<Form extends FormData | URLSearchParams>(form: Form, fields: object): Form {
  for (const [name, value] of Object.entries(fields)) {
    for (const each of [value ?? []].flat()) form.append(name, each as string);
  }
  return form;
}

export function callerFor(serverUrl: string, token?: string): Caller {
  const authorization = token ? { authorization: `Bearer ${token}` } : undefined;
  const caller: Caller = {
    fetch: (path, init) =>
      fetch(serverUrl + path, { ...init, headers: { ...authorization, ...init?.headers } }),
    async call(name, input, file) {
      const route: Route = contract[name];
      const { method } = route;
      const { path, fields } = addressOf(route, input);
      const json = {
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(fields),
      };
      const response = await (hasBody(route)
        ? caller.fetch(path, {
            method,
            ...(file ? { body: filled(new FormData(), { ...fields, file }) } : json),
          })
        : caller.fetch(`${path}?${filled(new URLSearchParams(), fields).toString()}`, { method }));
      const body = await (route.answer === 'file' && response.ok
        ? response.blob()
        : response.json());
      return { status: response.status, body: body as Reply<typeof name>['body'] };
    },
    async must(name, input, file) {
      const { status, body } = await caller.call(name, input, file);
      if (status >= 300) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
      return body;
    },
  };
  return caller;
}
