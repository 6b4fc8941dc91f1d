import type { ReactElement } from 'react';
import type { SiteMapProps } from '../../services/site-map';
import { DrawnMap } from './DrawnMap';
import { MapFrame } from './MapFrame';

interface Props extends SiteMapProps {
  /** The address of the folder that holds `dark` and `light`. */
  tileRoot: string;
}

export function TileMap({ tileRoot, ...map }: Props): ReactElement {
  return <MapFrame {...map}>{(scene) => <DrawnMap {...scene} tileRoot={tileRoot} />}</MapFrame>;
}
