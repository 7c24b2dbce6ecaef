import type { FeedHealth } from '@wildfire-map/core/feedHealth';
import type { Detections } from '@/hooks/useDetections';

/**
 * Why a view shows nothing. empty: fresh, complete data holds nothing here. unsure: the data at hand holds nothing,
 * but cannot be trusted to. starting: the backend has not heard from its provider yet.
 */
export type Absence = 'loading' | 'empty' | 'unsure' | 'offline' | 'failed' | 'starting';

/** What the user must be told about the detections on screen. */
export interface DataHealth {
  /** Set when the data is stale: the time to tell its age from. */
  staleSince: string | null;
  frozen: boolean;
  offline: boolean;
  incomplete: boolean;
  /** The ids of the sources that are behind. */
  behind: string[];
  /** What could not be loaded of the view. */
  lacking: 'coarse' | 'gaps' | null;
  absence: Absence | null;
}

/** How a count of detections was loaded, for the map or for the statistics. */
export type LoadedCount = Pick<
  Detections,
  'state' | 'failure' | 'fetchedAt' | 'incomplete' | 'detail' | 'isLoading' | 'isExpired'
> & { inView: { total: number } };

export function judgeData(detections: LoadedCount, feeds: FeedHealth | undefined): DataHealth {
  const { state, failure, fetchedAt, detail, isLoading, isExpired, inView } = detections;
  const hasData = fetchedAt !== null;
  const frozenSince = feeds?.frozenSince ?? null;
  const staleSince = hasData ? (frozenSince ?? (state === 'stale' || feeds?.overdue ? fetchedAt : null)) : null;
  const behind = feeds?.behind.map(({ id }) => id) ?? [];
  const incomplete = hasData && (detections.incomplete || behind.length > 0);
  const lacking = hasData && !isLoading && detail !== 'full' ? detail : null;

  function absence(): Absence | null {
    if (inView.total > 0) return null;
    if (state === 'offline') return 'offline';
    if (state === 'failed') {
      const isStarting = failure?.status === 503 && feeds?.behind.some((source) => source.state === 'pending');
      return isStarting ? 'starting' : 'failed';
    }
    if (isLoading || !hasData || (isExpired && !failure)) return 'loading';
    return staleSince || incomplete || lacking ? 'unsure' : 'empty';
  }

  return {
    staleSince,
    frozen: hasData && frozenSince !== null,
    offline: failure?.kind === 'offline',
    incomplete,
    behind,
    lacking,
    absence: absence(),
  };
}
