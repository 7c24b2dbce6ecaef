import type { DangerScene } from '@/map-page/bridge/scene';
import { dangerCall } from '@/services/dangerCall';
import { judgeDanger, type DangerHealth } from '@/services/judgeDanger';
import { useCachedQuery } from './useCachedQuery';
import { useNow } from './useNow';
import { usePreferences } from './usePreferences';

export interface Danger extends DangerHealth {
  isOn: boolean;
  drawn: DangerScene | null;
  /** The backend is out of reach, so tiles that the map lacks come from the stored overview. */
  mayBeCoarse: boolean;
}

/** The danger layer on the phone's date. Nothing is asked for while it is off. */
export function useDanger(): Danger {
  const isOn = usePreferences((preferences) => preferences.dangerOn);
  const chosen = usePreferences((preferences) => preferences.dangerDay);
  const load = useCachedQuery(dangerCall(useNow()), isOn);
  const health = judgeDanger(load, chosen);
  const { tile } = health;
  return {
    ...health,
    isOn,
    drawn: isOn && tile ? { layer: tile.layer, maxZoom: tile.maxZoom, overview: tile.overview } : null,
    mayBeCoarse: load.state === 'stale',
  };
}
