import type { Geometry } from 'geojson';
import { countryShapes } from './countryShapes';
import type { MapFeature } from './mapFeature';
import { readFeatures, reshape } from './mapshaper';
import { sources } from './sources';

/** From here on, roads in Canada, the United States and Mexico come from Natural Earth's denser file. */
const DENSE_ROADS_ZOOM = 7;

// mapshaper evaluates these for each road. Dissolving then joins the short pieces of one road.
const WORLD_ROAD = `
  kind = expressway == 1 || type == 'Major Highway' ? 'highway' : 'major_road',
  fromZoom = Math.max(kind == 'highway' ? 4 : 5, Math.min(7, Math.floor(min_zoom) - 1)),
  hasDenser = ['USA', 'CAN', 'MEX'].includes(sov_a3)`;
const DENSE_ROAD = `
  kind = ['Freeway', 'Tollway'].includes(type) ? 'highway' :
    ['Primary', 'Secondary'].includes(type) ? 'major_road' : 'minor_road'`;

function roads(): MapFeature[] {
  const world = reshape(
    sources.naturalEarth('cultural/ne_10m_roads'),
    ['-filter', "featurecla == 'Road' && !/Ferry/.test(type)"],
    ['-each', WORLD_ROAD],
    ['-dissolve', 'kind,fromZoom,hasDenser'],
  );
  const dense = reshape(
    sources.naturalEarth('cultural/ne_10m_roads_north_america'),
    ['-filter', '!/Ferry|Winter|Trail/.test(type)'],
    ['-each', DENSE_ROAD],
    ['-dissolve', 'kind'],
    ['-simplify', 'dp', 'interval=150'],
  );
  return [
    ...readFeatures<Geometry, { kind: string; fromZoom: number; hasDenser: boolean }>(world).map<MapFeature>(
      ({ geometry, properties: { kind, fromZoom, hasDenser } }) => ({
        layer: 'roads',
        geometry,
        fromZoom,
        toZoom: hasDenser ? DENSE_ROADS_ZOOM - 1 : undefined,
        properties: { kind },
      }),
    ),
    ...readFeatures<Geometry, { kind: string }>(dense).map<MapFeature>(({ geometry, properties }) => ({
      layer: 'roads',
      geometry,
      fromZoom: DENSE_ROADS_ZOOM,
      properties,
    })),
  ];
}

function borders(): MapFeature[] {
  // Countries' borders come from the shapes that `countryAt` uses, so that the map and the sheet agree.
  const countries = reshape(countryShapes(), ['-innerlines']);
  const states = reshape(
    sources.naturalEarth('cultural/ne_10m_admin_1_states_provinces_lakes'),
    ['-lines', 'each=fromZoom = B && A.adm0_a3 == B.adm0_a3 ? Math.max(A.min_zoom, B.min_zoom) : -1'],
    ['-filter', 'fromZoom >= 0 && fromZoom < 10'],
    ['-each', 'fromZoom = Math.max(3, Math.min(7, Math.floor(fromZoom) - 1))'],
    ['-dissolve', 'fromZoom'],
  );
  return [
    ...readFeatures(countries).map<MapFeature>(({ geometry }) => ({
      layer: 'boundaries',
      geometry,
      fromZoom: 0,
      properties: { kind: 'country', kind_detail: 2 },
    })),
    ...readFeatures<Geometry, { fromZoom: number }>(states).map<MapFeature>(({ geometry, properties }) => ({
      layer: 'boundaries',
      geometry,
      fromZoom: properties.fromZoom,
      properties: { kind: 'region', kind_detail: 4 },
    })),
  ];
}

export const lineFeatures = (): MapFeature[] => [...roads(), ...borders()];
