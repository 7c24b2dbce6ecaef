import { countryName } from '@wildfire-map/core/countries/countries';
import type { Feature, Point } from 'geojson';
import type { GeoJSONSourceSpecification } from 'maplibre-gl';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import countryLabels from './countryLabels.json';
import outlines from './outlines.json';

export const OUTLINE_LAND = 'outline-land';
export const OUTLINE_BORDERS = 'outline-borders';
export const COUNTRY_NAMES = 'country-names';

/** The shapes have no finer detail than this zoom shows, so the map need not cut them again closer in. */
const MAX_OUTLINE_ZOOM = 5;

// JSON's inferred types are wider than TopoJSON's literals.
const topology = outlines as unknown as Topology<{ countries: GeometryCollection }>;
const land = feature(topology, topology.objects.countries);
const borders = mesh(topology, topology.objects.countries, (a, b) => a !== b);

const namesIn = (language: 'en' | 'fr'): Feature<Point>[] =>
  Object.entries(countryLabels).map(([code, [lon, lat, zoom]], rank) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [lon, lat] },
    properties: { name: countryName(code, language), zoom, rank },
  }));

/** What the page carries with it, so that there is a map before any tile arrives, and offline. */
export function outlineSources(language: 'en' | 'fr'): Record<string, GeoJSONSourceSpecification> {
  const source = { type: 'geojson', maxzoom: MAX_OUTLINE_ZOOM } as const;
  return {
    [OUTLINE_LAND]: { ...source, data: land, buffer: 8 },
    [OUTLINE_BORDERS]: { ...source, data: borders, buffer: 8 },
    [COUNTRY_NAMES]: { ...source, data: { type: 'FeatureCollection', features: namesIn(language) }, buffer: 0 },
  };
}
