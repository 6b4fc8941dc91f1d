import notifee, { AndroidImportance } from 'react-native-notify-kit';
import { i18next } from '../../src/i18n';
import type { DeviceService } from '../../src/services/device';
import type { SystemAlerts } from '../../src/services/system-alerts';
import { androidLook } from './android-look';

/** Android freezes an app in the background unless it shows a standing notice. */
export function registerForegroundService(device: DeviceService): SystemAlerts['keepRunning'] {
  const t = i18next.getFixedT(null, 'notifications', 'system');
  let wanted = false;
  let endTask: (() => void) | undefined;

  // The task does nothing: while it is pending, the app's one JavaScript runtime keeps running.
  notifee.registerForegroundService(
    () =>
      new Promise((resolve) => {
        endTask = resolve;
        if (!wanted) settle();
      }),
  );

  async function start(): Promise<void> {
    const channelId = await notifee.createChannel({
      id: 'connection',
      name: t('connectionChannel'),
      importance: AndroidImportance.LOW,
      badge: false,
    });
    await notifee.displayNotification({
      id: 'connection',
      title: t('listening'),
      android: { ...androidLook, channelId, asForegroundService: true },
    });
  }

  async function stop(): Promise<void> {
    const end = endTask;
    endTask = undefined;
    // Stopping the service leaves its task pending, and ending the task leaves the service.
    if (end) await notifee.stopForegroundService().finally(end);
  }

  function settle(): void {
    if (!wanted) stop().catch(() => {});
    // Android refuses a start from the background, and never restarts a service that it has killed.
    else if (device.isInForeground()) start().catch(() => {});
  }
  device.watchForeground(settle);

  return (next) => {
    wanted = next;
    settle();
  };
}
