import { burnsInView, type BurnGroup, type MapBurn } from '@wildfire-map/core/cells/burnedPiece';
import type { Piece } from '@wildfire-map/core/cells/piece';
import { WORLD, type LatLon } from '@wildfire-map/core/geo';
import type { BurnedCell } from '@wildfire-map/core/models/burnedCell';
import { moveCamera, openSheet, useMapStore } from '@/hooks/useMapStore';
import type { OverlayTap } from '@/map-page/bridge/pageMessage';

/** Close enough for a burn of one hectare to show its shape. */
const CLOSEST_FIT_ZOOM = 14;

/** Opens a burned area's sheet, or zooms in on a group. */
export function chooseBurn(chosen: MapBurn | BurnGroup, at: LatLon = chosen): void {
  if ('count' in chosen) moveCamera({ kind: 'fit', box: chosen.bbox });
  else openSheet({ kind: 'burned', burn: chosen, at: { lat: at.lat, lon: at.lon } });
}

export function tapBurn(pieces: readonly Piece<BurnedCell>[], tap: OverlayTap): void {
  const chosen = burnsInView(pieces, WORLD).find(({ id }) => id === tap.id);
  if (chosen) chooseBurn(chosen, tap);
}

export const showWholeBurn = (burn: MapBurn): void =>
  useMapStore.setState(({ sheet }) => ({
    sheet: sheet?.kind === 'burned' ? { ...sheet, at: null } : sheet,
    listOpen: false,
    cameraRequest: { kind: 'fit', box: burn.bbox, maxZoom: CLOSEST_FIT_ZOOM },
  }));
