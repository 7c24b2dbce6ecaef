import type { Bbox } from '../geo';
import table from './countries.json';

export const CONTINENTS = [
  'africa',
  'antarctica',
  'asia',
  'europe',
  'north_america',
  'oceania',
  'south_america',
] as const;

export type Continent = (typeof CONTINENTS)[number];

const byCode = new Map(table.map((country) => [country.code, country]));

/** Every code that `countryAt` can give, in alphabetical order: ISO 3166 alpha-2, and XK for Kosovo. */
export const COUNTRY_CODES: readonly string[] = table.map(({ code }) => code);

export const isCountryCode = (code: string): boolean => byCode.has(code);

/** An unknown code stands for itself. */
export const countryName = (code: string, language: 'en' | 'fr'): string => byCode.get(code)?.[language] ?? code;

/** A country has one continent: all of Russia counts as Europe, and all of Türkiye as Asia. */
export const continentOf = (code: string): Continent | null =>
  CONTINENTS.find((continent) => continent === byCode.get(code)?.continent) ?? null;

/** The box of the main territory, without distant islands. For Russia and Fiji it crosses the antimeridian. */
export function countryBbox(code: string): Bbox | null {
  const box = byCode.get(code)?.bbox;
  return box ? [box[0], box[1], box[2], box[3]] : null;
}
