import type { SystemAlert, SystemAlerts } from '../../../app/src/services/system-alerts';
import type { Handset } from './conditions';

const without = (handset: Handset, id: string): SystemAlert[] =>
  handset.get().tray.filter((alert) => alert.id !== id);

/** What the system does on a tap: it takes the notification away and brings the app forward. */
export function tapInTray(handset: Handset, { id, link }: SystemAlert): void {
  handset.set({ tray: without(handset, id), tapped: link, inForeground: true });
}

export function standInSystemAlerts(handset: Handset): SystemAlerts {
  return {
    show(alert) {
      if (handset.get().alertReach === 'blocked') return;
      handset.set({ tray: [alert, ...without(handset, alert.id)] });
    },
    dismiss: (id) => handset.set({ tray: id ? without(handset, id) : [] }),
    onTap(listener) {
      function report(): void {
        const { tapped } = handset.get();
        if (!tapped) return;
        handset.set({ tapped: undefined });
        listener(tapped);
      }
      report();
      return handset.watch(report, 'tapped');
    },
    keepRunning() {},
    requestPermission() {},
    checkReach: () => Promise.resolve(handset.get().alertReach),
    mend() {
      handset.set({ inForeground: false });
      void handset
        .ask('Settings: alerts from Sitehand', ['Leave as is', 'Allow'])
        .then((choice) => {
          handset.set({ inForeground: true, ...(choice === 'Allow' && { alertReach: 'always' }) });
        });
    },
  };
}
