import { feedHealth } from '@wildfire-map/core/feedHealth';
import { useDatasetStore } from '@/services/datasetStore';
import { judgeData, type DataHealth } from '@/services/judgeData';
import type { Detections } from './useDetections';
import { useNow } from './useNow';
import { useStatus } from './useStatus';

export function useDataHealth(detections: Detections): DataHealth {
  const { data: status, storedAt } = useStatus();
  const now = useNow();
  const clockIsHeld = useDatasetStore(({ dataset }) => typeof dataset?.heldAt === 'number');
  // Feeds are judged by the backend's clock, since the phone's may be wrong.
  const elapsed = clockIsHeld ? 0 : Math.max(0, now - (storedAt ?? now));
  return judgeData(detections, status && feedHealth(status, Date.parse(status.now) + elapsed, clockIsHeld));
}
