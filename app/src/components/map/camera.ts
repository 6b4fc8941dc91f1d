import type { Point } from '@sitehand/core';
import type { SiteMapProps } from '../../services/site-map';
import { fromWorld, toWorld, worldMetres, worldStep, type XY } from './projection';
import { tileSet } from './tile-set';

export interface Size {
  width: number;
  height: number;
}

export interface Camera extends Size {
  /** The place in the middle of the view, in world units. */
  centre: XY;
  /** Points to the world's side. */
  scale: number;
}

/** Any closer and the deepest tiles would blur. */
const closestScale = (tileSet.pixels * 2 ** tileSet.maxZoom) / 1.5;
const margin = { side: 44, labelled: 28, bare: 12 };
const leastRoom = 40;

/** Frames the subject in the part of the view that nothing covers. */
export function fitCamera(
  { site, position, focus, labelled, covered }: SiteMapProps,
  { width, height }: Size,
): Camera {
  const origin = toWorld(site);
  const radius = site.radiusM / worldMetres(site.lat);
  const still = { x: 0, y: 0 };
  const phone = position ? worldStep(origin, toWorld(position)) : still;

  const held = focus === 'both' ? phone : still;
  const [left, right] = [Math.min(-radius, held.x), Math.max(radius, held.x)];
  const [top, bottom] = [Math.min(-radius, held.y), Math.max(radius, held.y)];

  const clearHeight = height - covered.top - covered.bottom;
  const roomAcross = Math.max(width - 2 * margin.side, leastRoom);
  const roomDown = Math.max(clearHeight - 2 * margin[labelled ? 'labelled' : 'bare'], leastRoom);
  const scale = Math.min(roomAcross / (right - left), roomDown / (bottom - top), closestScale);

  const subject = focus === 'position' ? phone : { x: (left + right) / 2, y: (top + bottom) / 2 };
  const lift = (covered.top - covered.bottom) / 2 / scale;
  const centre = { x: origin.x + subject.x, y: origin.y + subject.y - lift };
  return { width, height, scale, centre };
}

export function toView({ centre, scale, width, height }: Camera, point: Point): XY {
  const step = worldStep(centre, toWorld(point));
  return { x: width / 2 + step.x * scale, y: height / 2 + step.y * scale };
}

export function fromView({ centre, scale, width, height }: Camera, { x, y }: XY): Point {
  return fromWorld({
    x: centre.x + (x - width / 2) / scale,
    y: centre.y + (y - height / 2) / scale,
  });
}

export function pointsPerMetre({ scale }: Camera, { lat }: Point): number {
  return scale / worldMetres(lat);
}
