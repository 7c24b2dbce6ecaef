import { RADIANS_PER_DEGREE, splitBbox, type Bbox } from './geo';

/** A Web Mercator tile. The map asks for data by these alone. */
export interface CellId {
  z: number;
  x: number;
  y: number;
}

/** The smallest cell, about 39 km wide at the equator. No request names a finer area. */
export const MAX_CELL_ZOOM = 10;

/** A crowded cell is summarised in bins: the tiles this many levels below it, 64 by 64. */
export const BIN_DEPTH = 6;

export const MAX_LOADED_DETECTIONS = 50_000;
export const CLUSTER_RADIUS_PX = 60;
export const UNCLUSTERED_FROM_ZOOM = 12;

const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** 0 at the west edge of the world, 1 at the east. */
export const lonToX = (lon: number): number => lon / 360 + 0.5;

/** 0 at the north edge of the world, 1 at the south. The polar caps fall on those edges. */
export function latToY(lat: number): number {
  const sine = Math.sin(lat * RADIANS_PER_DEGREE);
  return clamp(0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI), 0, 1);
}

export const xToLon = (x: number): number => (x - 0.5) * 360;
export const yToLat = (y: number): number => Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE;

/** The column or row, at zoom `z`, of a world coordinate. */
export const tileIndex = (unit: number, z: number): number => clamp(Math.floor(unit * (1 << z)), 0, (1 << z) - 1);

export const cellAt = (lat: number, lon: number, z: number): CellId => ({
  z,
  x: tileIndex(lonToX(lon), z),
  y: tileIndex(latToY(lat), z),
});

export const cellKey = ({ z, x, y }: CellId): string => `${z}/${x}/${y}`;

export function cellBbox({ z, x, y }: CellId): Bbox {
  const side = 2 ** z;
  return [xToLon(x / side), yToLat((y + 1) / side), xToLon((x + 1) / side), yToLat(y / side)];
}

/** The cell at the coarser (or same) zoom `z` that holds `cell`. */
export const ancestorOf = (cell: CellId, z: number): CellId => ({
  z,
  x: cell.x >> (cell.z - z),
  y: cell.y >> (cell.z - z),
});

export const childrenOf = ({ z, x, y }: CellId): CellId[] =>
  [0, 1, 2, 3].map((quarter) => ({ z: z + 1, x: 2 * x + (quarter & 1), y: 2 * y + (quarter >> 1) }));

export function cellHolds(outer: CellId, inner: CellId): boolean {
  const depth = inner.z - outer.z;
  return depth >= 0 && inner.x >> depth === outer.x && inner.y >> depth === outer.y;
}

/** One level above the map's own tiles: a phone needs at most four cells, and a bin is 16 to 32 px wide. */
export const cellZoomFor = (mapZoom: number): number => clamp(Math.floor(mapZoom) - 1, 0, MAX_CELL_ZOOM);

/** Every cell at zoom `z` that the box touches, once each. */
export function cellsCovering(box: Bbox, z: number): CellId[] {
  const cells = new Map<string, CellId>();
  for (const [west, south, east, north] of splitBbox(box)) {
    const first = cellAt(north, west, z);
    const last = cellAt(south, east, z);
    for (let y = first.y; y <= last.y; y++) {
      for (let x = first.x; x <= last.x; x++) cells.set(cellKey({ z, x, y }), { z, x, y });
    }
  }
  return [...cells.values()];
}
