import { toWorld, worldMetres, type XY } from '../../app/src/components/map/projection.ts';
import type { Feature, Geometry, Position } from './geojson.ts';
import { layers, styleOf, type Kind, type Style } from './styles.ts';

export type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

/** One thing to draw, in world units. */
export interface Shape {
  kind: Kind;
  layer: Style['layer'];
  /** An area's outline and holes, or a single line or point. */
  paths: XY[][];
  size: number;
  box: Box;
  spanM: number;
}

type Part = [Kind, Position[][]];

function partsOf(geometry: Geometry): Part[] {
  switch (geometry.type) {
    case 'Point':
      return [['point', [[geometry.coordinates]]]];
    case 'MultiPoint':
      return geometry.coordinates.map((point) => ['point', [[point]]]);
    case 'LineString':
      return [['line', [geometry.coordinates]]];
    case 'MultiLineString':
      return geometry.coordinates.map((line) => ['line', [line]]);
    case 'Polygon':
      return [['area', geometry.coordinates]];
    case 'MultiPolygon':
      return geometry.coordinates.map((rings) => ['area', rings]);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(partsOf);
  }
}

function boxAround(points: XY[], margin: number): Box {
  const box = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x - margin);
    box.right = Math.max(box.right, x + margin);
    box.top = Math.min(box.top, y - margin);
    box.bottom = Math.max(box.bottom, y + margin);
  }
  return box;
}

export function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

function shapesOf({ geometry, properties }: Feature): Shape[] {
  return (geometry ? partsOf(geometry) : []).flatMap(([kind, lines]) => {
    const style = styleOf(kind, properties ?? {});
    const start = lines[0]?.[0];
    if (!style || !start) return [];

    const paths = lines.map((line) => line.map(([lng, lat]) => toWorld({ lat, lng })));
    const metres = worldMetres(start[1]);
    const size = style.sizeM / metres;
    const box = boxAround(paths.flat(), size / 2);
    const spanM = Math.max(box.right - box.left, box.bottom - box.top) * metres;
    return { kind, layer: style.layer, paths, size, box, spanM };
  });
}

/** A ray from a point inside an area crosses its rings an odd number of times. */
function standsIn(area: Shape, { box }: Shape): boolean {
  if (!overlap(area.box, box)) return false;
  const [x, y] = [(box.left + box.right) / 2, (box.top + box.bottom) / 2];
  const crossed = area.paths.flatMap((ring) =>
    ring.filter((a, index) => {
      const b = ring.at(index - 1) ?? a;
      return a.y > y !== b.y > y && x < a.x + ((b.x - a.x) * (y - a.y)) / (b.y - a.y);
    }),
  );
  return crossed.length % 2 === 1;
}

/** What the features draw, bottom layer first. Buildings within a site's grounds stand out. */
export function toShapes(features: Feature[]): Shape[] {
  const shapes = features.flatMap(shapesOf);
  const grounds = shapes.filter(({ layer }) => layer === 'grounds');

  return shapes
    .map((shape): Shape => {
      const onSite = shape.layer === 'building' && grounds.some((area) => standsIn(area, shape));
      return onSite ? { ...shape, layer: 'siteBuilding' } : shape;
    })
    .sort((a, b) => layers.indexOf(a.layer) - layers.indexOf(b.layer));
}
