import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@wildfire-map/core/geo';
import { DAY_MS } from '@wildfire-map/core/time';

export type FireKind = 'spot' | 'small' | 'large' | 'huge' | 'flare';

export interface Fire {
  id: string;
  kind: FireKind;
  /** Where it started. */
  lat: number;
  lon: number;
  /** The local day on which it started, counted from the epoch. */
  firstDay: number;
  days: number;
  /** How many detections it is expected to give in all. */
  detections: number;
  /** The area that it has burned when it ends. */
  areaHa: number;
  /** The way it runs, in radians anticlockwise from east. */
  heading: number;
}

const ELONGATION = 1.35;
const OUTLINE_POINTS = 72;

/** Its first local midnight. */
export const startOf = (fire: Fire): number => (fire.firstDay - fire.lon / 360) * DAY_MS;

/** The share of its final area that has burned by this time, 0 to 1. */
export const progressOf = (fire: Fire, time: number): number =>
  Math.min(1, Math.max(0, (time - startOf(fire)) / (fire.days * DAY_MS)));

/** A point of the front, in km east and north of the start: a ragged ellipse that grows downwind. Angle 0 is its head. */
export function frontKm({ areaHa, heading }: Fire, progress: number, angle: number): [east: number, north: number] {
  const radius = Math.sqrt((areaHa * progress) / 100 / Math.PI);
  const ragged = 1 + 0.16 * Math.sin(3 * angle + 7 * heading) + 0.09 * Math.sin(7 * angle + 19 * heading);
  const along = radius * ELONGATION * (0.6 + ragged * Math.cos(angle));
  const across = (radius / ELONGATION) * ragged * Math.sin(angle);
  const [cos, sin] = [Math.cos(heading), Math.sin(heading)];
  return [along * cos - across * sin, along * sin + across * cos];
}

/** The point this many km from the fire's start, to the providers' five decimals. */
export const offsetFrom = ({ lat, lon }: Fire, east: number, north: number): [lon: number, lat: number] => [
  Math.round((lon + east / KM_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE)) * 1e5) / 1e5,
  Math.round((lat + north / KM_PER_DEGREE) * 1e5) / 1e5,
];

/** What has burned by this time, as a closed ring of [lon, lat]. */
export const outlineOf = (fire: Fire, time: number): [lon: number, lat: number][] =>
  Array.from({ length: OUTLINE_POINTS + 1 }, (_, step) =>
    offsetFrom(
      fire,
      ...frontKm(fire, progressOf(fire, time), (2 * Math.PI * (step % OUTLINE_POINTS)) / OUTLINE_POINTS),
    ),
  );
