import type { Geometry } from 'geojson';
import { dueAt, nameProperties, type MapFeature } from './mapFeature';
import { readFeatures, reshape } from './mapshaper';
import { sources } from './sources';

/** From here on, the coast is OpenStreetMap's. */
const FINE_COAST_ZOOM = 6;

interface Water {
  featurecla: string;
  name: string | null;
  name_en: string | null;
  name_fr: string | null;
  min_zoom: number;
  min_label: number;
}

const read = <Properties>(name: string, ...commands: string[][]) =>
  readFeatures<Geometry, Properties>(reshape(sources.naturalEarth(name), ...commands));

function land(): MapFeature[] {
  const earth = { layer: 'earth', properties: { kind: 'earth' } } as const;
  const fine = reshape(
    sources.seas(),
    ['-rename-layers', 'seas'],
    ['-rectangle', 'bbox=-180,-60,180,85', 'name=land'],
    ['-erase', 'seas', 'target=land'],
    ['-explode'],
    ['-filter', 'this.area > 300000'],
  );
  return [
    ...read<{ south: boolean }>('physical/ne_10m_land', ['-explode'], ['-each', 'south = this.bounds[3] < -60']).map(
      // OpenStreetMap's seas stop short of Antarctica.
      ({ geometry, properties }) => ({
        ...earth,
        geometry,
        fromZoom: 0,
        toZoom: properties.south ? undefined : FINE_COAST_ZOOM - 1,
      }),
    ),
    ...readFeatures(fine).map(({ geometry }) => ({ ...earth, geometry, fromZoom: FINE_COAST_ZOOM })),
  ];
}

const lakes = (): MapFeature[] =>
  read<Water>('physical/ne_10m_lakes').map(({ geometry, properties }) => ({
    layer: 'water',
    geometry,
    fromZoom: Math.floor(properties.min_zoom) - 1,
    properties: { kind: 'lake' },
  }));

const rivers = (): MapFeature[] =>
  read<Water>('physical/ne_10m_rivers_lake_centerlines')
    .filter(({ properties }) => properties.featurecla !== 'Lake Centerline')
    .map(({ geometry, properties: { name, name_en, name_fr, min_zoom } }) => ({
      layer: 'water',
      geometry,
      fromZoom: Math.max(3, Math.floor(min_zoom) - 1),
      properties: { kind: 'river', ...nameProperties(name_en || name, name_fr) },
    }));

/** The translations drop the word for "lake", without which a lake reads as a town. */
function lakeNames({ name, name_fr }: Water): Record<string, string> {
  if (!name_fr || !name?.startsWith('Lake ')) return nameProperties(name);
  return nameProperties(name, /^(lac|mer|réservoir|barrage)\b/i.test(name_fr) ? name_fr : `lac ${name_fr}`);
}

function waterNames(): MapFeature[] {
  const labels = (file: string, describe: (water: Water) => Record<string, string>): MapFeature[] =>
    read<Water>(file, ['-points', 'inner'])
      .filter(({ properties }) => properties.name)
      .map(({ geometry, properties }) => {
        const fromZoom = Math.ceil(properties.min_label);
        return { layer: 'water', geometry, fromZoom, properties: { ...describe(properties), ...dueAt(fromZoom) } };
      });
  return [
    ...labels('physical/ne_10m_lakes', (water) => ({ kind: 'lake', ...lakeNames(water) })),
    ...labels('physical/ne_10m_geography_marine_polys', ({ featurecla, name, name_en, name_fr }) => ({
      kind: featurecla === 'ocean' ? 'ocean' : 'sea',
      ...nameProperties(name_en || name, name_fr),
    })),
  ];
}

export function physicalFeatures(): MapFeature[] {
  const cover = (kind: string, fromZoom: number, name: string, ...commands: string[][]): MapFeature[] =>
    read(name, ...commands).map(({ geometry }) => ({ layer: 'landcover', geometry, fromZoom, properties: { kind } }));
  return [
    ...land(),
    ...lakes(),
    ...rivers(),
    ...waterNames(),
    ...cover('glacier', 0, 'physical/ne_50m_glaciated_areas'),
    ...cover('urban_area', 5, 'cultural/ne_10m_urban_areas', ['-simplify', 'weighted', 'interval=900']),
  ];
}
