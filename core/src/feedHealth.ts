import type { SourceStatus } from './models/status';
import { FROZEN_AFTER_MS, TTL_MS } from './time';

export interface FeedHealth {
  /** Sources whose last poll failed, or that have not been tried yet. */
  behind: SourceStatus[];
  /** The backend's polls are failing, and its copy is past the TTL. */
  overdue: boolean;
  /** The newest observation of all, if the feeds answer but even that is too old. */
  frozenSince: string | null;
}

/** Judges the detection feeds at the backend's time `now`. A recording under a held clock cannot freeze. */
export function feedHealth(
  { sources, fetchedAt }: { sources: SourceStatus[]; fetchedAt: string | null },
  now: number,
  clockIsHeld: boolean,
): FeedHealth {
  const feeds = sources.filter(({ layer }) => layer === 'detections');
  const isOlder = (time: string | null | undefined, ms: number) => !!time && now - Date.parse(time) > ms;
  const newest = feeds
    .flatMap(({ newestObservation }) => newestObservation ?? [])
    .sort()
    .at(-1);
  const answering = feeds.some(({ state }) => state === 'ok' || state === 'silent');
  return {
    behind: feeds.filter(({ state }) => state === 'failing' || state === 'pending'),
    overdue: feeds.some(({ state }) => state === 'failing') && isOlder(fetchedAt, TTL_MS.detections),
    frozenSince: newest && answering && !clockIsHeld && isOlder(newest, FROZEN_AFTER_MS) ? newest : null,
  };
}
