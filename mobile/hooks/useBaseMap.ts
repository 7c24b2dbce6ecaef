import { EMBEDDED_BASE_MAP, type BaseMap } from '@wildfire-map/core/baseMap';
import { baseMapCall } from '@/services/calls';
import { useCachedQuery } from './useCachedQuery';

export const useBaseMap = (): BaseMap => useCachedQuery(baseMapCall()).data ?? EMBEDDED_BASE_MAP;
