import type { LatLon } from '@wildfire-map/core/geo';
import { isInland } from './isInland';
import { bell, type Random } from './seededRandom';

/** A centre, one deviation each way in degrees, and a weight. */
type Region = readonly [lat: number, lon: number, latSpread: number, lonSpread: number, weight: number];

/** Roughly where the world burns in a northern summer. */
export const FIRE_REGIONS: readonly Region[] = [
  [-10, 22, 3, 4.5, 24], // Angola, Congo, Zambia
  [-14, 34, 3.5, 2.5, 9], // Mozambique, Tanzania
  [8, 20, 1.5, 8, 5], // Sudanian savanna
  [10, -6, 1.5, 4, 2], // West Africa
  [-27, 28, 2, 2, 2], // South Africa
  [-19, 46.5, 2.5, 0.8, 1.5], // Madagascar
  [-9, -55, 2.5, 6, 10], // Amazon
  [-19, -60, 4, 2.5, 5], // Chaco and Pantanal
  [6, -69, 1.5, 2.5, 1], // Llanos
  [19, -100, 2, 3, 1.5], // Mexico
  [41, -119, 3, 2.5, 3], // Western United States
  [33, -89, 1.5, 4, 1], // South-eastern United States
  [57, -110, 2.5, 9, 4], // Boreal Canada
  [65, -150, 1, 4, 0.5], // Alaska
  [40, -6, 1.6, 1.8, 1.8], // Iberia
  [44, 3.5, 0.6, 2, 0.4], // Southern France
  [40.5, 20, 1.8, 4, 1.2], // Italy, the Balkans, Greece
  [38.5, 32, 1, 4, 0.8], // Anatolia
  [36, 4, 0.5, 3.5, 0.5], // Maghreb
  [49, 40, 2, 9, 3], // Pontic steppe
  [61, 120, 3, 14, 6], // Siberia
  [23, 80, 3.5, 3, 2.5], // India
  [18, 101, 3, 3, 3], // Indochina
  [-1.5, 110, 1.2, 5, 1.5], // Sumatra and Borneo
  [44, 125, 3, 3, 1], // North-eastern China
  [-16.5, 133, 2, 6, 6], // Northern Australia
  [-32, 148, 3, 1.8, 1], // Eastern Australia
];

/** Oil and gas fields, whose flares burn every night. */
export const FLARE_REGIONS: readonly Region[] = [
  [31, 47.5, 1.5, 1.5, 5], // Mesopotamia
  [62, 74, 2, 4, 4], // Western Siberia
  [32, -103, 0.7, 0.9, 2], // Permian Basin
  [30, 8, 1.5, 3, 2], // Sahara
  [5.6, 6.5, 0.4, 0.6, 1], // Niger Delta
  [9.3, -64, 0.4, 1, 1], // Eastern Venezuela
];

/** A spot on land, in one of the regions, by their weights. */
export function pickSpot(regions: readonly Region[], random: Random): LatLon {
  let rest = random() * regions.reduce((sum, region) => sum + region[4], 0);
  const [centreLat, centreLon, latSpread, lonSpread] = regions.find((region) => (rest -= region[4]) < 0) ?? regions[0];
  for (;;) {
    const lat = centreLat + latSpread * bell(random);
    const lon = centreLon + lonSpread * bell(random);
    if (isInland(lat, lon)) return { lat, lon };
  }
}
