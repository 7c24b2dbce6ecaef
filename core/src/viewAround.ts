import { wrapBbox, type Bbox, type LatLon } from './geo';
import { latToY, lonToX, xToLon, yToLat } from './grid';

const WORLD_PX_AT_ZOOM_0 = 512;

/** The box that a map of this size shows under a camera. */
export function viewAround({ lat, lon, zoom }: LatLon & { zoom: number }, width: number, height: number): Bbox {
  const [across, down] = [width, height].map((pixels) => pixels / 2 / (WORLD_PX_AT_ZOOM_0 * 2 ** zoom));
  const [x, y] = [lonToX(lon), latToY(lat)];
  return wrapBbox([xToLon(x - across), yToLat(y + down), xToLon(x + across), yToLat(y - down)]);
}
