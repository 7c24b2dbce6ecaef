import type { Piece } from '@wildfire-map/core/cells/piece';
import type { Bbox } from '@wildfire-map/core/geo';
import { cellKey, cellsCovering, cellZoomFor } from '@wildfire-map/core/grid';
import type { BurnedList } from '@wildfire-map/core/models/burnedArea';
import { burnedCellSchema, type BurnedCell } from '@wildfire-map/core/models/burnedCell';
import type { SourceStatus } from '@wildfire-map/core/models/status';
import type { TestBackend } from '../startTestBackend';

export const servedIds = async (served: TestBackend, query = ''): Promise<string[]> =>
  (await served.json<BurnedList>(`/burned${query}`)).features.map(({ id }) => id).sort();

export const sourceNamed = (served: TestBackend, id: string): SourceStatus | undefined =>
  served.backend.status().sources.find((source) => source.id === id);

/** The cells that the app would ask for, and their size on the wire, headers included. */
export async function loadBurnedView(
  served: TestBackend,
  view: Bbox,
  mapZoom: number,
): Promise<{ pieces: Piece<BurnedCell>[]; bytes: number }> {
  const pieces: Piece<BurnedCell>[] = [];
  let bytes = 0;
  for (const cell of cellsCovering(view, cellZoomFor(mapZoom))) {
    const response = await served.get(`/cells/burned/${cellKey(cell)}`);
    bytes += Number(response.headers.get('content-length')) + JSON.stringify([...response.headers]).length;
    pieces.push({ cell, area: cell, data: burnedCellSchema.parse(await response.json()) });
  }
  return { pieces, bytes };
}
