import type { ApiClient } from '../../../app/src/services/api';
import type { Handset } from '../stand-ins/conditions';

/** The real HTTP client, whose calls break off while the handset has no network. */
export function overRadio(api: ApiClient, handset: Handset): ApiClient {
  return {
    ...api,
    async call(name, input, options) {
      const outage = new AbortController();
      const check = (): void => void (handset.get().network === 'offline' && outage.abort());
      const stop = handset.watch(check, 'network');
      check();
      const signal = options?.signal
        ? AbortSignal.any([outage.signal, options.signal])
        : outage.signal;
      return api.call(name, input, { ...options, signal }).finally(stop);
    },
  };
}
