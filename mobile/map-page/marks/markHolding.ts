import type { LatLon } from '@wildfire-map/core/geo';
import { BIN_DEPTH, tileIndex } from '@wildfire-map/core/grid';
import { toWorld } from '../camera/viewport';
import type { Mark } from './clusterPoints';
import type { MarkPoint } from './MarkPoints';

/** The mark that counts a detection: by its id, or else by the bin of the summary point that stands for it. */
export function markHolding(marks: readonly Mark[], selection: LatLon & { id: string }): Mark | undefined {
  const place = toWorld(selection);
  const holdsIt = ({ detection, cellZoom, x, y }: MarkPoint): boolean => {
    if (detection) return detection.id === selection.id;
    const z = cellZoom + BIN_DEPTH;
    return tileIndex(x, z) === tileIndex(place.x, z) && tileIndex(y, z) === tileIndex(place.y, z);
  };
  return marks.find(({ points }) => points.some(holdsIt));
}
