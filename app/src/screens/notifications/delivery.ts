import type { Store } from '@reduxjs/toolkit';
import type { NotificationRecord } from '@sitehand/core';
import { i18next } from '../../i18n';
import { alertsQueued } from '../../redux/alerts';
import { refreshAreas } from '../../redux/reads';
import { sessionEnded, type SessionState } from '../../redux/session';
import type { State } from '../../redux/store';
import type { Services } from '../../services';
import type { Unsubscribe } from '../../services/device';
import { alertsFor } from './alerts-for';
import { targetOf } from './targets';

const signInAlertId = 'sign-in';

/**
 * Raises alerts for as long as someone is signed in. It follows the store and not a component,
 * because Android unmounts every component of an app that is swiped away, while its service runs on.
 */
export function deliverAlerts(store: Store<State>, { device, push, systemAlerts }: Services): void {
  const t = i18next.getFixedT(null, 'notifications', 'system');
  let { status } = store.getState().session;
  let stopListening: Unsubscribe | undefined;

  function raise(items: NotificationRecord[]): void {
    const unread = items.filter((item) => !item.read);
    // Screens are not refreshed here: all of them are, on the return to the foreground.
    if (!device.isInForeground()) return alertsFor(unread).forEach(systemAlerts.show);
    if (unread.length > 0) {
      store.dispatch(alertsQueued(unread));
      device.vibrate();
    }
    const concerned = items.flatMap((item) => targetOf(item)?.areas ?? []);
    store.dispatch(refreshAreas(['home', 'notifications', ...new Set(concerned)]));
  }

  function begin(justSignedIn: boolean): void {
    stopListening = push.onMessage((message) => {
      if (message.kind === 'notifications') raise(message.items);
      else store.dispatch(sessionEnded());
    });
    void push.register();
    systemAlerts.dismiss(signInAlertId);
    if (justSignedIn) systemAlerts.requestPermission();
  }

  function end(how: SessionState['status']): void {
    stopListening?.();
    if (how === 'signedOut') systemAlerts.dismiss();
    else if (!device.isInForeground()) {
      systemAlerts.show({ id: signInAlertId, title: t('signIn'), body: t('signInHint') });
    }
  }

  // On reopening, the last store is still listening and would take banners that it cannot show.
  // Taking its place and leaving at once stops the channel until this store is ready.
  push.onMessage(() => {})();

  store.subscribe(() => {
    const before = status;
    status = store.getState().session.status;
    if (status === before) return;
    if (status === 'active') begin(before !== 'starting');
    else end(status);
    systemAlerts.keepRunning(status === 'active');
  });
}
