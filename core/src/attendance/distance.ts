export interface Point {
  lat: number;
  lng: number;
}

export const earthRadiusM = 6_371_000;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Metres along the ground, by the haversine formula. */
export function metresBetween(a: Point, b: Point): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * earthRadiusM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Whole metres to show. 150.2 m from a 150 m site reads 151, since 150 would read as inside. */
export function shownMetres(metres: number, limit: number): number {
  return metres > limit ? Math.max(Math.round(metres), limit + 1) : Math.round(metres);
}
