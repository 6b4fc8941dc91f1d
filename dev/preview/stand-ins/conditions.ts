import type { LocationAccess } from '../../../app/src/services/position';
import type { AlertLink, AlertReach, SystemAlert } from '../../../app/src/services/system-alerts';

/** The state of a make-believe phone. The panel and the tests set it; the stand-ins report it. */
export interface Conditions {
  place: 'on_site' | 'away' | 'poor_accuracy' | 'simulated' | 'no_fix';
  network: 'facility_wifi' | 'other_wifi' | 'unreadable' | 'mobile' | 'offline';
  access: LocationAccess;
  inForeground: boolean;
  channel: 'held' | 'polling';
  alertReach: AlertReach;
  /** The system notifications on show, newest first. */
  tray: SystemAlert[];
  /** A tap on one of them, until the app hears of it. */
  tapped?: AlertLink;
}

const usualConditions: Conditions = {
  place: 'on_site',
  network: 'facility_wifi',
  access: 'granted',
  inForeground: true,
  channel: 'held',
  alertReach: 'always',
  tray: [],
};

export interface Handset {
  get: () => Conditions;
  set: (change: Partial<Conditions>) => void;
  /** Calls back on a change to this condition, or to any. Gives the function that stops it. */
  watch: (onChange: () => void, only?: keyof Conditions) => () => void;
  /** A question from the phone's system, such as a permission prompt. Gives the choice that was made. */
  ask: (question: string, choices: string[]) => Promise<string>;
}

export function createHandset(initial: Partial<Conditions>, ask: Handset['ask']): Handset {
  let conditions = { ...usualConditions, ...initial };
  const watchers = new Set<{ onChange: () => void; only?: keyof Conditions }>();
  return {
    ask,
    get: () => conditions,
    set(change) {
      const before = conditions;
      conditions = { ...before, ...change };
      for (const { onChange, only } of [...watchers]) {
        if (!only || before[only] !== conditions[only]) onChange();
      }
    },
    watch(onChange, only) {
      const watcher = { onChange, only };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };
}
