import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Circle,
  LocalTile,
  Marker,
  Polyline,
  type LatLng,
  type Region,
} from 'react-native-maps';
import { fromView, pointsPerMetre, type Camera } from '../../src/components/map/camera';
import { DrawnMap } from '../../src/components/map/DrawnMap';
import { MapFrame, type Scene } from '../../src/components/map/MapFrame';
import { Markers, type PinProps } from '../../src/components/map/Markers';
import type { Disc } from '../../src/components/map/marks';
import { gapDashes, usePaints, type Paint } from '../../src/components/map/paints';
import type { XY } from '../../src/components/map/projection';
import { tileSet } from '../../src/components/map/tile-set';
import type { SiteMapProps } from '../../src/services/site-map';
import { useScheme } from '../../src/themes';

const tileFolder = `${MainBundlePath}/tiles`;

function coordinateAt(camera: Camera, at: XY): LatLng {
  const { lat, lng } = fromView(camera, at);
  return { latitude: lat, longitude: lng };
}

function regionOf(camera: Camera): Region {
  const { width, height, scale } = camera;
  const latitudeAt = (y: number): number => fromView(camera, { x: 0, y }).lat;
  return {
    ...coordinateAt(camera, { x: width / 2, y: height / 2 }),
    latitudeDelta: latitudeAt(0) - latitudeAt(height),
    longitudeDelta: (360 * width) / scale,
  };
}

function MarkerPin({ camera, at, children }: PinProps): ReactElement {
  return <Marker coordinate={coordinateAt(camera, at)}>{children}</Marker>;
}

function Area({ camera, disc, paint }: { camera: Camera; disc: Disc; paint: Paint }): ReactElement {
  return (
    <Circle
      center={coordinateAt(camera, disc)}
      radius={disc.radius / pointsPerMetre(camera, fromView(camera, disc))}
      fillColor={paint.fill}
      strokeColor={paint.stroke}
      strokeWidth={paint.strokeWidth}
    />
  );
}

/** The marks are MapKit's own, so that they keep to the tiles however it pads the region. */
function AppleMap(scene: Scene): ReactElement {
  const { camera, marks } = scene;
  const { fence, phone, gap } = marks;
  const scheme = useScheme();
  const paints = usePaints(scene);

  return (
    // A new map for each theme: a changed LocalTile is put back on top of the circles.
    <MapView
      key={scheme}
      style={StyleSheet.absoluteFill}
      region={regionOf(camera)}
      userInterfaceStyle={scheme}
    >
      <LocalTile
        pathTemplate={`${tileFolder}/${scheme}/{z}/{x}/{y}.png`}
        tileSize={tileSet.pixels}
      />
      <Area camera={camera} disc={fence} paint={paints.fence} />
      {phone && <Area camera={camera} disc={phone} paint={paints.halo} />}
      {gap && (
        <Polyline
          coordinates={[coordinateAt(camera, gap.from), coordinateAt(camera, gap.to)]}
          strokeColor={paints.gap.stroke}
          strokeWidth={paints.gap.strokeWidth}
          lineDashPattern={gapDashes}
          lineCap="round"
        />
      )}
      <Markers camera={camera} marks={marks} Pin={MarkerPin} />
    </MapView>
  );
}

/** LocalTile leaves a hole for a missing tile and stretches none, so we draw those views. */
export function SiteMap(props: SiteMapProps): ReactElement {
  return (
    <MapFrame {...props}>
      {(scene) =>
        scene.ground.whole && !scene.ground.stretched ? (
          <AppleMap {...scene} />
        ) : (
          <DrawnMap {...scene} tileRoot={`file://${tileFolder}`} />
        )
      }
    </MapFrame>
  );
}
