import { statisticsSchema } from '@wildfire-map/core/models/statistics';
import { TTL_MS, type WindowHours } from '@wildfire-map/core/time';
import { cachedCall } from './cachedQuery';

export const statisticsCall = (hours: WindowHours, region: string) =>
  cachedCall({
    name: 'stats',
    path: `/stats?window=${hours}&region=${region}`,
    schema: statisticsSchema,
    ttlMs: TTL_MS.detections,
    isPartial: (data) => data.incomplete,
  });
