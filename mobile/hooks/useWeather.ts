import { weatherCall } from '@/services/calls';
import { useCachedQuery } from './useCachedQuery';

export const useWeather = (lat: number, lon: number) => useCachedQuery(weatherCall(lat, lon));
