import type { ExpressionSpecification } from 'maplibre-gl';

export const TILES = 'base-map';

export const kindIs = (...kinds: string[]): ExpressionSpecification => ['in', ['get', 'kind'], ['literal', kinds]];

export const shapeIs = (shape: 'Point' | 'LineString' | 'Polygon'): ExpressionSpecification => [
  'in',
  ['geometry-type'],
  ['literal', [shape, `Multi${shape}`]],
];

/** A value for each zoom, blended in between. */
export const byZoom = (values: Record<number, number | ExpressionSpecification>, base = 1): ExpressionSpecification => [
  'interpolate',
  ['exponential', base],
  ['zoom'],
  ...Object.entries(values)
    .sort(([a], [b]) => Number(a) - Number(b))
    .flatMap(([zoom, value]) => [Number(zoom), value]),
];

/** Tiles count `min_zoom` in tiles of 256 px, so a feature is due one level sooner on this map. */
export const IS_DUE: ExpressionSpecification = ['<=', ['coalesce', ['get', 'min_zoom'], 0], ['+', ['zoom'], 1]];
