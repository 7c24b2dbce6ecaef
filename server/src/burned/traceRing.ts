import type { Point } from '@wildfire-map/core/burned/rings';
import simplify from 'simplify-js';

/** Douglas-Peucker is quadratic and deeply recursive at its worst, so it is given this many points at a time. */
const LONGEST_RUN = 2000;

/**
 * Simplifies a ring that has been cut to a cell, and rounds it to whole units. Points on the cell's edge stay, so the
 * outline meets its other half in the next cell, and no other point lands on the edge, so a cut can be told from it.
 */
export function traceRing(ring: Point[], extent: number, tolerance: number): Point[] {
  const isEdge = (value: number): boolean => value === 0 || value === extent;
  const round = (value: number): number =>
    isEdge(value) ? value : Math.min(extent - 1, Math.max(1, Math.round(value)));
  const traced: Point[] = [];
  let run = [{ x: ring[0][0], y: ring[0][1] }];
  for (let at = 1; at <= ring.length; at++) {
    const [x, y] = ring[at % ring.length];
    run.push({ x, y });
    if (at < ring.length && run.length < LONGEST_RUN && !isEdge(x) && !isEdge(y)) continue;
    for (const kept of simplify(run, tolerance).slice(0, -1)) {
      const point: Point = [round(kept.x), round(kept.y)];
      const last = traced.at(-1);
      if (point[0] !== last?.[0] || point[1] !== last[1]) traced.push(point);
    }
    run = [{ x, y }];
  }
  return traced;
}
