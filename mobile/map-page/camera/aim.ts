import type { CameraCommand } from '../bridge/appMessage';
import type { Insets } from '../bridge/scene';
import {
  centreOf,
  clamp,
  TILE_PX,
  toScreen,
  toWorld,
  toWorldBox,
  worldPx,
  type Size,
  type Viewport,
  type WorldBox,
  type XY,
} from './viewport';

export const MAX_ZOOM = 16;
const DEFAULT_FIT_ZOOM = 13;
/** Room for a badge or the selection ring at the edge of the clear area. */
const MARGIN_PX = 36;

/** Far enough out for the whole world to fit, whatever the rounding. MapLibre goes no lower than -2. */
export const minZoomFor = ({ width, height }: Size): number =>
  Math.max(-2, Math.log2(Math.min(width, height) / TILE_PX) - 1e-6);

/** Lets the poles come a little way in, so that the far north and south can be brought out from under the bars. */
export function keepOnWorld(view: Viewport): Viewport {
  const zoom = clamp(view.zoom, minZoomFor(view), MAX_ZOOM);
  const margin = Math.min(0.5, view.height / 2 / worldPx(zoom)) / 2;
  return { ...view, zoom, y: clamp(view.y, margin, 1 - margin) };
}

/** One direction of the screen, less the insets and the margin. Insets that leave nothing give a line. */
function clearSpan(size: number, before: number, after: number): [from: number, to: number] {
  const [from, to] = [before + MARGIN_PX, size - after - MARGIN_PX];
  const middle = clamp((from + to) / 2, 0, size);
  return from < to ? [from, to] : [middle, middle];
}

function clearArea({ width, height }: Size, insets: Insets): WorldBox {
  const [left, right] = clearSpan(width, insets.left, insets.right);
  const [top, bottom] = clearSpan(height, insets.top, insets.bottom);
  return { left, top, right, bottom };
}

function placeAt(view: Viewport, place: XY, pixel: XY, wantedZoom: number): Viewport {
  const zoom = clamp(wantedZoom, minZoomFor(view), MAX_ZOOM);
  const scale = worldPx(zoom);
  const x = place.x - (pixel.x - view.width / 2) / scale;
  return keepOnWorld({ ...view, zoom, x, y: place.y - (pixel.y - view.height / 2) / scale });
}

/** The zoom at which a box just fills the clear area. Infinite for a point. */
export function zoomToFit(box: WorldBox, size: Size, insets: Insets): number {
  const clear = clearArea(size, insets);
  const across = Math.max(MARGIN_PX, clear.right - clear.left) / (box.right - box.left);
  const down = Math.max(MARGIN_PX, clear.bottom - clear.top) / Math.abs(box.bottom - box.top);
  return Math.log2(Math.min(across, down) / TILE_PX);
}

/** The view that a command asks for. */
export function aim(command: CameraCommand, view: Viewport, insets: Insets): Viewport {
  const clear = clearArea(view, insets);
  switch (command.kind) {
    case 'ease':
      return placeAt(view, toWorld(command.to), centreOf(clear), command.to.zoom ?? view.zoom);
    case 'fit': {
      const box = toWorldBox(command.box);
      const zoom = Math.min(zoomToFit(box, view, insets), command.maxZoom ?? DEFAULT_FIT_ZOOM);
      return placeAt(view, centreOf(box), centreOf(clear), zoom);
    }
    case 'keepInSight': {
      const place = toWorld(command.point);
      const { x, y } = toScreen(view, place);
      const inSight = { x: clamp(x, clear.left, clear.right), y: clamp(y, clear.top, clear.bottom) };
      return inSight.x === x && inSight.y === y ? view : placeAt(view, place, inSight, view.zoom);
    }
  }
}
