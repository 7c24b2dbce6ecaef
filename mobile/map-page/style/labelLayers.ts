import type { ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { byZoom, IS_DUE, kindIs, shapeIs, TILES } from './expressions';
import type { MapColors } from './mapColors';
import { COUNTRY_NAMES } from './outlineSources';

const MEDIUM = ['Montserrat Medium'];
const BOLD = ['Montserrat Bold'];

/** The tiles' `population_rank` from 100,000 people. */
const CITY_RANK = 9;

type Layout = NonNullable<SymbolLayerSpecification['layout']>;

const rank: ExpressionSpecification = ['coalesce', ['get', 'population_rank'], 0];
const isCity: ExpressionSpecification = ['any', ['>=', rank, CITY_RANK], ['==', ['get', 'capital'], 'yes']];

/** In drawing order. A later label takes its place first, so cities win over towns. */
export function labelLayers(colors: MapColors, language: 'en' | 'fr', mainOnly: boolean): SymbolLayerSpecification[] {
  const ink = (color: string) => ({ 'text-color': color, 'text-halo-color': colors.halo, 'text-halo-width': 1.3 });
  const label = (
    id: string,
    layer: string,
    filters: ExpressionSpecification[],
    color: string,
    layout: Layout,
  ): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    source: TILES,
    'source-layer': layer,
    filter: ['all', IS_DUE, ...filters],
    layout: {
      'text-field': ['coalesce', ['get', `name:${language}`], ['get', 'name:en'], ['get', 'name']],
      'text-font': MEDIUM,
      'text-size': 11,
      'text-max-width': 8,
      ...layout,
    },
    paint: ink(color),
  });
  const alongLine: Layout = { 'symbol-placement': 'line', 'symbol-spacing': 400, 'text-max-angle': 30 };
  const capitals: Layout = { 'text-transform': 'uppercase', 'text-letter-spacing': 0.08 };
  const settlement: Layout = { 'symbol-sort-key': ['-', ['coalesce', ['get', 'min_zoom'], 0], ['/', rank, 20]] };

  const waterNames = label(
    'water-names',
    'water',
    [shapeIs('Point'), kindIs('ocean', 'sea', 'lake', 'bay')],
    colors.waterName,
    {
      'text-letter-spacing': 0.06,
      'text-max-width': 6,
    },
  );
  const lesser: SymbolLayerSpecification[] = [
    {
      ...label('river-names', 'water', [shapeIs('LineString'), kindIs('river')], colors.waterName, alongLine),
      minzoom: 7,
    },
    {
      ...label('road-names', 'roads', [kindIs('highway', 'major_road', 'minor_road')], colors.town, alongLine),
      minzoom: 13,
    },
    { ...waterNames, paint: { 'text-color': colors.waterName } },
    label('districts', 'places', [kindIs('neighbourhood', 'macrohood')], colors.country, {
      ...capitals,
      'text-size': 10,
    }),
    {
      ...label('states', 'places', [kindIs('region')], colors.country, { ...capitals, 'text-size': 10 }),
      minzoom: 3,
      maxzoom: 7,
    },
    label('towns', 'places', [kindIs('locality'), ['!', isCity]], colors.town, {
      ...settlement,
      'text-size': byZoom({ 6: 11, 12: ['case', ['>=', rank, 6], 14, 12.5] }),
      'text-padding': 5,
    }),
  ];
  const countries = (id: string, minzoom: number, maxzoom: number, layout?: Layout): SymbolLayerSpecification => ({
    id,
    type: 'symbol',
    source: COUNTRY_NAMES,
    minzoom,
    maxzoom,
    filter: ['<=', ['get', 'zoom'], ['+', ['zoom'], 0.5]],
    layout: {
      ...capitals,
      'text-field': ['get', 'name'],
      'text-font': BOLD,
      'text-size': byZoom({ 1: 9, 5: 13 }),
      'text-max-width': 7,
      'text-padding': 4,
      'symbol-sort-key': ['get', 'rank'],
      ...layout,
    },
    paint: ink(colors.country),
  });
  const main: SymbolLayerSpecification[] = [
    // From zoom 4 a country's name steps aside for its cities; farther out, they give way to it.
    countries('countries-near', 4, 8, { 'text-variable-anchor': ['center', 'top', 'bottom'], 'text-radial-offset': 1 }),
    label('cities', 'places', [kindIs('locality'), isCity], colors.city, {
      ...settlement,
      'text-font': BOLD,
      'text-size': byZoom({ 3: 11, 7: ['case', ['>=', rank, 11], 14, 12], 12: 17 }),
      'text-padding': 5,
    }),
    countries('countries-far', 0, 4),
  ];
  return mainOnly ? main : [...lesser, ...main];
}
