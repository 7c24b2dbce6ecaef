import { HOUR_MS } from '@wildfire-map/core/time';
import type { FeedRow } from '@wildfire-map/testing/feeds/feedRow';
import { fireRows, NOON } from './fireRows';

/** A place well inside each country, its detections of the last 24 h, and those of each day before. */
const FIRES = [
  { lat: -6, lon: 23, today: 1200, before: 800 }, // DR Congo
  { lat: -10, lon: -52, today: 600, before: 800 }, // Brazil
  { lat: 60, lon: 100, today: 400, before: 400 }, // Russia
  { lat: 40, lon: -110, today: 300, before: 100 }, // United States
  { lat: 40, lon: -4, today: 120, before: 80 }, // Spain
  { lat: 45, lon: 2, today: 60, before: 0 }, // France
  { lat: -25, lon: 134, today: 40, before: 20 }, // Australia
  { lat: 22, lon: 79, today: 20, before: 20 }, // India
  { lat: 55, lon: -105, today: 12, before: 4 }, // Canada
  { lat: -17.8, lon: 178, today: 8, before: 4 }, // Fiji
  { lat: 50, lon: 10, today: 4, before: 4 }, // Germany
];

/** Eight days of fires in eleven countries, up to NOON. */
export const statisticsRows = (): FeedRow[] =>
  FIRES.flatMap(({ today, before, ...place }) =>
    Array.from({ length: 8 }, (_, daysAgo) =>
      fireRows(daysAgo ? before : today, place, 0.01, NOON - (24 * daysAgo + 5) * HOUR_MS),
    ).flat(),
  );
