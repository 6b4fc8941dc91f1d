import type { NotificationRecord } from '@sitehand/core';
import type { Unsubscribe } from './device';

/** Where a tap on an alert leads: to one notification's record, or else to the list. */
export interface AlertLink {
  userId: string;
  about?: Pick<NotificationRecord, 'id' | 'targetType' | 'targetId'>;
}

export interface SystemAlert {
  id: string;
  title: string;
  body: string;
  link?: AlertLink;
}

/** Whether an alert gets through while the app is not on screen. */
export type AlertReach =
  | 'always'
  /** As `always`, but the phone's maker adds a battery manager whose setting cannot be read. */
  | 'maker_decides'
  | 'battery_saving'
  | 'blocked'
  | 'while_open';

/** The phone's own notifications. Nothing here throws or rejects. */
export interface SystemAlerts {
  show: (alert: SystemAlert) => void;
  /** Takes away the one with this id, or all. */
  dismiss: (id?: string) => void;
  /** Sets the one listener. A tap while there is none, such as the one that started the app, waits for it. */
  onTap: (listener: (link: AlertLink) => void) => Unsubscribe;
  /** Asks the system to keep the app running in the background, where a system offers that. */
  keepRunning: (wanted: boolean) => void;
  requestPermission: () => void;
  /** Never prompts. */
  checkReach: () => Promise<AlertReach>;
  /** Opens the prompt or the page of Settings that mends this state. */
  mend: (reach: AlertReach) => void;
}
