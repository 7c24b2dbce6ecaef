import { incidentCall } from '@/services/calls';
import { useCachedQuery } from './useCachedQuery';

export const useIncident = (detectionId: string) => useCachedQuery(incidentCall(detectionId));
