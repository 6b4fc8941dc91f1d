import { Platform } from 'react-native';
import type { Services } from '../src/services';
import { createPullChannel } from './alerts/pull-channel';
import { createSystemAlerts } from './alerts/system-alerts';
import { readBuildSettings } from './build-settings';
import { device } from './device';
import { createApiClient } from './http';
import { SiteMap } from './map/SiteMap';
import { media } from './media';
import { createNetworkService } from './network';
import { DateTimePicker } from './picker/DateTimePicker';
import { pdf } from './pdf';
import { createPositionService } from './position';
import { createStorage } from './storage';
import { createVault } from './vault';

export function createServices(): Services {
  const { serverUrl, ...build } = readBuildSettings();
  const api = createApiClient(serverUrl);
  const network = createNetworkService();
  const storage = createStorage();
  return {
    api,
    build,
    DateTimePicker,
    device,
    media,
    network,
    pdf,
    position: createPositionService(),
    push: createPullChannel({ api, device, network, storage, platform: Platform.OS }),
    SiteMap,
    storage,
    systemAlerts: createSystemAlerts({ device, storage }),
    vault: createVault(storage),
  };
}
