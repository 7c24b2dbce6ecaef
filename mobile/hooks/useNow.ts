import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDatasetStore } from '@/services/datasetStore';

const TICK_MS = 30_000;

/** The time that ages are told from. It stands still when the backend's clock is held. */
export function useNow(): number {
  const heldAt = useDatasetStore(({ dataset }) => dataset?.heldAt);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);
  return heldAt ?? now;
}
