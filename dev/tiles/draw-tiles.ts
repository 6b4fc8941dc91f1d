import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { tilePath, type TileIndex } from '../../app/src/components/map/tile-set.ts';
import { groundPalettes } from '../../app/src/themes/map-palette.ts';
import { readSites } from './geojson.ts';
import { paintTile } from './paint.ts';
import { planTiles, toRows } from './plan.ts';
import { toShapes } from './shapes.ts';

interface Drawn {
  bytes: number;
  credit: string;
}

/** The old folder goes only once the new one is whole. */
async function replaceFolder(folder: string, files: Map<string, Buffer>): Promise<void> {
  const workspace = await mkdtemp(`${folder}-`);
  const draft = join(workspace, 'draft');
  try {
    for (const [path, content] of files) {
      await mkdir(dirname(join(draft, path)), { recursive: true });
      await writeFile(join(draft, path), content);
    }
    await rm(folder, { recursive: true, force: true });
    await rename(draft, folder);
  } finally {
    await rm(workspace, { recursive: true });
  }
}

/** Fills `folder` with the tiles of a GeoJSON file, in both themes, and their index. */
export async function drawTiles(
  file: string,
  folder: string,
  onStart?: (tiles: number) => void,
): Promise<Drawn> {
  const { features, credit } = await readSites(file);
  const tiles = planTiles(toShapes(features));
  const index: TileIndex = { credit, rows: toRows(tiles) };
  onStart?.(tiles.length);

  const files = new Map<string, Buffer>([['index.json', Buffer.from(JSON.stringify(index))]]);
  for (const tile of tiles) {
    await Promise.all(
      Object.entries(groundPalettes).map(async ([scheme, colors]) => {
        files.set(join(scheme, tilePath(tile)), await paintTile(tile, colors));
      }),
    );
  }
  await replaceFolder(folder, files);

  const bytes = [...files.values()].reduce((sum, { length }) => sum + length, 0);
  return { bytes, credit };
}
