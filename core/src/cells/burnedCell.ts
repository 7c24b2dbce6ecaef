import { MAX_CELL_ZOOM } from '../grid';
import type { BurnedFreshness } from '../models/burnedArea';
import type { BurnedCell } from '../models/burnedCell';
import type { Point, Rings } from '../burned/rings';
import { fromDeltas, toDeltas } from './deltas';

/** Units across a cell. One is at most a pixel; the smallest cell also serves every closer zoom, so there it is 5 m. */
export const burnedExtent = (z: number): number => (z === MAX_CELL_ZOOM ? 8192 : 2048);

/** One burned area, in a cell's units. */
export interface PackedBurn {
  id: string;
  /** The burn date, in days since the epoch. */
  day: number;
  areaHa: number | null;
  /** Its anchor: the middle of its largest polygon. It lies in another cell when only an edge of it reaches this one. */
  x: number;
  y: number;
  /** The longer side of that polygon's box. */
  span: number;
  /** The part in this cell. Empty for a burn that is drawn as a mark. */
  polygons: Rings[];
}

/** Stands for two or more small burns that would overlap on screen. */
export interface PackedGroup {
  x: number;
  y: number;
  count: number;
  /** Of the newest. */
  day: number;
  areaHa: number;
}

/** Each burn anchored in a cell is in exactly one of these lists. `burns` is largest first. */
export interface BurnedContents {
  burns: PackedBurn[];
  groups: PackedGroup[];
}

function encodeShape({ x, y, polygons }: PackedBurn): number[][][] {
  return polygons.map((rings) =>
    rings.map((ring) => {
      const steps: number[] = [];
      for (const point of ring) {
        steps.push(point[0] - x, point[1] - y);
        [x, y] = point;
      }
      return steps;
    }),
  );
}

function decodeShape(shape: number[][][], x: number, y: number): Rings[] {
  return shape.map((rings) =>
    rings.map((steps) => {
      const ring: Point[] = [];
      for (let at = 0; at < steps.length; at += 2) ring.push([(x += steps[at]), (y += steps[at + 1])]);
      return ring;
    }),
  );
}

export function encodeBurnedCell({ burns, groups }: BurnedContents, freshness: BurnedFreshness): BurnedCell {
  return {
    ...freshness,
    burns: {
      id: burns.map((burn) => burn.id),
      day: burns.map((burn) => burn.day),
      areaHa: burns.map((burn) => burn.areaHa),
      x: burns.map((burn) => burn.x),
      y: burns.map((burn) => burn.y),
      span: burns.map((burn) => burn.span),
      shape: burns.map(encodeShape),
    },
    groups: {
      x: toDeltas(groups.map((group) => group.x)),
      y: toDeltas(groups.map((group) => group.y)),
      count: groups.map((group) => group.count),
      day: groups.map((group) => group.day),
      areaHa: groups.map((group) => group.areaHa),
    },
  };
}

export function decodeBurnedCell({ burns, groups }: BurnedCell): BurnedContents {
  const [x, y] = [groups.x, groups.y].map(fromDeltas);
  return {
    burns: burns.id.map((id, row) => ({
      id,
      day: burns.day[row],
      areaHa: burns.areaHa[row],
      x: burns.x[row],
      y: burns.y[row],
      span: burns.span[row],
      polygons: decodeShape(burns.shape[row], burns.x[row], burns.y[row]),
    })),
    groups: x.map((_, row) => ({
      x: x[row],
      y: y[row],
      count: groups.count[row],
      day: groups.day[row],
      areaHa: groups.areaHa[row],
    })),
  };
}
