import { readFile, stat } from 'node:fs/promises';
import { z } from 'zod';

/** A fault in the input, worded for the person who ran the script. */
export class SitesError extends Error {}

const maxMegabytes = 50;
const openStreetMapCredit = '© OpenStreetMap contributors';

const inDegrees = 'Coordinates must be [longitude, latitude] in degrees (WGS 84)';
const degrees = (most: number): z.ZodNumber =>
  z.number(inDegrees).min(-most, inDegrees).max(most, inDegrees);
const position = z.tuple([degrees(180), degrees(90)], z.unknown(), inDegrees);
const line = z.array(position);
const ring = line.refine(
  (points) => String(points[0]) === String(points.at(-1)),
  'A ring must end where it starts',
);
const polygon = z.array(ring);

const simpleGeometry = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: position }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(position) }),
  z.object({ type: z.literal('LineString'), coordinates: line }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(line) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygon }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon) }),
]);
const geometry = z.discriminatedUnion('type', [
  simpleGeometry,
  z.object({ type: z.literal('GeometryCollection'), geometries: z.array(simpleGeometry) }),
]);
const feature = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: geometry.nullable(),
});
const collection = z.object({
  type: z.literal('FeatureCollection'),
  attribution: z.string().optional(),
  copyright: z.string().optional(),
  features: z.array(feature),
});

export type Position = z.infer<typeof position>;
export type Geometry = z.infer<typeof geometry>;
export type Feature = z.infer<typeof feature>;

/** Most OpenStreetMap exports do not name their source, so a silent file is taken to be one. */
function creditOf({ attribution, copyright }: z.infer<typeof collection>): string {
  if (attribution !== undefined) return attribution.trim();
  return !copyright || /openstreetmap/i.test(copyright) ? openStreetMapCredit : copyright.trim();
}

async function readJson(file: string): Promise<unknown> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new SitesError(`There is no file at ${file}.`);
  if (found.size > maxMegabytes * 1e6) {
    throw new SitesError(`${file} is over ${maxMegabytes} MB. Export less land around each site.`);
  }
  // The decoder drops the byte order mark that Windows editors add.
  const text = new TextDecoder().decode(await readFile(file));
  try {
    return JSON.parse(text);
  } catch {
    throw new SitesError(`${file} is not JSON, or is cut short. Export it again as GeoJSON.`);
  }
}

export async function readSites(file: string): Promise<{ features: Feature[]; credit: string }> {
  const { data, error } = collection.safeParse(await readJson(file));
  if (data) return { features: data.features, credit: creditOf(data) };

  const firstFault = z.prettifyError({ issues: error.issues.slice(0, 1) });
  throw new SitesError(`${file} is not a valid GeoJSON FeatureCollection.\n${firstFault}`);
}
