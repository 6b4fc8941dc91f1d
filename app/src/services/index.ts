import { createContext, useContext, type ComponentType } from 'react';
import type { ApiClient } from './api';
import type { DateTimePickerProps } from './date-time-picker';
import type { BuildInfo, DeviceService } from './device';
import type { MediaServices } from './media';
import type { NetworkService } from './network';
import type { PdfService } from './pdf';
import type { PositionService } from './position';
import type { PushChannel } from './push';
import type { SiteMapProps } from './site-map';
import type { KeyValueStorage, TokenVault } from './storage';
import type { SystemAlerts } from './system-alerts';

/** All that the app needs from outside itself. An entry point hands it to <App>. */
export interface Services {
  api: ApiClient;
  build: BuildInfo;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  device: DeviceService;
  media: MediaServices;
  network: NetworkService;
  pdf: PdfService;
  position: PositionService;
  push: PushChannel;
  SiteMap: ComponentType<SiteMapProps>;
  storage: KeyValueStorage;
  systemAlerts: SystemAlerts;
  vault: TokenVault;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs <App> above it');
  return services;
}
