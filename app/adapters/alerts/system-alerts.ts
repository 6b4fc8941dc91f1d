import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import { i18next } from '../../src/i18n';
import type { Services } from '../../src/services';
import type { AlertReach, SystemAlert, SystemAlerts } from '../../src/services/system-alerts';
import { androidLook } from './android-look';
import { registerForegroundService } from './foreground-service';
import { watchTaps } from './taps';

const channelId = 'alerts';

// Whatever the system refuses, the notification is still in the list and counted on the bell.
const carryOn = (): void => {};

/** The library has Android read a notification's text as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function show({ id, title, body, link }: SystemAlert): Promise<void> {
  await notifee.createChannel({
    id: channelId,
    name: i18next.t('system.alertsChannel', { ns: 'notifications' }),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: link ? { link: JSON.stringify(link) } : {},
    android: {
      ...androidLook,
      channelId,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: asPlainText(body) },
    },
    ios: { sound: 'default' },
  });
}

async function checkReach(): Promise<AlertReach> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return 'blocked';
  if (Platform.OS === 'ios') return 'while_open';
  if (await notifee.isChannelBlocked(channelId)) return 'blocked';
  if (await notifee.isBatteryOptimizationEnabled()) return 'battery_saving';
  return (await notifee.getPowerManagerInfo()).activity ? 'maker_decides' : 'always';
}

async function mend(reach: AlertReach): Promise<void> {
  if (reach === 'battery_saving') return notifee.openBatteryOptimizationSettings();
  if (reach === 'maker_decides') return notifee.openPowerManagerSettings();
  if (Platform.OS === 'android') return notifee.openNotificationSettings();
  // An iPhone's Settings has no switch for an app that has never asked.
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) await notifee.requestPermission();
  else await Linking.openSettings();
}

/** Call it once, as the entry file loads: the system may start the app with no screen, for a tap. */
export function createSystemAlerts({
  device,
  storage,
}: Pick<Services, 'device' | 'storage'>): SystemAlerts {
  return {
    onTap: watchTaps(storage),
    keepRunning: Platform.OS === 'android' ? registerForegroundService(device) : () => {},
    show: (alert) => void show(alert).catch(carryOn),
    dismiss: (id) =>
      void notifee.cancelDisplayedNotifications(id ? [id] : undefined).catch(carryOn),
    requestPermission: () => void notifee.requestPermission().catch(carryOn),
    checkReach: () => checkReach().catch(() => 'blocked'),
    mend: (reach) => void mend(reach).catch(carryOn),
  };
}
