import sharp from 'sharp';
import { tileSet, type Tile } from '../../app/src/components/map/tile-set.ts';
import type { GroundPalette } from '../../app/src/themes/map-palette.ts';
import type { PlannedTile } from './plan.ts';
import type { Shape } from './shapes.ts';

const { pixels } = tileSet;

function toSvg({ kind, paths, width }: Shape, tile: Tile, color: string): string {
  const scale = pixels * 2 ** tile.z;
  const pixel = (world: number, start: number): string =>
    (world * scale - start * pixels).toFixed(1);
  // Closing a single point makes a line of no length, whose round cap is a dot.
  const end = kind === 'line' ? '' : 'Z';
  const outline = paths
    .map((path) => path.map(({ x, y }) => `${pixel(x, tile.x)},${pixel(y, tile.y)}`))
    .map((points) => (points.length > 0 ? `M${points.join('L')}${end}` : ''))
    .join('');
  const fill = kind === 'area' ? color : 'none';
  return `<path d="${outline}" fill="${fill}" stroke="${color}" stroke-width="${width * scale}"/>`;
}

export function paintTile(tile: PlannedTile, colors: GroundPalette): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
      fill-rule="evenodd" stroke-linecap="round" stroke-linejoin="round">
    <rect width="100%" height="100%" fill="${colors.land}"/>
    ${tile.shapes.map((shape) => toSvg(shape, tile, colors[shape.layer])).join('')}
  </svg>`;

  // A town on one wide tile passes the parser's usual limit on size.
  return sharp(Buffer.from(svg), { unlimited: true })
    .removeAlpha()
    .png({ colours: 16, dither: 0, compressionLevel: 9 })
    .toBuffer();
}
