import { EMBEDDED_BASE_MAP, type BaseMap } from '@wildfire-map/core/baseMap';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { TILES } from './expressions';
import { groundLayers, outlineLayers, shoreLayers } from './groundLayers';
import { labelLayers } from './labelLayers';
import { borderLayers, faintMainRoads, roadsAndRivers } from './lineLayers';
import { MAP_COLORS } from './mapColors';
import { outlineSources } from './outlineSources';

/** Layers added before this one lie over the ground, and under roads, rivers, borders and labels. */
export const OVERLAYS_BEFORE_LAYER = 'references';

const IMAGERY = 'imagery';

export interface BaseStyleOptions {
  backendUrl: string;
  mapStyle: 'standard' | 'satellite' | 'hybrid';
  theme: 'light' | 'dark';
  language: 'en' | 'fr';
  /** The reply of `/basemap/meta`, once there is one. */
  baseMap?: BaseMap | null;
}

/** The base map. It names nothing to fetch but tiles, so it loads with no network. */
export function baseStyle({ backendUrl, mapStyle, theme, language, baseMap }: BaseStyleOptions): StyleSpecification {
  const { approximate, map, imagery } = baseMap ?? EMBEDDED_BASE_MAP;
  const colors = MAP_COLORS[mapStyle === 'standard' ? theme : 'imagery'];
  const sources: StyleSpecification['sources'] = {
    ...outlineSources(language),
    [TILES]: { type: 'vector', tiles: [`${backendUrl}/basemap/map/${map.id}/{z}/{x}/{y}`], maxzoom: map.maxZoom },
  };
  const ground: LayerSpecification[] = outlineLayers(colors);
  if (mapStyle === 'standard') {
    ground.push(...groundLayers(colors));
  } else {
    const tiles = [`${backendUrl}/basemap/imagery/${imagery.id}/{z}/{x}/{y}`];
    sources[IMAGERY] = { type: 'raster', tiles, maxzoom: imagery.maxZoom, tileSize: imagery.tileSize };
    // Dimmed a little, so that fire colours stand out over desert.
    const paint = { 'raster-brightness-max': theme === 'dark' ? 0.7 : 0.9, 'raster-saturation': -0.15 };
    ground.push({ id: IMAGERY, type: 'raster', source: IMAGERY, paint });
    if (imagery.id === EMBEDDED_BASE_MAP.imagery.id) ground.push(...shoreLayers(colors));
  }

  const mainOnly = mapStyle === 'satellite';
  return {
    version: 8,
    sources,
    layers: [
      ...ground,
      { id: OVERLAYS_BEFORE_LAYER, type: 'background', layout: { visibility: 'none' } },
      ...(mainOnly ? faintMainRoads : roadsAndRivers)(colors, approximate),
      ...borderLayers(colors),
      ...labelLayers(colors, language, mainOnly),
    ],
  };
}
