import boundaries from './boundaries.json';
import { decodeRing, REGION_COLUMNS, REGION_UNITS } from './boundaryFormat';

/** A region is sliced into bands this tall, so that a lookup meets only the few edges at its own latitude. */
export const BAND_UNITS = 25;
const BANDS_PER_REGION = REGION_UNITS / BAND_UNITS;

/** In units from the world's south-west corner. */
export interface Edge {
  code: string;
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

const encoded: Record<number, string | undefined> = boundaries;
const decoded = new Map<number, Edge[][]>();
const NO_EDGES: Edge[] = [];

function decodeRegion(column: number, row: number): Edge[][] {
  const bands: Edge[][] = [];
  const [left, bottom] = [column * REGION_UNITS, row * REGION_UNITS];
  for (const ring of encoded[row * REGION_COLUMNS + column]?.split(' ') ?? []) {
    const code = ring.slice(0, 2);
    const values = decodeRing(ring.slice(2));
    for (let to = 0, from = values.length - 2; to < values.length; from = to, to += 2) {
      const y1 = values[from + 1];
      const y2 = values[to + 1];
      const edge = { code, x1: left + values[from], y1: bottom + y1, x2: left + values[to], y2: bottom + y2 };
      const last = (y1 > y2 ? y1 : y2) / BAND_UNITS;
      for (let band = ((y1 < y2 ? y1 : y2) / BAND_UNITS) | 0; band <= last; band++) (bands[band] ??= []).push(edge);
    }
  }
  return bands;
}

/** The edges that touch one band, counted from the south pole, in one column of regions. A country's are together. */
export function edgesInBand(column: number, band: number): readonly Edge[] {
  const row = Math.floor(band / BANDS_PER_REGION);
  const index = row * REGION_COLUMNS + column;
  let bands = decoded.get(index);
  if (!bands) decoded.set(index, (bands = decodeRegion(column, row)));
  return bands[band - row * BANDS_PER_REGION] ?? NO_EDGES;
}
