import type { NotificationRecord } from '@sitehand/core';
import type { ChannelParts } from '../../app/adapters/alerts/cursor-channel.ts';
import type { ApiClient } from '../../app/src/services/api.ts';
import type { PushChannel, PushMessage } from '../../app/src/services/push.ts';
import { overRadio } from '../../dev/preview/phone/radio.ts';
import { createHandset } from '../../dev/preview/stand-ins/conditions.ts';
import { standInNetwork } from '../../dev/preview/stand-ins/network.ts';

/** A phone with no screens: one of the app's own channels, on a make-believe handset. */
export function channelPhone(
  createChannel: (parts: ChannelParts) => PushChannel,
  client: ApiClient,
  onItem: (item: NotificationRecord) => void = () => {},
) {
  const handset = createHandset({}, async () => '');
  const memory = new Map<string, string>();
  const api = overRadio(client, handset);
  const parts = {
    api,
    device: {
      newId: () => crypto.randomUUID(),
      watchForeground: (onChange) =>
        handset.watch(() => onChange(handset.get().inForeground), 'inForeground'),
    },
    network: standInNetwork(handset),
    platform: 'android',
    storage: {
      getItem: async (key) => memory.get(key) ?? null,
      setItem: async (key, value) => void memory.set(key, value),
    },
  };
  const messages: PushMessage[] = [];

  const phone = {
    ...{ handset, memory, messages },
    items: () => messages.flatMap((message) => ('items' in message ? message.items : [])),
    close() {},
    /** Starts the app, or starts it again with what it has stored. Gives the device token. */
    launch(accessToken: string) {
      phone.close();
      api.setToken(accessToken);
      const channel = createChannel(parts);
      phone.close = channel.onMessage((message) => {
        messages.push(message);
        if ('items' in message) message.items.forEach(onItem);
      });
      return channel.register();
    },
  };
  return phone;
}
