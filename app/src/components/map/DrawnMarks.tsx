import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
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

/** Everything above the ground, drawn with no map library. */
export function DrawnMarks(scene: Scene): ReactElement {
  const { camera, marks } = scene;
  const { fence, phone, gap } = marks;
  const paints = usePaints(scene);

  return (
    <>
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
  pin: { position: 'absolute', height: pinHeight, alignItems: 'center', justifyContent: 'center' },
});
