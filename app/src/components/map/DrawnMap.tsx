import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useScheme } from '../../themes';
import type { Scene } from './MapFrame';
import { Markers, type PinProps } from './Markers';
import { gapDashes, usePaints } from './paints';

const pinHeight = 48;

function ViewPin({ camera: { width }, at, children }: PinProps): ReactElement {
  return (
    <View style={[styles.pin, { width, left: at.x - width / 2, top: at.y - pinHeight / 2 }]}>
      {children}
    </View>
  );
}

/** Draws a scene with no map library. */
export function DrawnMap({ tileRoot, ...scene }: Scene & { tileRoot: string }): ReactElement {
  const { camera, ground, marks } = scene;
  const { fence, phone, gap } = marks;
  const scheme = useScheme();
  const paints = usePaints(scene);

  return (
    <>
      {ground.tiles.map(({ path, frame }) => (
        <Image
          key={path}
          source={{ uri: `${tileRoot}/${scheme}/${path}` }}
          resizeMode="stretch"
          fadeDuration={0}
          style={[styles.tile, frame]}
        />
      ))}
      <Svg width={camera.width} height={camera.height} style={StyleSheet.absoluteFill}>
        <Circle cx={fence.x} cy={fence.y} r={fence.radius} {...paints.fence} />
        {phone && <Circle cx={phone.x} cy={phone.y} r={phone.radius} {...paints.halo} />}
        {gap && (
          <Line
            x1={gap.from.x}
            y1={gap.from.y}
            x2={gap.to.x}
            y2={gap.to.y}
            strokeDasharray={gapDashes}
            strokeLinecap="round"
            {...paints.gap}
          />
        )}
      </Svg>
      <Markers camera={camera} marks={marks} Pin={ViewPin} />
    </>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute' },
  pin: { position: 'absolute', height: pinHeight, alignItems: 'center', justifyContent: 'center' },
});
