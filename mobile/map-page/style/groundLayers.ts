import type { ExpressionSpecification, FillLayerSpecification, LayerSpecification } from 'maplibre-gl';
import { byZoom, kindIs, shapeIs, TILES } from './expressions';
import type { MapColors } from './mapColors';
import { OUTLINE_BORDERS, OUTLINE_LAND } from './outlineSources';

const GREEN_KINDS = ['forest', 'wood', 'park', 'nature_reserve', 'scrub', 'grass', 'garden', 'golf_course'];

const area = (
  id: string,
  layer: string,
  filter: ExpressionSpecification | true,
  color: string,
  opacity: number | ExpressionSpecification = 1,
): FillLayerSpecification => ({
  id,
  type: 'fill',
  source: TILES,
  'source-layer': layer,
  filter: ['all', shapeIs('Polygon'), filter],
  paint: { 'fill-color': color, 'fill-opacity': opacity },
});

/** Beneath everything. Wherever a tile has arrived, it hides these. */
export const outlineLayers = (colors: MapColors): LayerSpecification[] => [
  { id: 'background', type: 'background', paint: { 'background-color': colors.sea } },
  { id: OUTLINE_LAND, type: 'fill', source: OUTLINE_LAND, paint: { 'fill-color': colors.land } },
  {
    id: OUTLINE_BORDERS,
    type: 'line',
    source: OUTLINE_BORDERS,
    paint: { 'line-color': colors.border, 'line-width': 0.7 },
  },
];

/** The standard map's surfaces. The ocean goes under the land, because the embedded tiles' ocean is a plain square. */
export const groundLayers = (colors: MapColors): LayerSpecification[] => [
  area('ocean', 'water', kindIs('ocean'), colors.sea),
  area('earth', 'earth', true, colors.land),
  area('ice', 'landcover', kindIs('glacier'), colors.ice, byZoom({ 7: 1, 10: 0 })),
  // These shapes are too generous to be trusted close in.
  area('urban-areas', 'landcover', kindIs('urban_area'), colors.builtUp, byZoom({ 7: 1, 9.5: 0 })),
  area('built-up', 'landuse', kindIs('residential', 'commercial', 'industrial', 'pier'), colors.builtUp, 0.6),
  area('green', 'landuse', kindIs(...GREEN_KINDS), colors.green),
  area('lakes', 'water', ['!', kindIs('ocean')], colors.sea),
  { ...area('buildings', 'buildings', kindIs('building'), colors.building), minzoom: 13 },
];

/** Coarse imagery turns to a blur close in, so the map's own shores are drawn over it. */
export const shoreLayers = (colors: MapColors): LayerSpecification[] => [
  area('lakes', 'water', ['!', kindIs('ocean')], colors.sea, byZoom({ 5: 0, 7: 0.7 })),
  {
    id: 'coast',
    type: 'line',
    source: TILES,
    'source-layer': 'earth',
    minzoom: 5,
    paint: { 'line-color': colors.river, 'line-width': 1, 'line-opacity': byZoom({ 5: 0, 7: 1 }) },
  },
];
