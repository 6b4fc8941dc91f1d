import type { Point } from '@sitehand/core';
import type { SiteMapProps } from '../../services/site-map';
import { clamp, fromWorld, toWorld, worldMetres, worldStep, type XY } from './projection';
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
const sideMargin = 44;
const leastRoom = 60;

/** However small the site is drawn, its fence and its label keep this many points from it. */
export const leastReach = { fence: 22, label: 36 };

/** Frames the subject in the part of the view that nothing covers. */
export function fitCamera(
  { site, position, focus, labelled, covered }: SiteMapProps,
  { width, height }: Size,
): Camera {
  const clearHeight = height - covered.top - covered.bottom;
  const margin = labelled ? clamp(clearHeight / 8, 16, 28) : 12;
  const reach = labelled ? leastReach.label : leastReach.fence;
  const origin = toWorld(site);
  const radius = site.radiusM / worldMetres(site.lat);
  const still = { x: 0, y: 0 };
  const phone = position ? worldStep(origin, toWorld(position)) : still;
  const held = focus === 'both' ? phone : still;

  function scaleToFit(step: number, points: number): number {
    const [gap, room] = [Math.abs(step), Math.max(points, leastRoom)];
    return Math.min(room / (radius + Math.max(radius, gap)), (room - reach) / gap);
  }
  const scale = Math.min(
    scaleToFit(held.x, width - 2 * sideMargin),
    scaleToFit(held.y, clearHeight - 2 * margin),
    closestScale,
  );

  const extent = Math.max(radius, reach / scale);
  const middle = (step: number): number => (Math.min(-extent, step) + Math.max(extent, step)) / 2;
  const subject = focus === 'position' ? phone : { x: middle(held.x), y: middle(held.y) };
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
