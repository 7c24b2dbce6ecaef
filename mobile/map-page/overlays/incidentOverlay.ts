import type { Ring } from '../bridge/scene';
import { groundLook } from '../marks/markLook';
import { EMPTY_SOURCE, type Overlay } from './Overlay';

/** Closed, and with longitudes that run on across the antimeridian instead of jumping round the world. */
export function continuousRing(ring: Ring): number[][] {
  const [[start]] = ring;
  return [...ring, ring[0]].map(([lon, lat]) => [lon - 360 * Math.round((lon - start) / 360), lat]);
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
      ? { type: 'Polygon', coordinates: [continuousRing(incident)] }
      : { type: 'FeatureCollection', features: [] },
  }),
};
