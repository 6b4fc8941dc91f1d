import type { Point } from '@sitehand/core';
import type { SiteMapProps } from '../../../app/src/services/site-map';
import { pointFrom } from '../../../dev/geography';

export const site = { name: 'North Works', lat: 41.0431, lng: 29.0055, radiusM: 150 };
export const size = { width: 390, height: 371 };

export function mapOf(changes: Partial<SiteMapProps> = {}): SiteMapProps {
  const covered = { top: 100, bottom: 28 };
  return { site, position: null, focus: 'both', labelled: true, covered, ...changes };
}

/** A fix that many metres from a place, on a compass bearing. */
export function away(metres: number, bearing = 112, from: Point = site) {
  const { lat, lng } = pointFrom(from, metres, bearing);
  return { lat, lng: ((lng + 540) % 360) - 180, accuracyM: 20 };
}

/** Every zoom of the square that holds `site`, so that no test leans on the bundled tiles. */
export const tileIndex = {
  credit: '© The surveyors',
  rows: Object.fromEntries(
    [13, 14, 15, 16, 17].flatMap((z) => {
      const side = 2 ** (z - 8);
      const run = [148 * side, 149 * side - 1];
      return Array.from({ length: side }, (_, row) => [`${z}/${95 * side + row}`, [run]]);
    }),
  ),
};
