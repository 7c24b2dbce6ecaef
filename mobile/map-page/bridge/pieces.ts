import type { Piece } from '@wildfire-map/core/cells/piece';

export const piecesOf = <Data>(slice: unknown): readonly Piece<Data>[] | undefined =>
  (slice as { pieces?: readonly Piece<Data>[] } | null)?.pieces;

/** The same slice with each piece's data swapped for something else. A slice without pieces is returned as it is. */
export function swapPieceData<From, To>(slice: unknown, swap: (data: From) => To): unknown {
  const pieces = piecesOf<From>(slice);
  if (!pieces) return slice;
  return { ...(slice as object), pieces: pieces.map(({ cell, area, data }) => ({ cell, area, data: swap(data) })) };
}
