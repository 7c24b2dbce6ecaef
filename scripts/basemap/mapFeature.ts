import type { Geometry } from 'geojson';

/** Something to draw, with the layer and properties that Protomaps' version 4 schema gives it. */
export interface MapFeature {
  layer: 'earth' | 'water' | 'landcover' | 'boundaries' | 'roads' | 'places';
  /** The first zoom whose tiles hold it. The deepest tiles also hold whatever is due later. */
  fromZoom: number;
  /** The last, where a finer shape takes over. */
  toZoom?: number;
  geometry: Geometry;
  properties: Record<string, string | number>;
}

/** Only the names that differ, since a label falls back on `name`. */
export function nameProperties(english: string | null, french?: string | null): Record<string, string> {
  if (!english) return {};
  return french && french !== english ? { name: english, 'name:fr': french } : { name: english };
}

/** `min_zoom` counts in tiles of 256 px, so it is one more than the zoom of this map. */
export const dueAt = (zoom: number): { min_zoom: number } => ({ min_zoom: zoom + 1 });
