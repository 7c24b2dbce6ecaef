import { boxesMeet } from '@wildfire-map/core/burned/rings';
import { splitBbox, type Bbox } from '@wildfire-map/core/geo';
import type { BurnedFreshness, BurnedGap } from '@wildfire-map/core/models/burnedArea';
import type { SourceStatus } from '@wildfire-map/core/models/status';
import { toIso, TTL_MS } from '@wildfire-map/core/time';
import { HttpError } from '../http/HttpError';
import type { BurnedSource } from './burnedSources';
import type { RefreshResult } from './refreshSource';

export interface SourceState extends RefreshResult {
  source: BurnedSource;
  /** Since the backend started. */
  tried: boolean;
}

export function statusOf({ source, copy, problem, tried }: SourceState): SourceStatus {
  return {
    id: source.id,
    layer: 'burned',
    state: !tried ? 'pending' : problem ? 'failing' : copy?.newestDate ? 'ok' : 'silent',
    lastSuccess: copy ? toIso(copy.lastSuccess) : null,
    newestObservation: copy?.newestDate ? `${copy.newestDate}T00:00:00Z` : null,
    skipped: copy?.skipped ?? 0,
    problem,
  };
}

function gapOf({ source, copy, problem }: SourceState, now: number): BurnedGap[] {
  if (!problem && copy && now - copy.lastSuccess <= TTL_MS.burned) return [];
  const lastSuccess = copy ? toIso(copy.lastSuccess) : null;
  return [{ region: source.region, bbox: source.box, state: problem ? 'behind' : 'pending', lastSuccess }];
}

/** Of the sources that cover the box. Refuses when none has ever answered, since that is not the same as no burns. */
export function freshnessIn(states: readonly SourceState[], box: Bbox, now: number): BurnedFreshness {
  const covering = states.filter(({ source }) => splitBbox(box).some((part) => boxesMeet(part, source.box)));
  const times = covering.flatMap(({ copy }) => copy?.lastSuccess ?? []);
  if (!times.length) {
    const cause = covering.find(({ problem }) => problem)?.problem ?? 'the first poll is under way';
    throw new HttpError(503, `No burned areas have been obtained for this area: ${cause}.`);
  }
  const gaps = covering.flatMap((state) => gapOf(state, now));
  return { fetchedAt: toIso(Math.min(...times)), incomplete: gaps.length > 0, gaps };
}
