import { addressOf, contract, errorSchema, hasBody, type Route } from '@sitehand/core';
import axios, { type AxiosResponse } from 'axios';
import type { Answer, ApiClient } from '../src/services/api';
import { noAnswer } from '../src/utils/failures';

const usualTimeoutMs = 15_000;
// On Android the timeout covers the whole call, and a 50 MB video takes minutes on poor Wi-Fi.
const uploadTimeoutMs = 10 * 60_000;

function multipart(fields: Record<string, unknown>, file: object): object {
  const form: { append(name: string, value: unknown): void } = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    for (const each of [value ?? []].flat()) form.append(name, each);
  }
  form.append('file', file);
  return form;
}

/** Anything but our own JSON came from a proxy or a Wi-Fi sign-in page, not from the server. */
function answerOf<Data>({ status, data }: AxiosResponse<unknown>): Answer<Data> {
  if (status < 300 && data && typeof data === 'object') return { data: data as Data };
  const body = errorSchema.safeParse(data).data;
  return { error: body ? { ...body.error, status } : noAnswer() };
}

export function createApiClient(serverUrl: string): ApiClient {
  const http = axios.create({ baseURL: serverUrl, validateStatus: null, withCredentials: false });
  let headers: Record<string, string> = {};
  let clockErrorMs = 0;

  return {
    async call(name, input, { signal, timeoutMs, file, onProgress } = {}) {
      const route: Route = contract[name];
      const { path, fields } = addressOf(route, input);
      const body = file ? multipart(fields, file) : fields;
      const response = await http
        .request<unknown>({
          method: route.method,
          url: path,
          headers,
          ...(hasBody(route) ? { data: body } : { params: fields }),
          signal,
          timeout: timeoutMs ?? (file ? uploadTimeoutMs : usualTimeoutMs),
          onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
        })
        .catch(() => null);
      if (!response) return { error: noAnswer() };

      // The header drops the second's fraction, which is half a second on average.
      const serverTime = Date.parse(String(response.headers.date)) + 500;
      if (serverTime && typeof response.data === 'object') clockErrorMs = serverTime - Date.now();
      return answerOf(response);
    },
    locate(name, input) {
      const { path, fields } = addressOf(contract[name], input);
      return { uri: http.getUri({ url: path, params: fields }), headers };
    },
    setToken(token) {
      headers = token ? { Authorization: `Bearer ${token}` } : {};
    },
    now: () => Date.now() + clockErrorMs,
  };
}
