import type { Bbox, LatLon } from '@wildfire-map/core/geo';
import type { Scene } from './scene';

export interface Camera extends LatLon {
  zoom: number;
}

export type CameraCommand =
  | { kind: 'ease'; to: LatLon & { zoom?: number } }
  | { kind: 'fit'; box: Bbox; maxZoom?: number }
  | { kind: 'keepInSight'; point: LatLon };

/** The slices that changed. Their pieces carry a number in place of `data`; `cells` holds the numbers that are new. */
export interface SceneChange {
  slices: Partial<Record<keyof Scene, unknown>>;
  cells: Record<number, unknown>;
}

/** From the app to the page. `start` answers the page's `ready`, and holds the whole scene. */
export type AppMessage =
  | { type: 'start'; camera: Camera | null; change: SceneChange }
  | { type: 'scene'; change: SceneChange }
  | { type: 'camera'; command: CameraCommand };
