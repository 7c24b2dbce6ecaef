import { CONTINENTS, continentOf, COUNTRY_CODES } from '../countries/countries';

export const WHOLE_WORLD = 'world';

/** The world, each continent and each country's code. */
export const REGIONS: readonly string[] = [WHOLE_WORLD, ...CONTINENTS, ...COUNTRY_CODES];

/** Open sea, which has no country, counts for the world alone. */
export const isInRegion = (countryCode: string | null, region: string): boolean =>
  region === WHOLE_WORLD || (countryCode !== null && (countryCode === region || continentOf(countryCode) === region));
