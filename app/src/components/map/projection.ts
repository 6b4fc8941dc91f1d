import { earthRadiusM, type Point } from '@sitehand/core';

export interface XY {
  x: number;
  y: number;
}

/** Web Mercator's square ends here. */
const lastLatitude = 85.051;
const radiansPerDegree = Math.PI / 180;

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

const latitudeRadians = (lat: number): number =>
  clamp(lat, -lastLatitude, lastLatitude) * radiansPerDegree;

/** Web Mercator, with the world as a square of side 1 whose origin is the north-west corner. */
export function toWorld({ lat, lng }: Point): XY {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latitudeRadians(lat))) / (2 * Math.PI),
  };
}

export function fromWorld({ x, y }: XY): Point {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / radiansPerDegree,
    lng: (x - Math.floor(x) - 0.5) * 360,
  };
}

/** The step from one place to another, the short way round the world. */
export function worldStep(from: XY, to: XY): XY {
  const east = to.x - from.x;
  return { x: east - Math.round(east), y: to.y - from.y };
}

/** How many metres the world's side stands for at this latitude. */
export function worldMetres(lat: number): number {
  return 2 * Math.PI * earthRadiusM * Math.cos(latitudeRadians(lat));
}
