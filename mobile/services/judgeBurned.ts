import { boxesMeet } from '@wildfire-map/core/burned/rings';
import { splitBbox, type Bbox } from '@wildfire-map/core/geo';
import type { BurnedCell } from '@wildfire-map/core/models/burnedCell';
import type { Status } from '@wildfire-map/core/models/status';
import { TTL_MS } from '@wildfire-map/core/time';
import type { CellCover } from '@/hooks/useCellCover';

/**
 * Why the view may lack burned areas. offline and failed: nothing could be loaded for some of it. down, effisDown and
 * gwisDown: the backend answers, but its providers do not.
 */
export type BurnedProblem = 'offline' | 'failed' | 'down' | 'effisDown' | 'gwisDown';

export interface BurnedHealth {
  loading: boolean;
  problem: BurnedProblem | null;
  /** When what is drawn was fetched, if it is stale. */
  staleSince: string | null;
  /** Only then does an empty view mean that the providers have mapped nothing. */
  trusted: boolean;
}

type Cover = Pick<CellCover<BurnedCell>, 'pieces' | 'failure' | 'detail' | 'isLoading' | 'fetchedAt'>;

export function judgeBurned(cover: Cover, view: Bbox, status: Status | undefined, now: number): BurnedHealth {
  const { pieces, failure, detail, isLoading, fetchedAt } = cover;
  const gaps = pieces
    .flatMap(({ data }) => data.gaps)
    .filter(({ bbox }) => splitBbox(view).some((part) => boxesMeet(part, bbox)));
  const behind = new Set(gaps.filter(({ state }) => state === 'behind').map(({ region }) => region));

  // The backend answers 503 for an area whose providers have never delivered: they are down, or it is still asking.
  const neverDelivered = failure?.status === 503;
  const isFirstPoll = status?.sources.some(({ layer, state }) => layer === 'burned' && state === 'pending') ?? false;
  const loading = isLoading || (neverDelivered && isFirstPoll) || gaps.some(({ state }) => state === 'pending');

  function findProblem(): BurnedProblem | null {
    if (failure && detail === 'gaps') {
      if (neverDelivered) return isFirstPoll ? null : 'down';
      return failure.kind === 'offline' ? 'offline' : 'failed';
    }
    if (behind.size === 1) return behind.has('europe_med') ? 'effisDown' : 'gwisDown';
    return behind.size ? 'down' : null;
  }

  const problem = findProblem();
  const isStale = fetchedAt !== null && (failure !== null || now - Date.parse(fetchedAt) > TTL_MS.burned);
  const staleSince = isStale ? fetchedAt : null;
  return { loading, problem, staleSince, trusted: !loading && !problem && !staleSince && detail === 'full' };
}
