import sharp from 'sharp';
import type { XY } from '../../app/src/components/map/projection.ts';
import { tileSet, type Tile } from '../../app/src/components/map/tile-set.ts';
import type { GroundPalette } from '../../app/src/themes/map-palette.ts';
import { inkCount, snapToInks } from './inks.ts';
import type { PlannedTile } from './plan.ts';
import type { Shape } from './shapes.ts';

const { pixels } = tileSet;

const pair = ({ x, y }: XY): string => `${x.toFixed(1)},${y.toFixed(1)}`;

function roundedRing(ring: XY[], radius: number): string {
  // GeoJSON repeats a ring's first point at its end.
  const corners = ring.slice(1);
  const curves = corners.map((corner, index) => {
    const [before, after] = [-1, 1].map((step) => {
      const { x, y } = corners.at((index + step) % corners.length) ?? corner;
      const share = Math.min(radius / (Math.hypot(x - corner.x, y - corner.y) || 1), 0.2);
      return pair({ x: corner.x + (x - corner.x) * share, y: corner.y + (y - corner.y) * share });
    });
    return `${index === 0 ? 'M' : 'L'}${before}Q${pair(corner)} ${after}`;
  });
  return curves.join('');
}

function toSvg({ kind, paths, size }: Shape, tile: Tile, color: string): string {
  const scale = pixels * 2 ** tile.z;
  const placed = paths.map((path) =>
    path.map(({ x, y }) => ({ x: x * scale - tile.x * pixels, y: y * scale - tile.y * pixels })),
  );
  if (kind === 'area') {
    const outline = placed.map((ring) => roundedRing(ring, size * scale)).join('');
    return `<path d="${outline}" fill="${color}"/>`;
  }
  // Closing a single point makes a line of no length, whose round cap is a dot.
  const line = `M${placed.flat().map(pair).join('L')}${kind === 'point' ? 'Z' : ''}`;
  return `<path d="${line}" fill="none" stroke="${color}" stroke-width="${size * scale}"/>`;
}

export async function paintTile(tile: PlannedTile, colors: GroundPalette): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${colors.land}"/>
    ${tile.shapes.map((shape) => toSvg(shape, tile, colors[shape.layer])).join('')}
  </svg>`;

  // A town on one wide tile passes the parser's usual limit on size.
  const { data, info } = await sharp(Buffer.from(svg), { unlimited: true })
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  snapToInks(data, colors);
  return sharp(data, { raw: info })
    .png({ colours: inkCount, dither: 0, compressionLevel: 9 })
    .toBuffer();
}
