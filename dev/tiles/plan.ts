import {
  rowKey,
  tilePath,
  tileSet,
  type Tile,
  type TileIndex,
} from '../../app/src/components/map/tile-set.ts';
import { SitesError } from './geojson.ts';
import { overlap, type Box, type Shape } from './shapes.ts';

export interface PlannedTile extends Tile {
  shapes: Shape[];
}

/** In each theme. They all ship inside the app. */
const maxTiles = 10_000;
/** An export holds rivers, forests and roads whole, so only smaller things show where a site is. */
const maxLocalSpanM = 1000;
/** For how many of the deepest tiles a lake or forest is followed past the last small thing. */
const fringeTiles = 2;

function refuseIfOver(count: number): void {
  if (count <= maxTiles) return;
  throw new SitesError(
    `The sites need more than ${maxTiles} tiles, too many to bundle. Export less land around each.`,
  );
}

function boxOf({ z, x, y }: Tile): Box {
  const side = 2 ** -z;
  return { left: x * side, right: (x + 1) * side, top: y * side, bottom: (y + 1) * side };
}

/** The deepest tiles within `reach` tiles of a shape, and the wider ones that hold them. */
function tilesNear(shapes: Shape[], reach: number): Map<string, Tile> {
  const count = 2 ** tileSet.maxZoom;
  const tiles = new Map<string, Tile>();

  function add(tile: Tile): void {
    if (tile.z < tileSet.minZoom || tiles.has(tilePath(tile))) return;
    tiles.set(tilePath(tile), tile);
    add({ z: tile.z - 1, x: tile.x >> 1, y: tile.y >> 1 });
  }

  for (const { box } of shapes) {
    for (let y = Math.floor(box.top * count) - reach; y <= box.bottom * count + reach; y++) {
      for (let x = Math.floor(box.left * count) - reach; x <= box.right * count + reach; x++) {
        add({ z: tileSet.maxZoom, x: (x + count) % count, y });
      }
    }
    refuseIfOver(tiles.size);
  }
  return tiles;
}

/** The tiles around the sites, and none of the land between them, each with what it shows. */
export function planTiles(shapes: Shape[]): PlannedTile[] {
  const local = shapes.filter(({ spanM }) => spanM <= maxLocalSpanM);
  if (local.length === 0) {
    throw new SitesError(
      'The file shows no site. Its features need OpenStreetMap tags, such as "building": "yes".',
    );
  }
  const sites = tilesNear(local, 0);
  const fringe = tilesNear(local, fringeTiles);

  function descend(tile: Tile, candidates: Shape[]): PlannedTile[] {
    if (tile.z > tileSet.maxZoom) return [];
    const box = boxOf(tile);
    const shown = candidates.filter((shape) => overlap(shape.box, box));
    if (!(shown.length > 0 ? fringe : sites).has(tilePath(tile))) return [];

    const quarters = [0, 1, 2, 3].flatMap((n) =>
      descend({ z: tile.z + 1, x: 2 * tile.x + (n % 2), y: 2 * tile.y + (n >> 1) }, shown),
    );
    return [{ ...tile, shapes: shown }, ...quarters];
  }

  const widest = [...fringe.values()].filter(({ z }) => z === tileSet.minZoom);
  const tiles = widest.flatMap((tile) => descend(tile, shapes));
  refuseIfOver(tiles.length);
  return tiles;
}

export function toRows(tiles: Tile[]): TileIndex['rows'] {
  const rows: TileIndex['rows'] = {};
  for (const tile of tiles.toSorted((a, b) => a.z - b.z || a.y - b.y || a.x - b.x)) {
    const runs = (rows[rowKey(tile)] ??= []);
    const run = runs.at(-1);
    if (run?.[1] === tile.x - 1) run[1] = tile.x;
    else runs.push([tile.x, tile.x]);
  }
  return rows;
}
