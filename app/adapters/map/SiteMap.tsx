import type { ReactElement } from 'react';
import { TileMap } from '../../src/components/map/TileMap';
import type { SiteMapProps } from '../../src/services/site-map';

/** Android draws the tiles itself: there, react-native-maps needs a Google key. */
export function SiteMap(props: SiteMapProps): ReactElement {
  return <TileMap {...props} tileRoot="asset:/tiles" />;
}
