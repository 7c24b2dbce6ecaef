import { DEGREE_UNITS } from '@wildfire-map/core/cells/packedDetection';
import { COUNTRY_CODES } from '@wildfire-map/core/countries/countries';
import { countryAt } from '@wildfire-map/core/countries/countryAt';
import type { DetectionRows } from './detectionRows';

export type CountryOf = (row: number) => string | null;

const CODES = [null, ...COUNTRY_CODES];
const PLACE_OF = new Map(CODES.map((code, place) => [code, place]));

/** Looks each row's country up when it is first asked for. */
export function rowCountries({ count, lat, lon }: DetectionRows): CountryOf {
  /** A place in CODES plus one; 0 until looked up. */
  const known = new Uint16Array(count);
  return (row) => {
    known[row] ||= PLACE_OF.get(countryAt(lat[row] / DEGREE_UNITS, lon[row] / DEGREE_UNITS))! + 1;
    return CODES[known[row] - 1];
  };
}
