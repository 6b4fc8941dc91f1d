import type { GroundPalette } from '../../app/src/themes/map-palette.ts';

/** Four bits a pixel keep the tiles small. */
export const inkCount = 16;

function distance(a: number, b: number): number {
  return Math.hypot(...[0, 8, 16].map((shift) => ((a >> shift) & 255) - ((b >> shift) & 255)));
}

function nearest(inks: number[], color: number): number {
  return inks.reduce((best, ink) => (distance(ink, color) < distance(best, color) ? ink : best));
}

/**
 * Cuts RGB pixels down to the palette's exact colours and the blends that their edges need most.
 * The PNG encoder would shift flat colours a little in each tile, which shows as seams.
 */
export function snapToInks(pixels: Buffer, palette: GroundPalette): void {
  const counts = new Map<number, number>();
  for (let at = 0; at < pixels.length; at += 3) {
    const color = pixels.readUIntBE(at, 3);
    counts.set(color, (counts.get(color) ?? 0) + 1);
  }

  const flat = Object.values(palette).map((hex) => parseInt(hex.slice(1), 16));
  const inks = [...new Set(flat)];
  while (inks.length < inkCount) {
    const losses = [...counts].map(([color, count]) => ({
      color,
      loss: count * distance(color, nearest(inks, color)) ** 2,
    }));
    inks.push(losses.reduce((worst, next) => (next.loss > worst.loss ? next : worst)).color);
  }

  const inkOf = new Map([...counts.keys()].map((color) => [color, nearest(inks, color)]));
  for (let at = 0; at < pixels.length; at += 3) {
    const color = pixels.readUIntBE(at, 3);
    pixels.writeUIntBE(inkOf.get(color) ?? color, at, 3);
  }
}
