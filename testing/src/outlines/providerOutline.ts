import { boxOf, type Box, type Point } from '@wildfire-map/core/burned/rings';
import type { BurnedRegion, LandCover } from '@wildfire-map/core/models/burnedArea';

/** An outline as a provider holds it. The stand-ins serve it under each service's own field names. */
export interface ProviderOutline {
  region: BurnedRegion;
  id: number;
  /** GeoJSON, served as it is, whether valid or not. */
  geometry: unknown;
  /** Local times, as `2026-08-07 12:30:00` or in ISO 8601. */
  started: string;
  updated?: string;
  areaHa?: number | string;
  country?: string;
  province?: string;
  commune?: string;
  landCover?: Partial<Record<LandCover, number>>;
  protectedPct?: number;
}

const boxes = new WeakMap<ProviderOutline, Box>();

export function boxOfOutline(outline: ProviderOutline): Box {
  let box = boxes.get(outline);
  if (!box) {
    const { type, coordinates = [] } = Object(outline.geometry) as { type?: string; coordinates?: unknown[] };
    box = boxOf(coordinates.flat(type === 'MultiPolygon' ? 2 : 1) as Point[]);
    boxes.set(outline, box);
  }
  return box;
}

/** A closed square ring with its south-west corner at the point. A side of 0.01 degrees is about a kilometre. */
export const squareRing = (lon: number, lat: number, side = 0.01): Point[] => [
  [lon, lat],
  [lon + side, lat],
  [lon + side, lat + side],
  [lon, lat + side],
  [lon, lat],
];

export const square = (lon: number, lat: number, side?: number) => ({
  type: 'Polygon',
  coordinates: [squareRing(lon, lat, side)],
});

const spotOf = (id: number, lon: number, lat: number) =>
  square(lon + (id % 25) * 0.03, lat + Math.floor(id / 25) * 0.03);

/** For tests: an EFFIS outline of 10 August 2026 near 40, -5, in a spot of its own for each id. */
export const scar = (id: number, changes: Partial<ProviderOutline> = {}): ProviderOutline => ({
  region: 'europe_med',
  id,
  geometry: spotOf(id, -5, 40),
  started: '2026-08-10 12:00:00',
  areaHa: 95,
  country: 'ES',
  ...changes,
});

/** The same from GWIS, near -5, -55. */
export const estimate = (id: number, changes: Partial<ProviderOutline> = {}): ProviderOutline =>
  scar(id, { region: 'global', geometry: spotOf(id, -55, -5), areaHa: 123, country: undefined, ...changes });
