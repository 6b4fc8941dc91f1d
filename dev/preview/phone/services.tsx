import { createApiClient } from '../../../app/adapters/http';
import { TileMap } from '../../../app/src/components/map/TileMap';
import type { Services } from '../../../app/src/services';
import type { Handset } from '../stand-ins/conditions';
import { standInDevice, type Memory } from '../stand-ins/device';
import { chosenChannel, withPullsApart } from './channels';
import { browserMedia } from './media';
import { browserPdf } from './pdf';
import { overRadio } from './radio';

/** Only the device is stood in for: the HTTP client and the server are the real ones. */
export function previewServices(handset: Handset, memory: Memory): Services {
  const api = overRadio(withPullsApart(createApiClient(`${location.origin}/api`)), handset);
  const standIns = standInDevice(handset, memory);
  return {
    ...standIns,
    api,
    push: chosenChannel(handset, { ...standIns, api, platform: 'web' }),
    media: browserMedia(handset),
    pdf: browserPdf(handset),
    SiteMap: (map) => <TileMap {...map} tileRoot="/tiles" />,
  };
}
