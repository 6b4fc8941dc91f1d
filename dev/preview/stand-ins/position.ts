import type { Fix, PositionService } from '../../../app/src/services/position';
import { demoFacility } from '../../demo/people.ts';
import { pointFrom } from '../../geography.ts';
import type { Conditions, Handset } from './conditions';

function fixAt(metres: number, bearing: number, accuracyM: number, mocked = false): Fix {
  return { ...pointFrom(demoFacility, metres, bearing), accuracyM, mocked, fixAgeS: 0 };
}

const fixes: Record<Conditions['place'], Fix | null> = {
  on_site: fixAt(64, 135, 28),
  away: fixAt(500, 110, 40),
  poor_accuracy: fixAt(20, 135, 240),
  simulated: fixAt(5, 0, 5, true),
  no_fix: null,
};

export function standInPosition(handset: Handset): PositionService {
  return {
    checkAccess: () => Promise.resolve(handset.get().access),
    async requestAccess() {
      const choice = await handset.ask('Allow Sitehand to use your location?', [
        'Don’t allow',
        'Allow',
      ]);
      handset.set({ access: choice === 'Allow' ? 'granted' : 'denied' });
      return handset.get().access;
    },
    openSettings() {
      handset.set({ inForeground: false });
      void handset
        .ask('Settings: precise location for Sitehand', ['Leave as is', 'Turn on'])
        .then((choice) => {
          handset.set({ inForeground: true, ...(choice === 'Turn on' && { access: 'granted' }) });
        });
      return Promise.resolve();
    },
    watch(onFix, onTrouble) {
      function report(): void {
        const { access, place } = handset.get();
        if (access !== 'granted') onTrouble();
        else if (fixes[place]) onFix(fixes[place]);
      }
      const first = setTimeout(report, 150);
      const stop = handset.watch(report);
      return () => {
        clearTimeout(first);
        stop();
      };
    },
  };
}
