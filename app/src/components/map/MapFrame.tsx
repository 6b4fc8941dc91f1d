import { useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import bundledTiles from '../../../assets/tiles/index.json';
import type { SiteMapProps } from '../../services/site-map';
import { useScheme } from '../../themes';
import { groundPalettes } from '../../themes/map-palette';
import { fitCamera, type Camera, type Size } from './camera';
import { layGround, type Ground } from './ground';
import { MapFooter } from './MapFooter';
import { placeMarks, type Marks } from './marks';

export interface Scene {
  camera: Camera;
  ground: Ground;
  marks: Marks;
}

interface Props extends SiteMapProps {
  children: (scene: Scene) => ReactElement;
}

/** Measures the map and works out its scene, which each platform then draws in its own way. */
export function MapFrame({ children: draw, ...map }: Props): ReactElement {
  const { land } = groundPalettes[useScheme()];
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const camera = fitCamera(map, size);
  const ground = layGround(camera, bundledTiles, PixelRatio.get());

  return (
    <View
      aria-hidden
      testID="site-map"
      style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: land }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size.width > 0 && (
        <>
          {draw({ camera, ground, marks: placeMarks(map, camera) })}
          <MapFooter
            camera={camera}
            bottom={map.covered.bottom}
            scaled={!ground.whole}
            credit={ground.tiles.length > 0 ? bundledTiles.credit : ''}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
});
