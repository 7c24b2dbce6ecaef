export interface LatLon {
  lat: number;
  lon: number;
}

/** West, south, east, north in degrees. West > east crosses the antimeridian. */
export type Bbox = readonly [west: number, south: number, east: number, north: number];

export const WORLD: Bbox = [-180, -90, 180, 90];
export const EARTH_RADIUS_KM = 6371;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Brings a longitude from any copy of the world into -180..180. */
export const wrapLon = (lon: number): number =>
  lon >= -180 && lon <= 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;

/** Great-circle distance. */
export function distanceKm(lat1: number, lon1: number, lat2: number, lon2: number): number {
  const north = Math.sin(((lat2 - lat1) * RADIANS_PER_DEGREE) / 2);
  const east = Math.sin(((lon2 - lon1) * RADIANS_PER_DEGREE) / 2);
  const chord = north * north + Math.cos(lat1 * RADIANS_PER_DEGREE) * Math.cos(lat2 * RADIANS_PER_DEGREE) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** The box of a map view, whose longitudes run on past 180 when it is panned round the world. */
export function wrapBbox([west, south, east, north]: Bbox): Bbox {
  return east - west >= 360 ? [-180, south, 180, north] : [wrapLon(west), south, wrapLon(east), north];
}

/** One box, or two where it crosses the antimeridian. */
export function splitBbox(box: Bbox): Bbox[] {
  const [west, south, east, north] = box;
  if (west <= east) return [box];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function bboxContains([west, south, east, north]: Bbox, lat: number, lon: number): boolean {
  if (lat < south || lat > north) return false;
  return west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
}
