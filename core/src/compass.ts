import { RADIANS_PER_DEGREE, type LatLon } from './geo';

const POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof POINTS)[number];

/** The nearest of the eight points to a direction in degrees clockwise from north. */
export const compassPoint = (degrees: number): CompassPoint => POINTS[((Math.round(degrees / 45) % 8) + 8) % 8];

/** The direction in which the great circle leaves `from`, in degrees clockwise from north. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  const start = from.lat * RADIANS_PER_DEGREE;
  const end = to.lat * RADIANS_PER_DEGREE;
  const across = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(across) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}
