import { WHOLE_WORLD } from '@wildfire-map/core/statistics/region';
import { create } from 'zustand';
import { onErased } from '@/services/local/onErased';

const useRegionStore = create<{ region: string }>(() => ({ region: WHOLE_WORLD }));

/** The region of the statistics. Each launch starts at the world. */
export const useRegion = (): string => useRegionStore(({ region }) => region);

export const chooseRegion = (region: string): void => useRegionStore.setState({ region });

onErased(() => chooseRegion(WHOLE_WORLD));
