import notifee, { EventType, type Event, type Notification } from 'react-native-notify-kit';
import type { KeyValueStorage } from '../../src/services/storage';
import type { AlertLink, SystemAlerts } from '../../src/services/system-alerts';

const key = 'alerts.tapped';
const tapsRemembered = 50;

/** Call it before any other use of the library: iOS hands over its early events at the first call. */
export function watchTaps(storage: KeyValueStorage): SystemAlerts['onTap'] {
  let listener: ((link: AlertLink) => void) | undefined;
  let unheard: AlertLink | undefined;
  const followed = storage.getItem(key).then(
    (ids) => new Set(ids?.split(' ')),
    () => new Set<string>(),
  );

  // One tap can come by two ways, and Android repeats it when the app is reopened from Recents.
  async function follow({ id, data }: Notification = {}): Promise<void> {
    const ids = await followed;
    if (!id || typeof data?.link !== 'string' || ids.has(id)) return;
    const link = JSON.parse(data.link) as AlertLink;
    if (listener) listener(link);
    else unheard = link;
    await storage.setItem(key, [...ids.add(id)].slice(-tapsRemembered).join(' '));
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) await follow(detail.notification).catch(() => {});
  }
  notifee.onBackgroundEvent(onEvent);
  notifee.onForegroundEvent((event) => void onEvent(event));

  return (next) => {
    listener = next;
    if (unheard) next(unheard);
    unheard = undefined;
    notifee
      .getInitialNotification()
      .then((initial) => follow(initial?.notification))
      .catch(() => {});
    return () => {
      if (listener === next) listener = undefined;
    };
  };
}
