import { boxOf, signedArea, type Box, type Point, type Rings } from '@wildfire-map/core/burned/rings';
import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@wildfire-map/core/geo';
import { latToY, lonToX } from '@wildfire-map/core/grid';
import type { BurnedArea } from '@wildfire-map/core/models/burnedArea';

/** Coordinates are kept to a millionth of a degree: 11 cm. */
export const OUTLINE_UNITS = 1e6;

/** A burned area with its polygons, and the measures that are needed often. */
export interface Outline {
  area: BurnedArea;
  /** For each polygon its number of rings, then for each ring its number of points and their lon, lat. */
  packed: Int32Array;
  /** Of each polygon, so that one cut at the antimeridian does not span the world. */
  boxes: Box[];
  /** A point on burned ground in the largest polygon, as [lon, lat]. */
  anchor: Point;
  /** The side of a square around the anchor that holds that polygon, where the world is 1 wide. */
  span: number;
  /** Measured, for when the provider gives no area. */
  groundHa: number;
}

function pack(polygons: Rings[]): Int32Array {
  const values: number[] = [];
  for (const rings of polygons) {
    values.push(rings.length);
    for (const ring of rings) {
      values.push(ring.length);
      for (const point of ring) values.push(Math.round(point[0] * OUTLINE_UNITS), Math.round(point[1] * OUTLINE_UNITS));
    }
  }
  return Int32Array.from(values);
}

export function polygonsOf({ packed }: Pick<Outline, 'packed'>): Rings[] {
  const polygons: Rings[] = [];
  for (let at = 0; at < packed.length;) {
    const rings: Rings = [];
    for (let ringsLeft = packed[at++]; ringsLeft > 0; ringsLeft--) {
      const ring: Point[] = [];
      const end = Math.min(packed.length, at + 1 + 2 * packed[at++]);
      while (at < end) ring.push([packed[at++] / OUTLINE_UNITS, packed[at++] / OUTLINE_UNITS]);
      rings.push(ring);
    }
    polygons.push(rings);
  }
  return polygons;
}

function hectaresOf(rings: Rings): number {
  const [outer, ...holes] = rings.map((ring) => Math.abs(signedArea(ring)));
  const squareDegrees = holes.reduce((rest, hole) => rest - hole, outer);
  return Math.max(0, squareDegrees) * KM_PER_DEGREE ** 2 * Math.cos(rings[0][0][1] * RADIANS_PER_DEGREE) * 100;
}

/** The middle of the widest burned stretch along a parallel. A box's centre can fall in a hole or a bay. */
function pointWithin(rings: Rings, lat: number): Point {
  const crossings: number[] = [];
  for (const ring of rings) {
    ring.forEach((a, at) => {
      const b = ring[(at + 1) % ring.length];
      if (a[1] > lat !== b[1] > lat) crossings.push(a[0] + ((lat - a[1]) / (b[1] - a[1])) * (b[0] - a[0]));
    });
  }
  crossings.sort((a, b) => a - b);
  let widest = 0;
  for (let at = 2; at < crossings.length; at += 2) {
    if (crossings[at + 1] - crossings[at] > crossings[widest + 1] - crossings[widest]) widest = at;
  }
  return [(crossings[widest] + crossings[widest + 1]) / 2, lat];
}

export function makeOutline(area: BurnedArea, polygons: Rings[], packed = pack(polygons)): Outline {
  const boxes = polygons.map(([outer]) => boxOf(outer));
  const hectares = polygons.map(hectaresOf);
  const largest = hectares.reduce((best, size, at) => (size > hectares[best] ? at : best), 0);
  const [west, south, east, north] = boxes[largest];
  const anchor = pointWithin(polygons[largest], (south + north) / 2);
  const [x, y] = [lonToX(anchor[0]), latToY(anchor[1])];
  const reach = Math.max(x - lonToX(west), lonToX(east) - x, y - latToY(north), latToY(south) - y);
  return { area, packed, boxes, anchor, span: 2 * reach, groundHa: hectares.reduce((sum, size) => sum + size, 0) };
}

export const sizeHa = ({ area, groundHa }: Outline): number => area.areaHa ?? groundHa;

export const enclosingBox = ({ boxes }: Outline): Box =>
  boxOf(
    boxes.flatMap(([west, south, east, north]): Point[] => [
      [west, south],
      [east, north],
    ]),
  );
