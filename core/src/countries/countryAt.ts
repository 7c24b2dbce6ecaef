import { KM_PER_DEGREE, RADIANS_PER_DEGREE, wrapLon } from '../geo';
import { BAND_UNITS, edgesInBand } from './boundaryBands';
import { REGION_COLUMNS, REGION_UNITS, toUnits, UNITS_PER_DEGREE } from './boundaryFormat';

/** Twelve nautical miles: the territorial sea, which also covers what simplifying the coast cut off. */
const OFFSHORE_KM = 22;

/** The country whose edges cross a ray from the point an odd number of times. */
function countryAround(x: number, y: number): string | null {
  let inside: string | null = null;
  const column = Math.floor(x / REGION_UNITS) % REGION_COLUMNS;
  for (const { code, x1, y1, x2, y2 } of edgesInBand(column, Math.floor(y / BAND_UNITS))) {
    if (y1 > y === y2 > y || x >= x1 + ((y - y1) * (x2 - x1)) / (y2 - y1)) continue;
    if (inside !== null && inside !== code) break;
    inside = inside === null ? code : null;
  }
  return inside;
}

/** The country with the nearest edge within `km`; with `only`, that country or none. */
function countryNear(lat: number, x: number, y: number, km: number, only?: string): string | null {
  const reach = (km / KM_PER_DEGREE) * UNITS_PER_DEGREE;
  const squeeze = Math.max(0.01, Math.cos(lat * RADIANS_PER_DEGREE));
  let nearest: string | null = null;
  let least = reach * reach;
  for (
    let step = Math.floor((x - reach / squeeze) / REGION_UNITS);
    step * REGION_UNITS <= x + reach / squeeze;
    step++
  ) {
    const column = ((step % REGION_COLUMNS) + REGION_COLUMNS) % REGION_COLUMNS;
    // Across the antimeridian, the point moves to the edges' copy of the world.
    const ownX = x + (column - step) * REGION_UNITS;
    for (let band = Math.floor((y - reach) / BAND_UNITS); band * BAND_UNITS <= y + reach; band++) {
      for (const { code, x1, y1, x2, y2 } of edgesInBand(column, band)) {
        if (only !== undefined && code !== only) continue;
        const edgeX = (x2 - x1) * squeeze;
        const edgeY = y2 - y1;
        const pointX = (ownX - x1) * squeeze;
        const pointY = y - y1;
        const along = Math.max(0, Math.min(1, (pointX * edgeX + pointY * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1)));
        const squared = (pointX - along * edgeX) ** 2 + (pointY - along * edgeY) ** 2;
        if (squared >= least) continue;
        least = squared;
        nearest = code;
      }
    }
  }
  return nearest;
}

const isOnEarth = (lat: number, lon: number): boolean => Math.abs(lat) <= 90 && Number.isFinite(lon);

/** The ISO 3166 alpha-2 code of the country at a point. Just offshore it is the nearest one, and on open sea null. */
export function countryAt(lat: number, lon: number): string | null {
  if (!isOnEarth(lat, lon)) return null;
  const [x, y] = toUnits(lat, wrapLon(lon));
  return countryAround(x, y) ?? countryNear(lat, x, y, OFFSHORE_KM);
}

/** Whether a point is in the country, or within `km` of it. Meant for up to a few hundred kilometres. */
export function isNearCountry(code: string, lat: number, lon: number, km: number): boolean {
  if (!isOnEarth(lat, lon)) return false;
  const [x, y] = toUnits(lat, wrapLon(lon));
  return countryAround(x, y) === code || countryNear(lat, x, y, km, code) !== null;
}
