import { dangerMetaSchema } from '@wildfire-map/core/models/dangerMeta';
import { TTL_MS } from '@wildfire-map/core/time';
import { format } from 'date-fns/format';
import { cachedCall } from './cachedQuery';

/** The phone's date is in the path, which is the cache's key too, so after midnight yesterday's reply is never found. */
export const dangerCall = (now: number) =>
  cachedCall({
    name: 'dangerMeta',
    path: `/danger/meta?date=${format(now, 'yyyy-MM-dd')}`,
    schema: dangerMetaSchema,
    ttlMs: TTL_MS.danger,
    isPartial: (data) => data.incomplete || !data.issuedAt || !data.tomorrowAvailable,
  });
