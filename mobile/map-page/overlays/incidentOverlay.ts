import { KM_PER_DEGREE, RADIANS_PER_DEGREE } from '@wildfire-map/core/geo';
import type { Ring } from '../bridge/scene';
import { groundLook } from '../marks/markLook';
import { EMPTY_SOURCE, type Overlay } from './Overlay';

/** The hull runs through the centres of pixels. The outline stands clear of them, which gives a lone one an area too. */
const CLEARANCE_KM = 0.4;
const DIRECTIONS = 360;

/** A closed ring round a convex hull: in each direction, its furthest corner and a little more. */
export function outlineAround(hull: Ring): number[][] {
  const squeeze = Math.cos(hull[0][1] * RADIANS_PER_DEGREE);
  const clearance = CLEARANCE_KM / KM_PER_DEGREE;
  return Array.from({ length: DIRECTIONS + 1 }, (_, step) => {
    const angle = (2 * Math.PI * (step % DIRECTIONS)) / DIRECTIONS;
    const [east, north] = [Math.cos(angle), Math.sin(angle)];
    const reach = ([lon, lat]: Ring[number]): number => lon * squeeze * east + lat * north;
    const [lon, lat] = hull.reduce((furthest, corner) => (reach(corner) > reach(furthest) ? corner : furthest));
    return [lon + (east * clearance) / squeeze, lat + north * clearance];
  });
}

/** Dashed, because an incident is an estimate. */
export const incidentOverlay: Overlay = {
  name: 'incident',
  inputs: ({ incident }) => [incident],
  style({ look }) {
    const { ink, casing } = groundLook(look);
    const line = { type: 'line', source: 'incident', layout: { 'line-join': 'round' } } as const;
    return {
      sources: { incident: EMPTY_SOURCE },
      layers: [
        { id: 'incident-fill', type: 'fill', source: 'incident', paint: { 'fill-color': ink, 'fill-opacity': 0.07 } },
      ],
      topLayers: [
        { ...line, id: 'incident-casing', paint: { 'line-color': casing, 'line-width': 4.5, 'line-opacity': 0.8 } },
        { ...line, id: 'incident-edge', paint: { 'line-color': ink, 'line-width': 2, 'line-dasharray': [2.5, 1.5] } },
      ],
    };
  },
  data: ({ incident }) => ({
    incident: incident?.length
      ? { type: 'Polygon', coordinates: [outlineAround(incident)] }
      : { type: 'FeatureCollection', features: [] },
  }),
};
