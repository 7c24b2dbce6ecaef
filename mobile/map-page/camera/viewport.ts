import { wrapBbox, wrapLon, type Bbox, type LatLon } from '@wildfire-map/core/geo';
import { latToY, lonToX, xToLon, yToLat } from '@wildfire-map/core/grid';

/** A place in the world, 0 to 1 each way, or on the screen, in pixels. */
export interface XY {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** What the screen shows, by its centre. North is always up and the map flat, so projecting is a scale and a shift. */
export interface Viewport extends XY, Size {
  zoom: number;
}

/** `right` passes 1 where the box crosses the antimeridian. */
export interface WorldBox {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const TILE_PX = 512;

export const worldPx = (zoom: number): number => TILE_PX * 2 ** zoom;

export const clamp = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** How far east `to` is of `from`, the short way round the world. */
export const eastOf = (from: number, to: number): number => to - from - Math.round(to - from);

export const toWorld = ({ lat, lon }: LatLon): XY => ({ x: lonToX(lon), y: latToY(lat) });

export const toLatLon = ({ x, y }: XY): LatLon => ({ lat: yToLat(y), lon: wrapLon(xToLon(x)) });

export const toBbox = ({ left, top, right, bottom }: WorldBox): Bbox =>
  wrapBbox([xToLon(left), yToLat(bottom), xToLon(right), yToLat(top)]);

export const toWorldBox = ([west, south, east, north]: Bbox): WorldBox => ({
  left: lonToX(west),
  top: latToY(north),
  right: lonToX(east) + (west > east ? 1 : 0),
  bottom: latToY(south),
});

/** Where the copy of a place that is nearest to the centre falls on the screen. */
export function toScreen(view: Viewport, place: XY): XY {
  const scale = worldPx(view.zoom);
  return { x: view.width / 2 + eastOf(view.x, place.x) * scale, y: view.height / 2 + (place.y - view.y) * scale };
}

export function bboxOf({ x, y, zoom, width, height }: Viewport): Bbox {
  const across = width / 2 / worldPx(zoom);
  const down = height / 2 / worldPx(zoom);
  return toBbox({ left: x - across, top: y - down, right: x + across, bottom: y + down });
}

/** The box round some places that lie within half a world of the first. */
export function boxAround(places: readonly XY[]): WorldBox {
  const [first] = places;
  const box = { left: first.x, top: first.y, right: first.x, bottom: first.y };
  for (const place of places) {
    const x = first.x + eastOf(first.x, place.x);
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x);
    box.top = Math.min(box.top, place.y);
    box.bottom = Math.max(box.bottom, place.y);
  }
  return box;
}

export const centreOf = ({ left, top, right, bottom }: WorldBox): XY => ({
  x: (left + right) / 2,
  y: (top + bottom) / 2,
});
