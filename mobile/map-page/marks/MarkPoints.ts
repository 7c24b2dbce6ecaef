import { DEGREE_UNITS, rankOf, type PackedDetection } from '@wildfire-map/core/cells/packedDetection';
import { readPiece, type Piece } from '@wildfire-map/core/cells/piece';
import { CONFIDENCE_LEVELS } from '@wildfire-map/core/confidence';
import { cellKey, latToY, lonToX } from '@wildfire-map/core/grid';
import type { DetectionCell } from '@wildfire-map/core/models/detectionCell';
import type { DetectionScene } from '../bridge/scene';
import { toWorld, type XY } from '../camera/viewport';

/** A detection, or a summary point that stands for several. */
export interface MarkPoint extends XY {
  count: number;
  /** How many of them have high confidence. */
  high: number;
  /** Null for a summary point. */
  detection: PackedDetection | null;
  /** The zoom of the cell that it came from. */
  cellZoom: number;
}

function pointsOf(piece: Piece<DetectionCell>, withoutLow: boolean): MarkPoint[] {
  const { detections, summaries } = readPiece(piece);
  const cellZoom = piece.cell.z;
  const points: MarkPoint[] = [];
  for (const detection of detections) {
    const level = CONFIDENCE_LEVELS[rankOf(detection)];
    if (withoutLow && level === 'low') continue;
    const [x, y] = [lonToX(detection.lon / DEGREE_UNITS), latToY(detection.lat / DEGREE_UNITS)];
    points.push({ x, y, count: 1, high: level === 'high' ? 1 : 0, detection, cellZoom });
  }
  for (const summary of summaries) {
    const count = summary.high + summary.nominal + (withoutLow ? 0 : summary.low);
    const { x, y } = toWorld(summary);
    if (count > 0) points.push({ x, y, count, high: summary.high, detection: null, cellZoom });
  }
  return points;
}

/** Turns pieces into points. A piece is decoded once, and forgotten when it leaves the scene. */
export class MarkPoints {
  private decoded = new Map<string, { data: DetectionCell; points: MarkPoint[] }>();
  private points: MarkPoint[] = [];

  /** The same array as last time if the pieces are the same, in whatever order. */
  read({ pieces, withoutLowConfidence }: Pick<DetectionScene, 'pieces' | 'withoutLowConfidence'>): MarkPoint[] {
    const before = this.decoded;
    const entries = pieces.map((piece) => {
      const key = `${cellKey(piece.area)} ${withoutLowConfidence}`;
      const known = before.get(key);
      const entry =
        known?.data === piece.data ? known : { data: piece.data, points: pointsOf(piece, withoutLowConfidence) };
      return [key, entry] as const;
    });
    if (entries.length === before.size && entries.every(([key, entry]) => before.get(key) === entry))
      return this.points;

    this.decoded = new Map(entries.sort(([a], [b]) => (a < b ? -1 : 1)));
    this.points = [...this.decoded.values()].flatMap(({ points }) => points);
    return this.points;
  }
}
