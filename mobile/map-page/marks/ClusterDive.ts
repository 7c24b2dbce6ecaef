import { cellZoomFor } from '@wildfire-map/core/grid';
import type { Insets } from '../bridge/scene';
import { toScreen, type Viewport } from '../camera/viewport';
import { levelFor, type Mark } from './clusterPoints';
import { LAST_CLUSTER_LEVEL, zoomInto, type MarkTap } from './markTap';
import type { Placed } from './placeMarks';

const SAME_BADGE_PX = 90;

/**
 * A tapped badge of summary points can still be one badge when the finer cells arrive. This follows it in until it
 * comes apart.
 */
export class ClusterDive {
  private followed: Mark | null = null;

  follow(mark: Mark | null): void {
    this.followed = mark?.points.some(({ detection }) => !detection) ? mark : null;
  }

  /** The next step in, if there is one to take now. Ask when the map is at rest. */
  next(placed: readonly Placed<Mark>[], view: Viewport, insets: Insets): MarkTap | null {
    const { followed } = this;
    if (!followed) return null;
    const pixel = toScreen(view, followed);
    const nearby = placed.filter(({ x, y }) => Math.hypot(x - pixel.x, y - pixel.y) < SAME_BADGE_PX);
    const same = nearby.find(({ mark }) => mark.count === followed.count)?.mark;

    if (!same || levelFor(view.zoom) >= LAST_CLUSTER_LEVEL) {
      this.followed = null;
      return null;
    }
    const awaitsCells = same.points.some(({ detection, cellZoom }) => !detection && cellZoom < cellZoomFor(view.zoom));
    return awaitsCells ? null : zoomInto(same, view, insets);
  }
}
