import { feedHealth } from '@wildfire-map/core/feedHealth';
import { TTL_MS } from '@wildfire-map/core/time';
import { useDatasetStore } from '@/services/datasetStore';
import { judgeData, type DataHealth, type LoadedCount } from '@/services/judgeData';
import { useNow } from './useNow';
import { useStatus } from './useStatus';

export function useDataHealth(detections: LoadedCount): DataHealth {
  const { data: status, state, storedAt } = useStatus();
  const now = useNow();
  const clockIsHeld = useDatasetStore(({ dataset }) => typeof dataset?.heldAt === 'number');
  // Feeds are judged by the backend's clock, since the phone's may be wrong.
  const elapsed = clockIsHeld ? 0 : Math.max(0, now - (storedAt ?? now));
  // A status that could not be renewed says nothing about the feeds as they are now.
  const isKnown = status && state === 'fresh' && elapsed < 2 * TTL_MS.detections;
  return judgeData(detections, isKnown ? feedHealth(status, Date.parse(status.now) + elapsed, clockIsHeld) : undefined);
}
