const dark = {
  land: '#14171A',
  grounds: '#191D21',
  paved: '#23282D',
  park: '#17271B',
  tree: '#1F3A25',
  water: '#12293D',
  road: '#2C3137',
  rail: '#343A41',
  building: '#1E2226',
  siteBuilding: '#3B434B',
};

export type GroundPalette = typeof dark;

const light: GroundPalette = {
  land: '#ECEEEA',
  grounds: '#F1F2EF',
  paved: '#E0E3DE',
  park: '#D3E9CF',
  tree: '#B3DAAE',
  water: '#BBDAF3',
  road: '#FFFFFF',
  rail: '#D0D5D4',
  building: '#E0E3DE',
  siteBuilding: '#BFC6C9',
};

/** Baked into the tiles: run `npm run tiles` after a change. */
export const groundPalettes = { dark, light };

/** The phone's dot, the same in both themes. */
export const positionColors = { inside: '#2F80ED', outside: '#E0312E', ring: '#FFFFFF' };
