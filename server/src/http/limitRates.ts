import { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@wildfire-map/core/time';
import type { FastifyRequest } from 'fastify';
import type { App } from '../app';
import { HttpError } from './HttpError';

/** Requests a minute from one address. A carrier puts hundreds of phones behind one, so even the strict ones are wide. */
export const RATE_LIMITS = { reports: 120, erasures: 60, lists: 300, weather: 600, map: 60_000 } as const;

type Tier = keyof typeof RATE_LIMITS;

const MAX_CLIENTS = 100_000;

function tierOf({ method, routeOptions }: FastifyRequest): Tier {
  switch (routeOptions.url) {
    case '/diagnostics':
      return method === 'DELETE' ? 'erasures' : 'reports';
    case '/detections':
    case '/burned':
      return 'lists';
    case '/weather':
      return 'weather';
    default:
      return 'map';
  }
}

/**
 * Counts requests by address, in memory, and forgets every address each minute. The plugin of @fastify/rate-limit
 * would keep them until crowded out, and costs several promises a request.
 */
export function limitRates(app: App): void {
  const clients = new Map<string, Record<Tier, number>>();
  let minuteStart = Date.now();
  const timer = setInterval(() => {
    clients.clear();
    minuteStart = Date.now();
  }, MINUTE_MS).unref();
  app.addHook('onClose', async () => clearInterval(timer));

  function countsOf(address: string): Record<Tier, number> {
    let counts = clients.get(address);
    if (counts) return counts;
    if (clients.size >= MAX_CLIENTS) clients.clear();
    // One IPv6 client has a whole /64, whose addresses share their counts.
    const network = normalizeIP(address);
    counts = clients.get(network) ?? { reports: 0, erasures: 0, lists: 0, weather: 0, map: 0 };
    clients.set(network, counts).set(address, counts);
    return counts;
  }

  app.addHook('onRequest', (request, reply, done) => {
    const tier = tierOf(request);
    const address = request.ip ?? '';
    // That is the operator, or everybody at once behind a proxy that does not say for whom it asks.
    if (tier === 'map' && (address === '127.0.0.1' || address === '::1')) return done();
    if (++countsOf(address)[tier] <= RATE_LIMITS[tier]) return done();
    const seconds = Math.max(1, Math.ceil((minuteStart + MINUTE_MS - Date.now()) / 1000));
    reply.header('retry-after', seconds);
    done(new HttpError(429, `Over the limit of ${RATE_LIMITS[tier]} such requests a minute. Retry in ${seconds} s.`));
  });
}
