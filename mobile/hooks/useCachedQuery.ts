import { useQuery } from '@tanstack/react-query';
import type { ApiFailure } from '@/services/ApiFailure';
import { cachedQuery, type CachedCall } from '@/services/cachedQuery';
import { useDatasetStore } from '@/services/datasetStore';
import { loadState, type LoadState } from '@/services/loadState';
import { queryClient } from '@/services/queryClient';

export interface Cached<Data> {
  data: Data | undefined;
  state: LoadState;
  failure: ApiFailure | null;
  /** When the phone got `data`, by its own clock. */
  storedAt: number | null;
  isRefreshing: boolean;
  /** Tries a failed call again now. */
  retry: () => void;
}

/** The stored reply at once, then the backend's. While calls fail, it tries again by itself. */
export function useCachedQuery<Data>(call: CachedCall<Data>, enabled = true): Cached<Data> {
  const epoch = useDatasetStore((state) => state.epoch);
  const { data: held, isFetching, refetch } = useQuery({ ...cachedQuery(call, epoch), enabled }, queryClient);
  const failure = held?.failure ?? null;
  const hasData = held?.data !== undefined;
  return {
    data: held?.data,
    state: loadState(hasData, failure),
    failure,
    storedAt: hasData ? held.storedAt : null,
    isRefreshing: isFetching,
    retry: () => void refetch(),
  };
}
