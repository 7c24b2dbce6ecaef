import { DANGER_TILE_PX } from '@wildfire-map/core/danger/DangerGrid';
import type { LayerSpecification } from 'maplibre-gl';
import { groundLook } from '../marks/markLook';
import { DANGER_PROTOCOL, keepOverview } from './loadDangerTile';
import type { Overlay } from './Overlay';

/** Purple alone is hard to see on the highest classes, so burned areas get a rim beneath them. */
const burnedRims = (color: string): LayerSpecification[] => [
  {
    id: 'danger-burned-edge',
    type: 'line',
    source: 'burned',
    filter: ['==', ['geometry-type'], 'LineString'],
    layout: { 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': ['interpolate', ['linear'], ['zoom'], 6, 3, 13, 4.5] },
  },
  {
    id: 'danger-burned-mark',
    type: 'circle',
    source: 'burned',
    filter: ['all', ['==', ['geometry-type'], 'Point'], ['<', ['zoom'], ['get', 'until']]],
    paint: {
      'circle-color': color,
      'circle-radius': [
        'interpolate',
        ['linear'],
        ['zoom'],
        0,
        ['+', ['*', ['get', 'radius'], 0.5], 2],
        5,
        ['+', ['get', 'radius'], 2],
      ],
    },
  },
];

export const dangerOverlay: Overlay = {
  name: 'danger',
  inputs: ({ danger, burned }) => [danger, !burned],
  style({ look, danger, burned }) {
    if (!danger) return null;
    keepOverview(danger.overview);
    const tiles = [`${DANGER_PROTOCOL}://{z}/{x}/{y} ${look.backendUrl}${danger.layer}`];
    return {
      sources: { danger: { type: 'raster', tiles, tileSize: DANGER_TILE_PX, maxzoom: danger.maxZoom } },
      layers: [
        {
          id: 'danger',
          type: 'raster',
          source: 'danger',
          // Smoothing or fading would show colours that are in no class.
          paint: { 'raster-resampling': 'nearest', 'raster-fade-duration': 0 },
        },
        ...(burned ? burnedRims(groundLook(look).casing) : []),
      ],
    };
  },
};
