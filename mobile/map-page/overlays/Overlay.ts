import type {
  GeoJSONSource,
  GeoJSONSourceSpecification,
  LayerSpecification,
  Map as MapLibre,
  SourceSpecification,
} from 'maplibre-gl';
import type { Scene } from '../bridge/scene';

export interface OverlayStyle {
  sources: Record<string, SourceSpecification>;
  /** Drawn over land and water, under roads and labels. */
  layers: LayerSpecification[];
  /** Drawn over the labels, still under the detections. */
  topLayers?: LayerSpecification[];
}

export type GeoData = Exclude<Parameters<GeoJSONSource['setData']>[0], string>;

/** Something drawn between the base map and the detections. List it in `overlays.ts`. */
export interface Overlay {
  name: string;
  /** It shows only where clustering is off, so its data is not worked out before the map gets there. */
  closeUpOnly?: boolean;
  /** What `style` and `data` read from the scene. They run again when one of these values changes, or the look. */
  inputs(scene: Scene): unknown[];
  /** Null draws nothing. Only what differs from the last result is touched. Leave GeoJSON sources empty here. */
  style(scene: Scene): OverlayStyle | null;
  /** The features of its GeoJSON sources, by source id. An object that was returned last time is not loaded again. */
  data?(scene: Scene): Record<string, GeoData>;
  /** The id of its feature under a tap that hit no detection. */
  featureAt?(map: MapLibre, point: { x: number; y: number }): string | null;
}

export const EMPTY_SOURCE: GeoJSONSourceSpecification = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] },
};
