import { cellKey, type CellId } from '@wildfire-map/core/grid';
import type { Map as MapLibre } from 'maplibre-gl';

/** What MapLibre adds to the error of a tile. */
export interface TileFailure {
  sourceId: string;
  tile?: { tileID: { canonical: CellId } };
}

/** More than any screen shows. MapLibre itself asks again for a tile that has been out of view. */
const REMEMBERED = 256;

/** MapLibre never asks again for a tile that failed while it stays in view. */
export class FailedTiles {
  private readonly bySource = new Map<string, Map<string, CellId>>();

  constructor(private readonly map: MapLibre) {}

  note({ sourceId, tile }: TileFailure): void {
    if (!tile) return;
    const { z, x, y } = tile.tileID.canonical;
    const tiles = this.bySource.get(sourceId) ?? new Map<string, CellId>();
    const key = cellKey({ z, x, y });
    tiles.delete(key);
    tiles.set(key, { z, x, y });
    const [oldest] = tiles.keys();
    if (tiles.size > REMEMBERED) tiles.delete(oldest);
    this.bySource.set(sourceId, tiles);
  }

  retry(): void {
    for (const [id, tiles] of this.bySource) {
      const type = this.map.getSource(id)?.type;
      // Refreshing a whole vector source leaves its failed tiles loading for ever, so those are named.
      if (type) this.map.refreshTiles(id, type === 'vector' ? [...tiles.values()] : undefined);
    }
    this.bySource.clear();
  }
}
