import { cellAt, cellHolds, cellKey, type CellId } from '../grid';
import type { DetectionCell } from '../models/detectionCell';
import { decodeCell, locateSummary, type Summary } from './detectionCell';
import { DEGREE_UNITS, type PackedDetection } from './packedDetection';

/**
 * The part of a loaded cell that lies in `area`. A view is drawn from pieces whose areas do not overlap, so a coarse
 * cell can stand in where a fine one is missing, and nothing is counted twice.
 */
export interface Piece<Data> {
  cell: CellId;
  /** The cell itself, or a tile inside it and at most BIN_DEPTH levels below, so that it never splits a bin. */
  area: CellId;
  data: Data;
}

export interface PieceContents {
  detections: PackedDetection[];
  summaries: Summary[];
}

export function readPiece({ cell, area, data }: Piece<DetectionCell>): PieceContents {
  const { detections, summaries } = decodeCell(data);
  const located = summaries.map((summary) => locateSummary(cell, summary));
  if (cellKey(cell) === cellKey(area)) return { detections, summaries: located };
  return {
    detections: detections.filter(({ lat, lon }) =>
      cellHolds(area, cellAt(lat / DEGREE_UNITS, lon / DEGREE_UNITS, area.z)),
    ),
    summaries: located.filter(({ bin }) => cellHolds(area, bin)),
  };
}
