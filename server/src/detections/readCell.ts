import {
  CROWDED_CELL,
  POSITION_DEPTH,
  type CellContents,
  type PackedSummary,
} from '@wildfire-map/core/cells/detectionCell';
import { DEGREE_UNITS, rankOf } from '@wildfire-map/core/cells/packedDetection';
import { BIN_DEPTH, cellAt, MAX_CELL_ZOOM, type CellId } from '@wildfire-map/core/grid';
import { SATELLITES } from '@wildfire-map/core/satellites';
import { packedAt, type DetectionRows } from './detectionRows';
import { firstRowFrom, keysPerTile, rowRange, type MinuteSpan, type Snapshot } from './snapshot';

/** `rankOf` for every satellite and confidence code, at `satellite << 8 | confidence`. */
const RANKS = Uint8Array.from({ length: SATELLITES.length << 8 }, (_, index) =>
  rankOf({ satellite: index >> 8, confidence: index & 255 }),
);

export const rankAt = (rows: DetectionRows, row: number): number =>
  RANKS[(rows.satellite[row] << 8) | rows.confidence[row]];

export interface CellReading extends CellContents {
  /** How many minutes the window can move on before a row enters or leaves it. */
  stableMinutes: number;
}

/** What the window holds of one run of rows. */
function tally(rows: DetectionRows, start: number, end: number, { first, last }: MinuteSpan) {
  const { lat, lon, minute } = rows;
  const byRank = [0, 0, 0];
  let latSum = 0;
  let lonSum = 0;
  let member = -1;
  let newest = first;
  let stableMinutes = 2 ** 30;
  for (let row = start; row < end; row++) {
    const time = minute[row];
    if (time < first) continue;
    if (time > last) {
      stableMinutes = Math.min(stableMinutes, time - last - 1);
      continue;
    }
    stableMinutes = Math.min(stableMinutes, time - first);
    newest = Math.max(newest, time);
    latSum += lat[row];
    lonSum += lon[row];
    byRank[rankAt(rows, row)]++;
    member = row;
  }
  return {
    start,
    end,
    count: byRank[0] + byRank[1] + byRank[2],
    byRank,
    latSum,
    lonSum,
    member,
    newest,
    stableMinutes,
  };
}

type Tally = ReturnType<typeof tally>;

function summarise(
  cell: CellId,
  { count, byRank: [low, nominal, high], latSum, lonSum, newest }: Tally,
): PackedSummary {
  // The sums are exact, so the mean lies between the members, and with them in their bin.
  const { x, y } = cellAt(latSum / count / DEGREE_UNITS, lonSum / count / DEGREE_UNITS, cell.z + POSITION_DEPTH);
  return { x: x - (cell.x << POSITION_DEPTH), y: y - (cell.y << POSITION_DEPTH), low, nominal, high, newest };
}

export function readCell(snapshot: Snapshot, cell: CellId, window: MinuteSpan): CellReading {
  const { rows, keys } = snapshot;
  const { start, end } = rowRange(snapshot, cell);
  const keysPerBin = keysPerTile(cell.z + BIN_DEPTH);
  const reading: CellReading = { detections: [], summaries: [], stableMinutes: Infinity };
  const bins: Tally[] = [];
  let total = 0;
  for (let binStart = start; binStart < end;) {
    const nextKey = (Math.floor(keys[binStart] / keysPerBin) + 1) * keysPerBin;
    const bin = tally(rows, binStart, firstRowFrom(keys, nextKey, binStart, end), window);
    reading.stableMinutes = Math.min(reading.stableMinutes, bin.stableMinutes);
    total += bin.count;
    if (bin.count) bins.push(bin);
    binStart = bin.end;
  }

  const crowded = total > CROWDED_CELL && cell.z < MAX_CELL_ZOOM;
  for (const bin of bins) {
    if (bin.count === 1) reading.detections.push(packedAt(rows, bin.member));
    else if (crowded) reading.summaries.push(summarise(cell, bin));
    else {
      for (let row = bin.start; row <= bin.member; row++) {
        if (rows.minute[row] >= window.first && rows.minute[row] <= window.last) {
          reading.detections.push(packedAt(rows, row));
        }
      }
    }
  }
  return reading;
}
