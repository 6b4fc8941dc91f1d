import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { toWorld } from '../../app/src/components/map/projection.ts';
import { hasTile, tilePath, tileSet } from '../../app/src/components/map/tile-set.ts';
import { groundPalettes } from '../../app/src/themes/map-palette.ts';
import { drawTiles } from './draw-tiles.ts';
import { SitesError } from './geojson.ts';

let root: string;
beforeEach(async () => {
  root = await mkdtemp(join(tmpdir(), 'sitehand-tiles-'));
});
afterEach(() => rm(root, { recursive: true }));

/** Metres east and north of a spot near the equator. */
const at = (east: number, north: number) => [10 + east / 111_195, 1 + north / 111_195];

function square(east: number, north: number, half: number) {
  const [west, south] = [east - half, north - half];
  const corners = [at(west, south), at(east + half, south), at(east + half, north + half)];
  return [...corners, at(west, north + half), at(west, south)];
}

const feature = (properties: object | null, type: string, coordinates: unknown) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const house = (east = 0, north = 0) =>
  feature({ building: 'yes' }, 'Polygon', [square(east, north, 10)]);
const geojson = (features: object[], members = {}) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...members });

async function draw(text: string) {
  await writeFile(join(root, 'sites.geojson'), text);
  return drawTiles(join(root, 'sites.geojson'), join(root, 'tiles'));
}

const readIndex = async () => JSON.parse(await readFile(join(root, 'tiles/index.json'), 'utf8'));

async function drawnTiles(scheme: string) {
  const files = await readdir(join(root, 'tiles', scheme), { recursive: true });
  return files.filter((file) => file.endsWith('.png')).sort();
}

/** The name of the colour at a place on the deepest tiles, or null where there is no tile. */
async function paintAt(east: number, north: number, scheme: 'dark' | 'light' = 'dark') {
  const [lng = 0, lat = 0] = at(east, north);
  const { pixels, maxZoom: z } = tileSet;
  const [x = 0, y = 0] = Object.values(toWorld({ lat, lng })).map((share) => share * 2 ** z);
  const tile = { z, x: Math.floor(x), y: Math.floor(y) };
  if (!hasTile(await readIndex(), tile)) return null;

  const [left, top] = [Math.floor((x % 1) * pixels), Math.floor((y % 1) * pixels)];
  const pixel = await sharp(join(root, 'tiles', scheme, tilePath(tile)))
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  const color = `#${pixel.toString('hex').toUpperCase()}`;
  return Object.entries(groundPalettes[scheme]).find(([, value]) => value === color)?.[0] ?? color;
}

describe('drawing tiles', () => {
  it('paints an OpenStreetMap export by its tags, in both themes', async () => {
    const road = { type: 'MultiLineString', coordinates: [[at(-200, 100), at(200, 100)]] };
    await draw(
      geojson([
        feature({ building: 'yes', name: '</svg>' }, 'Polygon', [
          square(0, 0, 40),
          square(0, 0, 15),
        ]),
        feature({ amenity: 'hospital' }, 'Polygon', [square(0, 0, 70)]),
        house(120, 0),
        {
          properties: { highway: 'primary' },
          geometry: { type: 'GeometryCollection', geometries: [road] },
        },
        feature({ leisure: 'park' }, 'MultiPolygon', [
          [square(-150, 0, 30)],
          [square(0, -150, 30)],
        ]),
        feature({ natural: 'tree' }, 'Point', [...at(0, -150), 312.5]),
        feature({ waterway: 'river' }, 'LineString', [at(170, -200), at(170, 200)]),
        feature({ highway: 'primary', tunnel: 'yes' }, 'LineString', [at(-90, -90), at(90, -90)]),
        feature({ building: 'no' }, 'Polygon', [square(120, 50, 10)]),
        feature(null, 'Point', at(0, 0)),
        { properties: { building: 'yes' }, geometry: null },
      ]),
    );

    expect(await paintAt(30, 0)).toBe('siteBuilding');
    expect(await paintAt(0, 0)).toBe('grounds');
    expect(await paintAt(120, 0)).toBe('building');
    expect(await paintAt(-150, 0)).toBe('park');
    expect(await paintAt(0, -150)).toBe('tree');
    expect(await paintAt(170, 0)).toBe('water');
    expect(await paintAt(170, 0, 'light')).toBe('water');
    expect(await paintAt(170, 100)).toBe('road');
    expect(await paintAt(0, -90)).toBe('land');
    expect(await paintAt(120, 50)).toBe('land');
  });

  it('keeps flat colours exact on a crowded tile, so that no seam shows', async () => {
    const tags = [
      { building: 'yes' },
      { natural: 'water' },
      { leisure: 'park' },
      { amenity: 'school' },
      { building: 'yes', amenity: 'bank' },
    ];
    const clutter = Array.from({ length: 400 }, (_, n) =>
      feature(tags[n % 5]!, 'Polygon', [
        square(((n * 37) % 290) - 145, ((n * 53) % 130) + 30, 6.3),
      ]),
    );
    await draw(
      geojson([...clutter, feature({ amenity: 'school' }, 'Polygon', [square(20, 0, 2)])]),
    );

    for (const scheme of ['dark', 'light'] as const) {
      expect([await paintAt(0, 0, scheme), await paintAt(20, 0, scheme)]).toEqual([
        'land',
        'grounds',
      ]);
    }
  });

  it('leaves out the land between two sites, though a river and a forest join them', async () => {
    await draw(
      geojson([
        feature({ building: 'yes' }, 'MultiPolygon', [
          [square(0, 50, 10)],
          [square(90_000, 50, 10)],
        ]),
        feature({ waterway: 'river' }, 'LineString', [at(-5000, 0), at(95_000, 0)]),
        feature({ landuse: 'forest' }, 'Polygon', [square(45_000, 0, 44_000)]),
      ]),
    );

    expect(await paintAt(90_000, 50)).toBe('building');
    expect(await paintAt(400, 0)).toBe('water');
    expect(await paintAt(45_000, 0)).toBeNull();
    expect((await drawnTiles('dark')).length).toBeLessThan(50);
  });

  it('replaces the old tiles, and lists exactly the new ones', async () => {
    await draw(geojson([house(50_000)]));
    await draw(`\uFEFF${geojson([house(), house(300), house(2000)])}`);

    const rows: [string, [number, number][]][] = Object.entries((await readIndex()).rows);
    const listed = rows.flatMap(([row, runs]) =>
      runs.flatMap(([first, last]) =>
        Array.from(
          { length: last - first + 1 },
          (_, n) => `${row.replace('/', `/${first + n}/`)}.png`,
        ),
      ),
    );
    for (const scheme of ['dark', 'light']) {
      expect(await drawnTiles(scheme)).toEqual(listed.sort());
    }
    expect(await readdir(root)).toEqual(['sites.geojson', 'tiles']);
  });

  it.each([
    [{ copyright: 'The data is from www.openstreetmap.org.' }, '© OpenStreetMap contributors'],
    [{}, '© OpenStreetMap contributors'],
    [{ copyright: '© City survey' }, '© City survey'],
    [{ attribution: ' © Estates office ' }, '© Estates office'],
    [{ attribution: '' }, ''],
  ])('credits a file with %j as "%s"', async (members, credit) => {
    await draw(geojson([house()], members));
    expect((await readIndex()).credit).toBe(credit);
  });
});

describe('a bad file', () => {
  const scattered = Array.from({ length: 3000 }, (_, n) => house(n * 3000));

  it.each([
    ['XML', () => '<osm version="0.6"/>', /is not JSON/],
    ['other JSON', () => '{"elements":[]}', /not a valid GeoJSON FeatureCollection/],
    [
      'projected coordinates',
      () => geojson([house(), feature({}, 'Point', [3_228_877, 5_018_700])]),
      /in degrees.*features\[1\]/s,
    ],
    [
      'no tags',
      () => geojson([feature({}, 'Polygon', [square(0, 0, 9)])]),
      /need OpenStreetMap tags/,
    ],
    [
      'an open ring',
      () => geojson([feature({}, 'Polygon', [square(0, 0, 9).slice(1)])]),
      /must end where it starts/,
    ],
    ['too much land', () => geojson(scattered), /more than 10000 tiles/],
    ['too many bytes', () => ' '.repeat(50_000_001), /over 50 MB/],
  ])('with %s is refused by name, and the old tiles stay', async (_, text, message) => {
    await draw(geojson([house()]));
    const error = await draw(text()).catch((thrown) => thrown);

    expect(error).toBeInstanceOf(SitesError);
    expect(error.message).toMatch(message);
    expect(await paintAt(0, 0)).toBe('building');
  });

  it('that is missing is named', async () => {
    const drawing = drawTiles(join(root, 'absent.geojson'), join(root, 'tiles'));
    await expect(drawing).rejects.toThrow(/no file at .*absent\.geojson/);
  });
});
