import type { Statistics } from '@wildfire-map/core/models/statistics';
import { TTL_MS, type WindowHours } from '@wildfire-map/core/time';
import { isExpired } from '@/services/cachedQuery';
import type { DataHealth } from '@/services/judgeData';
import { statisticsCall } from '@/services/statisticsCall';
import { useCachedQuery } from './useCachedQuery';
import { useDataHealth } from './useDataHealth';

/** A region's statistics, judged by the same rules as the map's detections. */
export function useStatistics(hours: WindowHours, region: string): { statistics?: Statistics; health: DataHealth } {
  const { data, state, failure, storedAt } = useCachedQuery(statisticsCall(hours, region));
  const health = useDataHealth({
    state,
    failure,
    fetchedAt: data?.fetchedAt ?? null,
    incomplete: data?.incomplete ?? false,
    detail: 'full',
    isLoading: state === 'loading',
    isExpired: storedAt !== null && isExpired({ storedAt }, TTL_MS.detections),
    inView: { total: data?.total.count ?? 0 },
  });
  return { statistics: data, health };
}
