import type { ErrorBody, Input, Output, RouteName } from '@sitehand/core';

/** The server's error with its HTTP status, or status 0 when no answer came. */
export type ApiFailure = ErrorBody['error'] & { status: number };

export type Answer<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: ApiFailure };

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** For an upload route: the file, in the form that the platform's FormData takes. */
  file?: object;
  onProgress?: (fractionSent: number) => void;
}

/** What a native view needs to fetch a file route by itself. */
export interface RemoteFile {
  uri: string;
  headers: Record<string, string>;
}

export interface ApiClient {
  /** Never rejects: a failure is an answer too. */
  call: <Name extends RouteName>(
    name: Name,
    input: Input<Name>,
    options?: CallOptions,
  ) => Promise<Answer<Output<Name>>>;
  locate: <Name extends RouteName>(name: Name, input: Input<Name>) => RemoteFile;
  setToken: (token: string | null) => void;
  /** The server's time in epoch milliseconds, so that a wrong phone clock misleads nobody. */
  now: () => number;
}
