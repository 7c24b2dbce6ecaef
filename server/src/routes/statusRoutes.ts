import { statusSchema, type SourceStatus, type Status } from '@wildfire-map/core/models/status';
import { toIso, type Clock } from '@wildfire-map/core/time';
import type { App } from '../app';
import { prepareJson, sendPrepared } from '../http/preparedReply';

export function describeStatus(clock: Clock, sources: SourceStatus[], fetchedAt: string | null): Status {
  return { fetchedAt, now: toIso(clock()), ready: sources.every(({ state }) => state !== 'pending'), sources };
}

export function statusRoutes(app: App, status: () => Status): void {
  app.get(
    '/status',
    { schema: { summary: "The backend's clock and the state of each source", response: { 200: statusSchema } } },
    (request, reply) => sendPrepared(request, reply, prepareJson(status()), 0),
  );
}
