export type Unsubscribe = () => void;

export interface BuildInfo {
  organizationName: string;
  version: string;
}

export interface DeviceService {
  /** Opaque text that names this phone on attendance records. */
  id: () => Promise<string>;
  /** A random UUID. */
  newId: () => string;
  decimalMark: () => string;
  hideSplash: () => void;
  vibrate: () => void;
  usesScreenReader: () => Promise<boolean>;
  isInForeground: () => boolean;
  watchForeground: (onChange: (inForeground: boolean) => void) => Unsubscribe;
}
