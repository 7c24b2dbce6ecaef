import { MINUTE_MS } from '@wildfire-map/core/time';
import { DangerDays } from '../danger/DangerDays';
import { DangerReplies } from '../danger/DangerReplies';
import type { Context, Feature } from '../feature';
import { dangerRoutes } from '../routes/dangerRoutes';

/** A poll asks only for the days that are missing or due, so most ask for nothing. */
const POLL_MS = 20 * MINUTE_MS;

export function dangerFeature(context: Context): Feature {
  const days = new DangerDays(context);
  return {
    routes: (app) => dangerRoutes(app, new DangerReplies(days), context.clock),
    sources: () => [days.status()],
    poll: () => days.refresh(),
    nextPollMs: () => POLL_MS,
    stop: () => days.stop(),
  };
}
