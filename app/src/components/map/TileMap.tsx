import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { SiteMapProps } from '../../services/site-map';
import { useScheme } from '../../themes';
import { DrawnMarks } from './DrawnMarks';
import { MapFrame } from './MapFrame';

interface Props extends SiteMapProps {
  /** The address of the folder that holds `dark` and `light`. */
  tileRoot: string;
}

export function TileMap({ tileRoot, ...map }: Props): ReactElement {
  const scheme = useScheme();

  return (
    <MapFrame {...map}>
      {(scene) => (
        <>
          {scene.ground.tiles.map(({ path, frame }) => (
            <Image
              key={path}
              source={{ uri: `${tileRoot}/${scheme}/${path}` }}
              resizeMode="stretch"
              fadeDuration={0}
              style={[styles.tile, frame]}
            />
          ))}
          <DrawnMarks {...scene} />
        </>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
});
