import type { ApiFailure } from './ApiFailure';

/**
 * loading: nothing yet. fresh: there is data, and no refresh of it has failed. stale: there is data, and its refresh
 * failed. offline and failed: there is nothing, because the backend is out of reach or could not answer.
 */
export type LoadState = 'loading' | 'fresh' | 'stale' | 'failed' | 'offline';

export function loadState(hasData: boolean, failure: ApiFailure | null): LoadState {
  if (!failure) return hasData ? 'fresh' : 'loading';
  if (hasData) return 'stale';
  return failure.kind === 'offline' ? 'offline' : 'failed';
}
