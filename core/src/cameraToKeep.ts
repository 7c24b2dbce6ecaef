import { distanceKm, type LatLon } from './geo';
import { cellAt, MAX_CELL_ZOOM, xToLon, yToLat } from './grid';

export interface KeptCamera extends LatLon {
  zoom: number;
}

/** At this zoom a phone shows the whole of a smallest cell. */
export const NEIGHBOURHOOD_ZOOM = 9;
const NEAR_POSITION_KM = 30;

/** The view to reopen on. Near a position that the phone gave, it is only the grid cell, so as not to record it. */
export function cameraToKeep({ lat, lon, zoom }: KeptCamera, positions: readonly LatLon[]): KeptCamera {
  if (positions.every((near) => distanceKm(lat, lon, near.lat, near.lon) > NEAR_POSITION_KM)) return { lat, lon, zoom };
  const { x, y, z } = cellAt(lat, lon, MAX_CELL_ZOOM);
  return { lat: yToLat((y + 0.5) / 2 ** z), lon: xToLon((x + 0.5) / 2 ** z), zoom: Math.min(zoom, NEIGHBOURHOOD_ZOOM) };
}
