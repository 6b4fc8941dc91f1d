import type { Services } from '../src/services';
import { readBuildSettings } from './build-settings';
import { device } from './device';
import { createApiClient } from './http';
import { SiteMap } from './map/SiteMap';
import { createNetworkService } from './network';
import { createPositionService } from './position';
import { createStorage } from './storage';
import { createVault } from './vault';

export function createServices(): Services {
  const { serverUrl, ...build } = readBuildSettings();
  const storage = createStorage();
  return {
    api: createApiClient(serverUrl),
    build,
    device,
    network: createNetworkService(),
    position: createPositionService(),
    SiteMap,
    storage,
    vault: createVault(storage),
  };
}
