import type { PackedDetection } from '@wildfire-map/core/cells/packedDetection';
import { CLUSTER_RADIUS_PX, UNCLUSTERED_FROM_ZOOM } from '@wildfire-map/core/grid';
import { eastOf, worldPx, type XY } from '../camera/viewport';
import type { MarkPoint } from './MarkPoints';

/** A dot or a badge. A badge stands where its detections are densest: their mean could be at sea, between two fires. */
export interface Mark extends XY {
  count: number;
  high: number;
  points: MarkPoint[];
}

/** The detection that a dot shows. Null for a badge. */
export const dotOf = ({ points }: Mark): PackedDetection | null => (points.length === 1 ? points[0].detection : null);

/** Clusters change at whole zooms, and at halves below 0, where a whole step would leave few badges on the world. */
export const levelFor = (zoom: number): number =>
  zoom < 0 ? Math.floor(zoom * 2) / 2 : Math.min(UNCLUSTERED_FROM_ZOOM, Math.floor(zoom));

const markOf = (point: MarkPoint): Mark => ({
  x: point.x,
  y: point.y,
  count: point.count,
  high: point.high,
  points: [point],
});

function absorb(mark: Mark, { count, high }: Mark | MarkPoint, points: readonly MarkPoint[]): void {
  mark.count += count;
  mark.high += high;
  for (const point of points) mark.points.push(point);
}

/** Pools points in small squares fixed to the world, which finds where they are densest whatever is in view. */
function pool(points: readonly MarkPoint[], side: number): Mark[] {
  const columns = Math.ceil(1 / side) + 1;
  const squares = new Map<number, Mark>();
  for (const point of points) {
    const key = Math.floor(point.y / side) * columns + Math.floor(point.x / side);
    const mark = squares.get(key);
    if (mark) {
      absorb(mark, point, [point]);
      mark.x += ((point.x - mark.x) * point.count) / mark.count;
      mark.y += ((point.y - mark.y) * point.count) / mark.count;
    } else {
      squares.set(key, markOf(point));
    }
  }
  return [...squares.values()];
}

/** The largest marks that are clear of each other become seeds, and every other mark joins its nearest seed. */
function gather(marks: Mark[], radius: number): Mark[] {
  const columns = Math.max(1, Math.floor(1 / radius));
  const seeds = new Map<number, Mark[]>();
  const keyOf = ({ x, y }: XY, across: number, down: number): number =>
    (Math.floor(y * columns) + down) * columns + ((Math.floor(x * columns) + across + columns) % columns);

  function nearestSeed(mark: Mark): Mark | null {
    let nearest: Mark | null = null;
    let least = radius * radius;
    for (let square = 0; square < 9; square++) {
      const nearby = seeds.get(keyOf(mark, (square % 3) - 1, Math.floor(square / 3) - 1));
      if (!nearby) continue;
      for (const seed of nearby) {
        const squared = eastOf(seed.x, mark.x) ** 2 + (seed.y - mark.y) ** 2;
        if (squared >= least) continue;
        nearest = seed;
        least = squared;
      }
    }
    return nearest;
  }

  const others: Mark[] = [];
  for (const mark of marks.sort((a, b) => b.count - a.count || a.x - b.x || a.y - b.y)) {
    const key = keyOf(mark, 0, 0);
    if (nearestSeed(mark)) others.push(mark);
    else seeds.set(key, [...(seeds.get(key) ?? []), mark]);
  }
  for (const mark of others) {
    const seed = nearestSeed(mark);
    if (seed) absorb(seed, mark, mark.points);
  }
  return [...seeds.values()].flat();
}

/**
 * Every point is in exactly one mark. Below zoom 12, no two marks are within the clustering radius of each other,
 * across the antimeridian too, so no badge buries another. From 12 up each point is a mark, the newest last.
 */
export function clusterPoints(points: readonly MarkPoint[], level: number): Mark[] {
  if (level >= UNCLUSTERED_FROM_ZOOM) {
    const order = ({ detection }: MarkPoint): number => detection?.minute ?? Number.MAX_SAFE_INTEGER;
    return [...points].sort((a, b) => order(a) - order(b) || a.high - b.high).map(markOf);
  }
  const radius = CLUSTER_RADIUS_PX / worldPx(level);
  return gather(pool(points, radius / 4), radius);
}
