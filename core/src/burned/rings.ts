// The reference brings the types along into every workspace that imports this file.
// eslint-disable-next-line @typescript-eslint/triple-slash-reference
/// <reference path="./lineclip.d.ts" />
import Flatbush from 'flatbush';
import { clipPolygon } from 'lineclip';

export type Point = [x: number, y: number];

/** One polygon: its outer ring, then its holes. Rings are open: the first point is not repeated. */
export type Rings = Point[][];

/** Least x, least y, greatest x, greatest y. Unlike a Bbox it never wraps. */
export type Box = readonly [number, number, number, number];

export const closeRing = (ring: Point[]): Point[] => [...ring, ring[0]];

export function boxOf(points: readonly Point[]): Box {
  let [left, low, right, high] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    left = Math.min(left, point[0]);
    right = Math.max(right, point[0]);
    low = Math.min(low, point[1]);
    high = Math.max(high, point[1]);
  }
  return [left, low, right, high];
}

export const boxesMeet = (a: Box, b: Box): boolean => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

/** Positive when the ring runs anticlockwise, with y pointing up. */
export function signedArea(ring: readonly Point[]): number {
  let twice = 0;
  for (let at = 2; at < ring.length; at++) {
    const [origin, a, b] = [ring[0], ring[at - 1], ring[at]];
    twice += (a[0] - origin[0]) * (b[1] - origin[1]) - (b[0] - origin[0]) * (a[1] - origin[1]);
  }
  return twice / 2;
}

/** Changes each ring, and drops those left without a surface. A polygon goes with its outer ring. */
export function mapRings(polygons: readonly Rings[], change: (ring: Point[]) => Point[]): Rings[] {
  const hasSurface = (ring: Point[]): boolean => signedArea(ring) !== 0;
  return polygons.flatMap(([outer, ...holes]) => {
    const changed = change(outer);
    return hasSurface(changed) ? [[changed, ...holes.map(change).filter(hasSurface)]] : [];
  });
}

/** The part in the box. Where it was cut, points lie exactly on the box's edge. */
export const clipToBox = (polygons: readonly Rings[], box: Box): Rings[] =>
  mapRings(polygons, (ring) => clipPolygon(ring, box));

/** A test for lying in the polygons and outside their holes, which looks only at the edges level with the point. */
export function insideTest(polygons: readonly Rings[]): (x: number, y: number) => boolean {
  const edges = polygons.flat().flatMap((ring) => ring.map((point, at) => [point, ring[(at + 1) % ring.length]]));
  if (!edges.length) return () => false;
  const index = new Flatbush(edges.length);
  for (const edge of edges) index.add(...boxOf(edge));
  index.finish();
  return (x, y) => {
    const crossed = index.search(x, y, Infinity, y, (at) => {
      const [a, b] = edges[at];
      return a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0]);
    });
    return crossed.length % 2 === 1;
  };
}
