import { splitBbox, type Bbox } from '../geo';
import { latToY, lonToX, type CellId } from '../grid';
import { DANGER_CLASSES, NO_DATA } from './dangerClasses';

export const DANGER_TILE_PX = 256;

/** A run of pixels is one number: its length times this, plus its class counted from NO_DATA. */
const RUN_BASE = 8;

export const runLength = (run: number): number => Math.floor(run / RUN_BASE);
export const runClass = (run: number): number => (run % RUN_BASE) + NO_DATA;

/** Appends pixels of one class. */
export function addRun(runs: number[], level: number, length = 1): void {
  if (runs.length && runClass(runs[runs.length - 1]) === level) runs[runs.length - 1] += length * RUN_BASE;
  else runs.push(length * RUN_BASE + level - NO_DATA);
}

const CLASS_PIXELS = new Uint32Array(
  Uint8Array.from(
    DANGER_CLASSES.flatMap(({ color, opacity }) => [
      ...[1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16)),
      Math.round(opacity * 255),
    ]),
  ).buffer,
);

/** The danger classes of the Web Mercator square, `side` pixels wide, as runs in reading order. */
export class DangerGrid {
  private readonly ends: Uint32Array;

  constructor(
    readonly side: number,
    readonly runs: ArrayLike<number>,
  ) {
    let end = 0;
    this.ends = Uint32Array.from(runs, (run) => (end += runLength(run)));
  }

  /** The highest class in the box, or NO_DATA. */
  highestIn(box: Bbox): number {
    const pixelOf = (unit: number) => Math.max(0, Math.min(this.side - 1, Math.floor(unit * this.side)));
    let highest = NO_DATA;
    for (const [west, south, east, north] of splitBbox(box)) {
      for (let row = pixelOf(latToY(north)); row <= pixelOf(latToY(south)); row++) {
        const [first, last] = [west, east].map((lon) => this.runAt(row * this.side + pixelOf(lonToX(lon))));
        for (let run = first; run <= last; run++) highest = Math.max(highest, runClass(this.runs[run]));
      }
    }
    return highest;
  }

  /** Each coarse pixel takes the highest class that it covers, so that it never understates. */
  coarsened(side: number): DangerGrid {
    if (side >= this.side) return this;
    const step = this.side / side;
    const levels = new Int8Array(side * side).fill(NO_DATA);
    this.ends.forEach((end, run) => {
      const level = runClass(this.runs[run]);
      if (level === NO_DATA) return;
      for (let pixel = end - runLength(this.runs[run]); pixel < end; pixel += step - (pixel % step)) {
        const at = Math.floor(pixel / this.side / step) * side + Math.floor((pixel % this.side) / step);
        levels[at] = Math.max(levels[at], level);
      }
    });
    const runs: number[] = [];
    for (const level of levels) addRun(runs, level);
    return new DangerGrid(side, runs);
  }

  /** A tile as RGBA, transparent where there is no data. */
  paint({ z, x, y }: CellId): Uint8ClampedArray<ArrayBuffer> {
    const scale = this.side / (DANGER_TILE_PX * 2 ** z);
    const gridPixel = (tile: number, pixel: number) => Math.floor((tile * DANGER_TILE_PX + pixel + 0.5) * scale);
    const image = new Uint32Array(DANGER_TILE_PX ** 2);
    for (let row = 0; row < DANGER_TILE_PX; row++) {
      const rowStart = gridPixel(y, row) * this.side;
      let run = this.runAt(rowStart + gridPixel(x, 0));
      for (let column = 0; column < DANGER_TILE_PX; column++) {
        const pixel = rowStart + gridPixel(x, column);
        while (this.ends[run] <= pixel) run++;
        const level = runClass(this.runs[run]);
        if (level !== NO_DATA) image[row * DANGER_TILE_PX + column] = CLASS_PIXELS[level];
      }
    }
    return new Uint8ClampedArray(image.buffer);
  }

  private runAt(pixel: number): number {
    let [low, high] = [0, this.ends.length - 1];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.ends[middle] <= pixel) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
