import type { Camera } from './camera';
import { hasTile, tilePath, tileSet, type TileIndex } from './tile-set';

export interface Ground {
  tiles: { path: string; frame: Record<'left' | 'top' | 'width' | 'height', number> }[];
  /** Whether tiles reach every edge of the view. */
  whole: boolean;
  /** Whether the view is so close that the deepest tiles are stretched. */
  stretched: boolean;
}

/** The bundled tiles in view, from the first zoom that has a pixel for each of the screen's. */
export function layGround(camera: Camera, index: TileIndex, pixelRatio: number): Ground {
  const { centre, scale, width, height } = camera;
  const wanted = Math.ceil(Math.log2((scale * pixelRatio) / tileSet.pixels));
  const z = Math.min(wanted, tileSet.maxZoom);
  if (z < tileSet.minZoom) return { tiles: [], whole: false, stretched: false };

  const count = 2 ** z;
  const side = scale / count;
  const west = centre.x * scale - width / 2;
  const north = centre.y * scale - height / 2;
  // Neighbours meet on a whole pixel, or a hairline shows between them.
  const edge = (line: number, start: number): number =>
    Math.round((line * side - start) * pixelRatio) / pixelRatio;

  const ground: Ground = { tiles: [], whole: true, stretched: z < wanted };
  for (let y = Math.floor(north / side); y * side < north + height; y++) {
    for (let x = Math.floor(west / side); x * side < west + width; x++) {
      const tile = { z, x: (x + count) % count, y };
      const [left, top] = [edge(x, west), edge(y, north)];
      const frame = {
        left,
        top,
        width: edge(x + 1, west) - left,
        height: edge(y + 1, north) - top,
      };
      if (hasTile(index, tile)) ground.tiles.push({ path: tilePath(tile), frame });
      else ground.whole = false;
    }
  }
  return ground;
}
