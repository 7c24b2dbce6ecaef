import { boxOf, clipToBox, mapRings, signedArea, type Point, type Rings } from '@wildfire-map/core/burned/rings';
import { OUTLINE_UNITS } from './outline';

/** No fire is this wide. A ring that is has a stray point, such as 0,0. */
const MAX_RING_DEGREES = 10;

/** The map ends here. Swapped longitudes beyond it cannot pass for latitudes. */
const MAX_LAT = 85;

const isPosition = (point: unknown): point is Point =>
  Array.isArray(point) &&
  typeof point[0] === 'number' &&
  typeof point[1] === 'number' &&
  Math.abs(point[0]) <= 360 &&
  Math.abs(point[1]) <= MAX_LAT;

const snap = (degrees: number): number => Math.round(degrees * OUTLINE_UNITS) / OUTLINE_UNITS;
const snapRing = (ring: Point[]): Point[] => ring.map((point) => [snap(point[0]), snap(point[1])]);

/** Open, and continuous across the antimeridian from `nearLon`. Empty when it is unusable. */
function readRing(value: unknown, nearLon = 0): Point[] {
  if (!Array.isArray(value) || !value.every(isPosition)) return [];
  let lon = nearLon;
  const points = snapRing(
    value.map((point) => [(lon = point[0] - 360 * Math.round((point[0] - lon) / 360)), point[1]]),
  );
  const ring = points.filter((point, at) => {
    const next = points[(at + 1) % points.length];
    return point[0] !== next[0] || point[1] !== next[1];
  });
  const [west, south, east, north] = boxOf(ring);
  return Math.max(east - west, north - south) <= MAX_RING_DEGREES && signedArea(ring) !== 0 ? ring : [];
}

function readPolygon(value: unknown): Rings[] {
  const outer = Array.isArray(value) ? readRing(value[0]) : [];
  if (!Array.isArray(value) || !outer.length) return [];
  const [west, south, east, north] = boxOf(outer);
  // A hole elsewhere than in its polygon would be drawn as burned ground.
  const isHole = (ring: Point[]): boolean =>
    ring.length > 0 && ring.every(([lon, lat]) => lon >= west && lon <= east && lat >= south && lat <= north);
  const rings = [
    outer,
    ...value
      .slice(1)
      .map((hole) => readRing(hole, west))
      .filter(isHole),
  ];
  if (west >= -180 && east <= 180) return [rings];
  return [-360, 0, 360].flatMap((shift) => {
    const shifted = rings.map((ring) => ring.map(([lon, lat]): Point => [lon + shift, lat]));
    return mapRings(clipToBox([shifted], [-180, -90, 180, 90]), snapRing);
  });
}

/** The usable rings of a GeoJSON Polygon or MultiPolygon. A bad ring costs only itself, and its holes. */
export function readPolygons(geometry: unknown): Rings[] {
  const { type, coordinates } = Object(geometry) as Record<string, unknown>;
  if (type === 'Polygon') return readPolygon(coordinates);
  return type === 'MultiPolygon' && Array.isArray(coordinates) ? coordinates.flatMap(readPolygon) : [];
}
