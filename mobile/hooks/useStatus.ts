import { statusCall } from '@/services/calls';
import { useCachedQuery } from './useCachedQuery';

export const useStatus = () => useCachedQuery(statusCall());
