import { cellKey, type CellId } from '@wildfire-map/core/grid';
import { baseMapMetaSchema } from '@wildfire-map/core/models/baseMapMeta';
import { detectionCellSchema } from '@wildfire-map/core/models/detectionCell';
import { incidentSchema } from '@wildfire-map/core/models/incident';
import { statusSchema } from '@wildfire-map/core/models/status';
import { roundForWeather, weatherSnapshotSchema } from '@wildfire-map/core/models/weatherSnapshot';
import { DAY_MS, TTL_MS, type WindowHours } from '@wildfire-map/core/time';
import { cachedCall } from './cachedQuery';

export const detectionCellCall = (hours: WindowHours, cell: CellId) =>
  cachedCall({
    name: 'detectionCell',
    path: `/cells/detections/${hours}/${cellKey(cell)}`,
    schema: detectionCellSchema,
    ttlMs: TTL_MS.detections,
    isPartial: (data) => data.incomplete,
  });

export const statusCall = () =>
  cachedCall({
    name: 'status',
    path: '/status',
    schema: statusSchema,
    ttlMs: TTL_MS.detections,
    isPartial: ({ sources }) =>
      sources.some(({ state, layer }) => state === 'pending' || (state === 'failing' && layer === 'detections')),
  });

export const baseMapCall = () =>
  cachedCall({ name: 'baseMap', path: '/basemap/meta', schema: baseMapMetaSchema, ttlMs: DAY_MS });

export const incidentCall = (detectionId: string) =>
  cachedCall({
    name: 'incident',
    path: `/detections/${encodeURIComponent(detectionId)}/incident?ids=false`,
    schema: incidentSchema,
    ttlMs: TTL_MS.detections,
  });

export const weatherCall = (lat: number, lon: number) =>
  cachedCall({
    name: 'weather',
    path: `/weather?lat=${roundForWeather(lat)}&lon=${roundForWeather(lon)}`,
    schema: weatherSnapshotSchema,
    ttlMs: TTL_MS.weather,
  });
