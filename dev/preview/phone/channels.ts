import type { ChannelParts } from '../../../app/adapters/alerts/cursor-channel';
import { createPullChannel } from '../../../app/adapters/alerts/pull-channel';
import { createApiClient } from '../../../app/adapters/http';
import type { ApiClient } from '../../../app/src/services/api';
import type { PushChannel } from '../../../app/src/services/push';
import type { Handset } from '../stand-ins/conditions';
import { createPollingChannel } from '../stand-ins/polling-channel';

const otherNames: Record<string, string> = { localhost: '127.0.0.1', '127.0.0.1': 'localhost' };

/** A browser allows six connections to a host, so held pulls go to this machine's other name. */
export function withPullsApart(api: ApiClient): ApiClient {
  const address = new URL('/api', location.origin);
  address.hostname = otherNames[address.hostname] ?? address.hostname;
  const forPulls = createApiClient(address.href);
  return {
    ...api,
    call: (name, ...rest) => (name === 'pullNotifications' ? forPulls : api).call(name, ...rest),
    setToken(token) {
      api.setToken(token);
      forPulls.setToken(token);
    },
  };
}

/** Whichever channel the panel has chosen. They share one bookmark, so a switch repeats nothing. */
export function chosenChannel(handset: Handset, parts: ChannelParts): PushChannel {
  const channels = { held: createPullChannel(parts), polling: createPollingChannel(parts) };
  const chosen = (): PushChannel => channels[handset.get().channel];
  return {
    register: () => chosen().register(),
    onMessage(listener) {
      let stopListening = chosen().onMessage(listener);
      const stopWatching = handset.watch(() => {
        stopListening();
        stopListening = chosen().onMessage(listener);
        void chosen().register();
      }, 'channel');
      return () => {
        stopWatching();
        stopListening();
      };
    },
  };
}
