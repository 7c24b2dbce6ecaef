import { ancestorOf, BIN_DEPTH, cellHolds, cellKey, childrenOf, type CellId } from '../grid';
import type { Piece } from './piece';

/** A cell whose reply is at hand. */
export interface HeldCell<Data> {
  cell: CellId;
  data: Data;
  /** The backend has lately confirmed it. */
  current: boolean;
}

/** Whether a cell's reply says all that a finer cell would about `area`, which lies inside it. */
export type IsDetailed<Data> = (data: Data, cell: CellId, area: CellId) => boolean;

export interface Cover<Data> {
  /** Their areas never overlap. */
  pieces: Piece<Data>[];
  /** The cells to ask for, and to keep up to date. */
  wanted: CellId[];
  /** Targets drawn from a coarser summary than the view calls for. */
  coarse: CellId[];
  /** Targets with a part that nothing covers. */
  missing: CellId[];
}

/**
 * Chooses what to draw over `targets`, the cells of a view, all of one zoom. Each takes, in this order: a current
 * cell that says all there is to say about it; its own older reply; finer cells; the nearest coarser one.
 * The result depends only on what is held, so the order in which replies came cannot matter.
 */
export function planCover<Data>(targets: CellId[], held: HeldCell<Data>[], isDetailed: IsDetailed<Data>): Cover<Data> {
  const finestFirst = [...held].sort((a, b) => Number(b.current) - Number(a.current) || b.cell.z - a.cell.z);
  const wanted = new Map<string, CellId>();
  const pieces: Piece<Data>[] = [];
  /** Pieces from so far above that their smallest part is larger than the area that they stand in for. */
  const oversized: { target: CellId; piece: Piece<Data> }[] = [];
  const coarse = new Set<CellId>();
  const missing = new Set<CellId>();

  const describes = ({ cell, data }: HeldCell<Data>, area: CellId) =>
    cellHolds(cell, area) && (cell.z === area.z || isDetailed(data, cell, area));

  function standIn(target: CellId, area: CellId, candidates: HeldCell<Data>[]): void {
    const above = candidates.find(({ cell }) => cellHolds(cell, area));
    // Old detail must not hide the fires that a current summary knows of.
    const below = candidates.filter(
      ({ cell, current }) => cell.z > area.z && cellHolds(area, cell) && (current || !above?.current),
    );
    const canSplit = !above || (above.cell.z < target.z && area.z < above.cell.z + BIN_DEPTH);
    if (below.length && canSplit) {
      const rest = above ? [above, ...below] : below;
      for (const child of childrenOf(area)) {
        const own = below.find(({ cell }) => cell.z === child.z && cellHolds(cell, child));
        if (own) pieces.push({ cell: child, area: child, data: own.data });
        else standIn(target, child, rest);
      }
    } else if (!above) {
      missing.add(target);
    } else {
      const { cell, data } = above;
      if (area.z <= cell.z + BIN_DEPTH || describes(above, area)) pieces.push({ cell, area, data });
      else oversized.push({ target, piece: { cell, area: ancestorOf(area, cell.z + BIN_DEPTH), data } });
      if (!describes(above, area)) coarse.add(target);
    }
  }

  for (const target of targets) {
    const source = finestFirst.find((candidate) => describes(candidate, target));
    const cell = source?.current ? source.cell : target;
    wanted.set(cellKey(cell), cell);
    if (source) pieces.push({ cell: source.cell, area: target, data: source.data });
    else standIn(target, target, finestFirst);
  }

  // A summary cannot be cut, so it is drawn only where no better piece lies in its bin.
  for (const { target, piece } of oversized.sort((a, b) => b.piece.area.z - a.piece.area.z)) {
    if (pieces.some(({ area }) => cellHolds(area, piece.area))) continue;
    if (pieces.some(({ area }) => cellHolds(piece.area, area))) missing.add(target);
    else pieces.push(piece);
  }
  return { pieces, wanted: [...wanted.values()], coarse: [...coarse], missing: [...missing] };
}
