import type { PackedDetection } from '@wildfire-map/core/cells/packedDetection';
import type { Bbox } from '@wildfire-map/core/geo';
import { UNCLUSTERED_FROM_ZOOM } from '@wildfire-map/core/grid';
import type { Insets } from '../bridge/scene';
import { zoomToFit } from '../camera/aim';
import { boxAround, centreOf, toBbox, type Viewport, type XY } from '../camera/viewport';
import { clusterPoints, dotOf, levelFor, type Mark } from './clusterPoints';
import type { MarkPoint } from './MarkPoints';
import type { Placed } from './placeMarks';

export const LAST_CLUSTER_LEVEL = UNCLUSTERED_FROM_ZOOM - 1;

/** A dot's target is 48 px wide, and a badge's 60. */
const DOT_REACH_PX = 24;
const BADGE_REACH_PX = 30;
/** A fingertip cannot choose between dots that are this close to being the nearest. */
const FINGERTIP_PX = 9;

export type MarkTap =
  | { kind: 'detection'; detection: PackedDetection }
  | { kind: 'list'; detections: PackedDetection[]; box: Bbox }
  | { kind: 'zoom'; mark: Mark; centre: XY; zoom: number };

function listOf(points: readonly MarkPoint[]): MarkTap {
  const detections = points.flatMap(({ detection }) => detection ?? []);
  if (detections.length === 1) return { kind: 'detection', detection: detections[0] };
  return { kind: 'list', detections: detections.sort((a, b) => b.minute - a.minute), box: toBbox(boxAround(points)) };
}

/** Goes in at least until the badge comes apart, and on until its points fill the screen, but not past the last level. */
export function zoomInto(mark: Mark, view: Viewport, insets: Insets): MarkTap & { kind: 'zoom' } {
  const box = boxAround(mark.points);
  const level = Math.floor(view.zoom);
  // What summary points stand for is not known yet, so there is no use in going further than the next cells.
  const isSummarised = mark.points.some(({ detection }) => !detection);
  const deepest = Math.min(LAST_CLUSTER_LEVEL, isSummarised ? level + 3 : Infinity);

  let zoom = Math.max(level + 1, Math.min(deepest, Math.floor(zoomToFit(box, view, insets))));
  while (zoom < deepest && clusterPoints(mark.points, zoom).length === 1) zoom++;
  return { kind: 'zoom', mark, centre: centreOf(box), zoom };
}

/** What a tap at this pixel means. Null if it is on no mark. */
export function markTap(placed: readonly Placed<Mark>[], pixel: XY, view: Viewport, insets: Insets): MarkTap | null {
  const hits = placed
    .map(({ mark, x, y }) => ({ mark, distance: Math.hypot(x - pixel.x, y - pixel.y) }))
    .filter(({ mark, distance }) => distance <= (dotOf(mark) ? DOT_REACH_PX : BADGE_REACH_PX))
    .sort((a, b) => a.distance - b.distance);
  if (hits.length === 0) return null;

  const [{ mark, distance }] = hits;
  if (dotOf(mark)) {
    const covered = hits.filter((hit) => dotOf(hit.mark) && hit.distance <= distance + FINGERTIP_PX);
    return listOf(covered.flatMap((hit) => hit.mark.points));
  }
  const canList = levelFor(view.zoom) >= LAST_CLUSTER_LEVEL && mark.points.every(({ detection }) => detection);
  return canList ? listOf(mark.points) : zoomInto(mark, view, insets);
}
