import { writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { EMBEDDED_BASE_MAP } from '@wildfire-map/core/baseMap';
import GeoJSONVT from 'geojson-vt';
import { TileType } from 'pmtiles';
import { lineFeatures } from './lineFeatures';
import type { MapFeature } from './mapFeature';
import { packTiles, type Tile } from './packTiles';
import { physicalFeatures } from './physicalFeatures';
import { placeFeatures } from './placeFeatures';
import { repositoryPath } from './sources';

const { maxZoom, credit } = EMBEDDED_BASE_MAP.map;

/** A feature as geojson-vt cuts it: 1 is points, 2 lines and 3 rings, in tile units. */
interface Cut {
  type: number;
  geometry: unknown[];
  tags: Record<string, unknown> | null;
}

const POINTS = 1;
const RINGS = 3;

/** Shapes with the same properties become one feature, which is smaller and quicker to draw. */
function merged(cuts: Cut[]): Cut[] {
  const groups = new Map<unknown, Cut>();
  for (const cut of cuts) {
    const key = cut.type === POINTS ? cut : `${cut.type}${JSON.stringify(cut.tags)}`;
    groups.set(key, { ...cut, geometry: (groups.get(key)?.geometry ?? []).concat(cut.geometry) });
  }
  return [...groups.values()];
}

function tilesAt(z: number, features: MapFeature[]): Tile[] {
  // The deepest tiles are enlarged many times, and the others at most twice.
  const [extent, tolerance] = z === maxZoom ? [4096, 1.6] : [1024, 1];
  const shown = features.filter(({ fromZoom, toZoom = maxZoom }) => Math.min(fromZoom, maxZoom) <= z && z <= toZoom);
  const indexes = [...new Set(shown.map(({ layer }) => layer))].map((layer) => {
    const own = shown
      .filter((feature) => feature.layer === layer)
      .map(({ geometry, properties }) => ({ type: 'Feature' as const, geometry, properties }));
    // geojson-vt does not simplify at its own maxZoom.
    const options = {
      extent,
      tolerance,
      maxZoom: z + 1,
      indexMaxZoom: 0,
      buffer: layer === 'places' ? 0 : extent / 128,
    };
    return { layer, index: new GeoJSONVT({ type: 'FeatureCollection', features: own }, options) };
  });

  // The style draws this under the land. It hides the page's coarse outlines, and costs no second coastline.
  const square = [0, 1, 2, 3, 0].map((corner) => [corner % 3 ? extent + 4 : -4, corner > 1 ? extent + 4 : -4]);
  const ocean: Cut = { type: RINGS, geometry: [square], tags: { kind: 'ocean' } };
  return Array.from({ length: 4 ** z }, (_, position) => {
    const [x, y] = [position % 2 ** z, position >> z];
    const layers: Record<string, { features: Cut[] }> = { water: { features: [ocean] } };
    for (const { layer, index } of indexes) {
      const cuts = merged(index.getTile(z, x, y)?.features ?? []);
      if (cuts.length) (layers[layer] ??= { features: [] }).features.push(...cuts);
    }
    const encoded = fromGeojsonVt(layers as Parameters<typeof fromGeojsonVt>[0], { version: 2, extent });
    return { z, x, y, bytes: gzipSync(encoded, { level: 9 }) };
  });
}

export function buildTiles(): void {
  const features = [...physicalFeatures(), ...lineFeatures(), ...placeFeatures()];
  const tiles = Array.from({ length: maxZoom + 1 }, (_, z) => {
    const level = tilesAt(z, features);
    const sizes = level.map(({ bytes }) => bytes.length / 1000);
    console.log(
      `Zoom ${z}: ${sizes.reduce((a, b) => a + b).toFixed()} KB, at most ${Math.max(...sizes).toFixed()} a tile`,
    );
    return level;
  }).flat();
  writeFileSync(
    repositoryPath('server/assets/basemap.pmtiles'),
    packTiles(tiles, TileType.Mvt, { attribution: credit }),
  );
}
