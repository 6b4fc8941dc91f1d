import type { GroundPalette } from '../../app/src/themes/map-palette.ts';

export type Kind = 'point' | 'line' | 'area';
type Tags = Record<string, unknown>;

export interface Style {
  layer: keyof GroundPalette;
  /** The width of a line or dot, or the radius of an area's corners. */
  sizeM: number;
}

/** Bottom to top. */
export const layers: Style['layer'][] = [
  'grounds',
  'park',
  'water',
  'paved',
  'rail',
  'road',
  'tree',
  'building',
  'siteBuilding',
];

const any = /^(?!no$)/;

/** OpenStreetMap's tags. The first rule that fits wins; a feature that fits none is not drawn. */
const rules: Record<Kind, [tag: string, value: RegExp, Style['layer'], sizeM: number][]> = {
  area: [
    ['building', any, 'building', 4],
    ['natural', /^(water|bay)$/, 'water', 0],
    ['waterway', /^(riverbank|dock)$/, 'water', 0],
    ['landuse', /^(reservoir|basin)$/, 'water', 0],
    ['leisure', /^swimming_pool$/, 'water', 0],
    ['leisure', /^(park|garden|pitch|playground|golf_course|nature_reserve)$/, 'park', 9],
    ['landuse', /^(grass|forest|meadow|orchard|farmland|allotments|cemetery)$/, 'park', 0],
    ['landuse', /^(village_green|recreation_ground)$/, 'park', 0],
    ['natural', /^(wood|scrub|grassland|heath|wetland)$/, 'park', 0],
    ['amenity', /parking/, 'paved', 3],
    ['highway', any, 'paved', 0],
    ['amenity', any, 'grounds', 0],
    ['landuse', /^(industrial|education|institutional)$/, 'grounds', 0],
  ],
  line: [
    ['highway', /^(motorway|trunk|primary)$/, 'road', 18],
    ['highway', /^(secondary|tertiary)$/, 'road', 13],
    ['highway', /^(residential|unclassified|living_street|busway|road|.+_link)$/, 'road', 7.5],
    ['highway', /^(service|pedestrian|track)$/, 'road', 5],
    ['highway', /^(footway|path|cycleway|steps)$/, 'road', 2],
    ['railway', /^(rail|light_rail|tram)$/, 'rail', 2],
    ['waterway', /^(river|canal)$/, 'water', 14],
    ['waterway', /^(stream|ditch|drain)$/, 'water', 3],
    ['natural', /^coastline$/, 'water', 14],
    ['natural', /^tree_row$/, 'tree', 7],
  ],
  point: [['natural', /^tree$/, 'tree', 13]],
};

function has(tags: Tags, tag: string, value: RegExp): boolean {
  const given = tags[tag];
  return typeof given === 'string' && given !== '' && value.test(given);
}

export function styleOf(kind: Kind, tags: Tags): Style | null {
  const rule = rules[kind].find(([tag, value]) => has(tags, tag, value));
  if (!rule || has(tags, 'tunnel', any)) return null;

  const [, , layer, sizeM] = rule;
  const standsOut = layer === 'building' && has(tags, 'amenity', any);
  return { layer: standsOut ? 'siteBuilding' : layer, sizeM };
}
