import { burnAgeStep, dayOfDate } from '@wildfire-map/core/burned/recency';
import { closeRing } from '@wildfire-map/core/burned/rings';
import { readBurnedPiece } from '@wildfire-map/core/cells/burnedPiece';
import type { Bbox } from '@wildfire-map/core/geo';
import type { Feature, FeatureCollection, Geometry } from 'geojson';
import type { BurnedScene } from '../bridge/scene';
import { BURN_MARK_RADIUS } from './burnedLook';

/** A shape smaller than this on screen also wears a mark. */
const VISIBLE_PX = 8;
const WORLD_PX_AT_ZOOM_0 = 512;
const ALWAYS = 99;

const visibleFromZoom = ([west, , east]: Bbox): number =>
  Math.ceil(Math.log2(VISIBLE_PX / (((east - west) / 360) * WORLD_PX_AT_ZOOM_0)));

const groupRadius = (count: number): number =>
  count < 10 ? BURN_MARK_RADIUS.few : count < 100 ? BURN_MARK_RADIUS.tens : BURN_MARK_RADIUS.hundreds;

/** Fills, edges and marks, the oldest first so that new burns lie on top. Edges are apart, to leave out cell borders. */
export function burnedFeatures({ pieces, today }: Pick<BurnedScene, 'pieces' | 'today'>): FeatureCollection {
  const byAge: Feature[][] = [[], [], []];
  const add = (id: string, date: string, geometry: Geometry, more: object = {}): void => {
    const age = burnAgeStep(dayOfDate(date), today);
    byAge[age].push({ type: 'Feature', geometry, properties: { id, age, ...more } });
  };
  for (const piece of pieces) {
    const { burns, groups } = readBurnedPiece(piece);
    for (const { id, newestDate, lon, lat, count } of groups) {
      add(
        id,
        newestDate,
        { type: 'Point', coordinates: [lon, lat] },
        { count, radius: groupRadius(count), until: ALWAYS },
      );
    }
    for (const { burn, polygons, lines, anchored } of burns) {
      const { id, burnDate, lon, lat, bbox } = burn;
      if (polygons.length)
        add(id, burnDate, { type: 'MultiPolygon', coordinates: polygons.map((rings) => rings.map(closeRing)) });
      if (lines.length) add(id, burnDate, { type: 'MultiLineString', coordinates: lines });
      if (!anchored) continue;
      const until = polygons.length ? visibleFromZoom(bbox) : ALWAYS;
      add(
        id,
        burnDate,
        { type: 'Point', coordinates: [lon, lat] },
        { count: 1, radius: BURN_MARK_RADIUS.single, until },
      );
    }
  }
  return { type: 'FeatureCollection', features: byAge.reverse().flat() };
}
