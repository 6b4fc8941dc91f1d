import type { Position } from '@sitehand/core';
import type { Unsubscribe } from './device';

/** After `not_asked` and `denied` the system can still prompt; after `blocked` only Settings helps. */
export type LocationAccess =
  'granted' | 'not_asked' | 'denied' | 'blocked' | 'approximate' | 'switched_off';

/** `fixAgeS` is the fix's age at the moment that it is handed over. */
export type Fix = Required<Position>;

export interface PositionService {
  /** Never prompts. */
  checkAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Opens the page of Settings that mends this state. */
  openSettings: (access: LocationAccess) => Promise<void>;
  /** Raises no prompt or dialog. `onTrouble` means that access may have changed; the watch goes on. */
  watch: (onFix: (fix: Fix) => void, onTrouble: () => void) => Unsubscribe;
}
