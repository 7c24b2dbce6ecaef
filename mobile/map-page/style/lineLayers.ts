import { APPROXIMATE_PAST_ZOOM } from '@wildfire-map/core/baseMap';
import type { ExpressionSpecification, LineLayerSpecification } from 'maplibre-gl';
import { byZoom, kindIs, shapeIs, TILES } from './expressions';
import type { MapColors } from './mapColors';

type Paint = NonNullable<LineLayerSpecification['paint']>;

const line = (id: string, layer: string, filter: ExpressionSpecification, paint: Paint): LineLayerSpecification => ({
  id,
  type: 'line',
  source: TILES,
  'source-layer': layer,
  filter: ['all', shapeIs('LineString'), filter],
  layout: { 'line-join': 'round' },
  paint,
});

/** A line that may be a kilometre off turns into a wide, faint smear close in, so that nobody reads a side from it. */
function stroke(color: string, widths: Record<number, number>, approximate: boolean, opacity = 1): Paint {
  if (!approximate) return { 'line-color': color, 'line-width': byZoom(widths, 1.4), 'line-opacity': opacity };
  const [sharp, soft] = [APPROXIMATE_PAST_ZOOM, APPROXIMATE_PAST_ZOOM + 2];
  const sharpWidths = Object.fromEntries(Object.entries(widths).filter(([zoom]) => Number(zoom) <= sharp));
  return {
    'line-color': color,
    'line-width': byZoom({ ...sharpWidths, [soft]: 12, [soft + 3]: 40 }, 1.4),
    'line-blur': byZoom({ [sharp]: 0, [soft]: 10, [soft + 3]: 34 }, 1.4),
    'line-opacity': byZoom({ [sharp]: opacity, [soft]: opacity * 0.55 }),
  };
}

const HIGHWAY_WIDTHS = { 4: 0.4, 7: 1, 10: 2, 14: 5, 18: 22 };

export const faintMainRoads = (colors: MapColors, approximate: boolean): LineLayerSpecification[] => [
  line('highways', 'roads', kindIs('highway'), stroke(colors.highway, HIGHWAY_WIDTHS, approximate, 0.5)),
];

export function roadsAndRivers(colors: MapColors, approximate: boolean): LineLayerSpecification[] {
  const drawn = (color: string, widths: Record<number, number>): Paint => stroke(color, widths, approximate);
  return [
    line('rivers', 'water', kindIs('river', 'canal'), drawn(colors.river, { 3: 0.4, 7: 1, 10: 1.8, 18: 10 })),
    line('streams', 'water', kindIs('stream'), drawn(colors.river, { 10: 0.3, 18: 3 })),
    line('paths', 'roads', kindIs('path', 'rail'), {
      ...drawn(colors.road, { 10: 0.4, 18: 2 }),
      'line-dasharray': [3, 2],
    }),
    line('streets', 'roads', kindIs('minor_road'), drawn(colors.street, { 7: 0.4, 10: 0.9, 14: 1.6, 18: 12 })),
    line('main-roads', 'roads', kindIs('major_road'), drawn(colors.road, { 5: 0.4, 7: 0.7, 10: 1.4, 14: 3.5, 18: 18 })),
    line('highways', 'roads', kindIs('highway'), drawn(colors.highway, HIGHWAY_WIDTHS)),
  ];
}

export const borderLayers = (colors: MapColors): LineLayerSpecification[] => [
  line('state-borders', 'boundaries', kindIs('region', 'macroregion'), {
    'line-color': colors.stateBorder,
    'line-width': byZoom({ 3: 0.5, 8: 1 }),
    'line-dasharray': [4, 2],
  }),
  line('borders', 'boundaries', ['<=', ['coalesce', ['get', 'kind_detail'], 9], 2], {
    'line-color': colors.border,
    'line-width': byZoom({ 0: 0.4, 4: 0.9, 10: 1.6 }),
  }),
];
