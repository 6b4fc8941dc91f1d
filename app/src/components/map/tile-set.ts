/** What `npm run tiles` writes and the map reads. Tiles are numbered in the XYZ scheme. */
export const tileSet = { pixels: 512, minZoom: 13, maxZoom: 17 } as const;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export interface TileIndex {
  /** The credit that the map data's licence asks for, or nothing. */
  credit: string;
  /** For each row of tiles, its runs as `[first x, last x]`. */
  rows: Record<string, number[][]>;
}

export const rowKey = ({ z, y }: Tile): string => `${z}/${y}`;

export const tilePath = ({ z, x, y }: Tile): string => `${z}/${x}/${y}.png`;

export function hasTile({ rows }: TileIndex, tile: Tile): boolean {
  const runs = rows[rowKey(tile)] ?? [];
  return runs.some(([first = 0, last = first]) => first <= tile.x && tile.x <= last);
}
