import type { LatLon } from '@wildfire-map/core/geo';
import { HOUR_MS } from '@wildfire-map/core/time';
import { feedRow, type FeedRow } from '@wildfire-map/testing/feeds/feedRow';

export const NOON = Date.parse('2026-08-14T12:00Z');
export const SEVILLE: LatLon = { lat: 37.5, lon: -6.5 };

const SATELLITES = ['Suomi NPP', 'NOAA-20', 'NOAA-21', 'Aqua'] as const;

/** Detections on a square grid from a corner, `step` degrees apart, shared among the four sources. */
export function fireRows(count: number, { lat, lon }: LatLon, step = 0.01, at = NOON - 2 * HOUR_MS): FeedRow[] {
  const side = Math.ceil(Math.sqrt(count));
  return Array.from({ length: count }, (_, index) =>
    feedRow({
      lat: (lat + Math.floor(index / side) * step).toFixed(5),
      lon: (lon + (index % side) * step).toFixed(5),
      at,
      satellite: SATELLITES[index % SATELLITES.length],
    }),
  );
}
