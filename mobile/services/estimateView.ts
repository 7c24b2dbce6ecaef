import { Dimensions } from 'react-native';
import type { Camera, CameraCommand } from '@/map-page/bridge/appMessage';
import type { MapView } from '@/map-page/bridge/pageMessage';
import { aim } from '@/map-page/camera/aim';
import { bboxOf, toLatLon, toWorld } from '@/map-page/camera/viewport';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** What the map page would report from a camera, after a command. For when it has not started, or cannot. */
export function estimateView(camera: Camera, command?: CameraCommand): MapView {
  const { width, height } = Dimensions.get('window');
  const from = { ...toWorld(camera), zoom: camera.zoom, width, height };
  const to = command ? aim(command, from, NO_INSETS) : from;
  return { ...toLatLon(to), zoom: to.zoom, bbox: bboxOf(to), settled: command !== undefined };
}
