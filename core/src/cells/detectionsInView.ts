import { bboxContains, splitBbox, type Bbox } from '../geo';
import { cellBbox, cellHolds, cellKey, MAX_LOADED_DETECTIONS, type CellId } from '../grid';
import type { DetectionCell } from '../models/detectionCell';
import type { WindowHours } from '../time';
import { fromDeltas } from './deltas';
import { locateSummary, type Summary } from './detectionCell';
import { DEGREE_UNITS, rankOf } from './packedDetection';
import { readPiece, type Piece, type PieceContents } from './piece';

export const countOf = ({ low, nominal, high }: Summary): number => low + nominal + high;

const binsByCell = new WeakMap<DetectionCell, CellId[]>();

/** True when the reply of `cell` lists every detection of `area` one by one. */
export function listsAllOf(data: DetectionCell, cell: CellId, area: CellId): boolean {
  let bins = binsByCell.get(data);
  if (!bins) {
    const rows = fromDeltas(data.summaries.y);
    const counts = { low: 0, nominal: 0, high: 0, newest: 0 };
    bins = fromDeltas(data.summaries.x).map((x, row) => locateSummary(cell, { x, y: rows[row], ...counts }).bin);
    binsByCell.set(data, bins);
  }
  return !bins.some((bin) => cellHolds(area, bin) || cellHolds(bin, area));
}

// Decoded once per piece, not at each step of a pan. It goes when its reply does.
const decoded = new WeakMap<DetectionCell, Map<string, PieceContents>>();
const MAX_AREAS_PER_CELL = 16;

function contentsOf(piece: Piece<DetectionCell>): PieceContents {
  const areas = decoded.get(piece.data) ?? new Map<string, PieceContents>();
  const contents = areas.get(cellKey(piece.area)) ?? readPiece(piece);
  if (areas.size >= MAX_AREAS_PER_CELL) areas.clear();
  decoded.set(piece.data, areas.set(cellKey(piece.area), contents));
  return contents;
}

function touches(box: Bbox, bin: CellId): boolean {
  const [west, south, east, north] = cellBbox(bin);
  return splitBbox(box).some((part) => west < part[2] && east > part[0] && south < part[3] && north > part[1]);
}

export interface DetectionsInView extends PieceContents {
  /** Of `detections` and `summaries`. */
  total: number;
  /** Low confidence is left out, because the 7 d window holds too many here. */
  trimmed: boolean;
}

const totalOf = ({ detections, summaries }: PieceContents) =>
  summaries.reduce((sum, summary) => sum + countOf(summary), detections.length);

/** What the pieces hold in a box. A summary is in if any of its bin is, so that a view is never wrongly empty. */
export function detectionsInView(
  pieces: readonly Piece<DetectionCell>[],
  box: Bbox,
  hours: WindowHours,
): DetectionsInView {
  const contents = pieces.map(contentsOf);
  const all = {
    detections: contents.flatMap(({ detections }) =>
      detections.filter(({ lat, lon }) => bboxContains(box, lat / DEGREE_UNITS, lon / DEGREE_UNITS)),
    ),
    summaries: contents.flatMap(({ summaries }) =>
      summaries.filter(({ lat, lon, bin }) => bboxContains(box, lat, lon) || touches(box, bin)),
    ),
  };
  const total = totalOf(all);
  if (hours !== 168 || total <= MAX_LOADED_DETECTIONS) return { ...all, total, trimmed: false };

  const kept = {
    detections: all.detections.filter((detection) => rankOf(detection) > 0),
    summaries: all.summaries.map((summary) => ({ ...summary, low: 0 })).filter((summary) => countOf(summary) > 0),
  };
  return { ...kept, total: totalOf(kept), trimmed: true };
}
