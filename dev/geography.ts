import { earthRadiusM, type Point } from '@sitehand/core';

/** The point so many metres away on a compass bearing. True enough for a few kilometres. */
export function pointFrom({ lat, lng }: Point, metres: number, bearing = 0): Point {
  const radian = Math.PI / 180;
  const degrees = metres / earthRadiusM / radian;
  return {
    lat: lat + degrees * Math.cos(bearing * radian),
    lng: lng + (degrees * Math.sin(bearing * radian)) / Math.cos(lat * radian),
  };
}
