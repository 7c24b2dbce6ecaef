import { setMaxListeners } from 'node:events';
import { roundForWeather, type WeatherSnapshot } from '@wildfire-map/core/models/weatherSnapshot';
import { HOUR_MS, MINUTE_MS, toIso, TTL_MS } from '@wildfire-map/core/time';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Context } from '../feature';
import { HttpError } from '../http/HttpError';
import { ProviderError } from '../providers/askProvider';
import { askMetNorway, type ForecastStep } from '../providers/metNorway';

const MAX_POINTS = 10_000;
/** One call at a time, this far apart, keeps any second under the provider's limit of 20. */
const CALL_SPACING_MS = 55;
/** About two seconds of waiting, which with the provider's time-out stays below the app's own. */
export const MAX_WAITING_CALLS = 40;
const NEAR_MS = 3 * HOUR_MS;
/** Hours kept beyond the next call, in case it fails. The rest of a nine-day forecast would only take memory. */
const SPARE_STEPS_MS = 8 * HOUR_MS;
/** For a conditional request, or to bridge a failure. Then the point is forgotten. */
const KEPT_AFTER_EXPIRY_MS = HOUR_MS;
const RETRY_AFTER_FAILURE_MS = 15_000;
const FIRST_PAUSE_MS = MINUTE_MS;
const LONGEST_PAUSE_MS = 30 * MINUTE_MS;

interface Forecast {
  steps: ForecastStep[];
  fetchedAt: number;
  lastModified: string | null;
}

interface Point {
  forecast?: Forecast;
  /** Why the last call failed. */
  problem?: string;
  askAgainAt: number;
}

/** The weather by point. It is held in memory alone, because the points tell where users are looking. */
export class Forecasts {
  private readonly points = new LRUCache<string, Point>({
    max: MAX_POINTS,
    ttl: KEPT_AFTER_EXPIRY_MS,
    ttlAutopurge: true,
  });
  private readonly calls = new Map<string, Promise<Point>>();
  private readonly queue = new PQueue({ intervalCap: 1, interval: CALL_SPACING_MS });
  private readonly stopping = new AbortController();
  private pauseMs = 0;
  private pausedUntil = 0;

  constructor(private readonly context: Pick<Context, 'config' | 'clock' | 'log'>) {
    // Every call under way listens for the stop.
    setMaxListeners(0, this.stopping.signal);
  }

  /** The forecast's step nearest to now, and for how long it will stay the answer. */
  async at(exactLat: number, exactLon: number): Promise<{ snapshot: WeatherSnapshot; freshForMs: number }> {
    const [lat, lon] = [roundForWeather(exactLat), roundForWeather(exactLon)];
    const { forecast, problem, askAgainAt } = await this.pointAt(lat, lon);
    const now = this.context.clock();
    const [nearest] = (forecast?.steps ?? [])
      .filter(({ time }) => Math.abs(time - now) <= NEAR_MS)
      .sort((a, b) => Math.abs(a.time - now) - Math.abs(b.time - now));
    if (!forecast || !nearest) {
      throw new HttpError(503, `No weather: ${problem ?? 'the provider has no forecast for this place and time'}.`);
    }
    const { time, ...values } = nearest;
    return {
      snapshot: { lat, lon, fetchedAt: toIso(forecast.fetchedAt), forecastTime: toIso(time), ...values },
      freshForMs: Math.max(0, Math.min(askAgainAt, time + HOUR_MS / 2) - now),
    };
  }

  stop(): void {
    this.stopping.abort();
    this.points.clear();
  }

  private pointAt(lat: number, lon: number): Point | Promise<Point> {
    const key = `${lat},${lon}`;
    const known = this.points.get(key);
    if (known && this.context.clock() < known.askAgainAt) return known;
    let call = this.calls.get(key);
    if (call) return call;

    const refusal = this.paused() ?? (this.queue.size >= MAX_WAITING_CALLS ? 'too many places are waiting' : undefined);
    if (refusal) return { ...known, problem: refusal, askAgainAt: 0 };
    call = this.queue
      .add(() => this.ask(lat, lon, known?.forecast), { throwOnTimeout: true })
      .then((point) => {
        this.points.set(key, point, {
          ttl: Math.max(0, point.askAgainAt - this.context.clock()) + KEPT_AFTER_EXPIRY_MS,
        });
        return point;
      })
      .finally(() => this.calls.delete(key));
    this.calls.set(key, call);
    return call;
  }

  private paused(): string | undefined {
    return this.context.clock() < this.pausedUntil ? 'the provider has asked for a pause' : undefined;
  }

  private async ask(lat: number, lon: number, last: Forecast | undefined): Promise<Point> {
    const { config, clock } = this.context;
    // The pause may have begun while this call was waiting its turn.
    const problem = this.paused();
    if (problem) return { forecast: last, problem, askAgainAt: 0 };
    try {
      // A 304 brings no further hours, so the whole forecast is asked for before those held run out.
      const lasting = last?.steps.some(({ time }) => time >= clock() + NEAR_MS);
      const since = (lasting && last?.lastModified) || null;
      const signal = this.stopping.signal;
      const reply = await askMetNorway(config, { lat, lon, lastModified: since, now: clock(), signal });
      if (!this.paused()) this.pauseMs = 0;
      const askAgainAt = clock() + Math.max(TTL_MS.weather, reply.expiresInMs);
      const steps = (reply.steps ?? last?.steps ?? []).filter(({ time }) => time <= askAgainAt + SPARE_STEPS_MS);
      return { forecast: { steps, fetchedAt: clock(), lastModified: reply.lastModified ?? since }, askAgainAt };
    } catch (error) {
      if (!(error instanceof ProviderError)) throw error;
      if (error.status === 404 || error.status === 422) return { askAgainAt: clock() + TTL_MS.weather };
      if (error.status === 429 || error.status === 403) this.pause(error.status);
      return {
        forecast: last,
        problem: `the provider failed (${error.message})`,
        askAgainAt: clock() + RETRY_AFTER_FAILURE_MS,
      };
    }
  }

  /** Stops all calls, for twice as long each time that the provider goes on refusing. */
  private pause(status: number): void {
    if (this.paused()) return;
    this.pauseMs = Math.min(LONGEST_PAUSE_MS, this.pauseMs * 2 || FIRST_PAUSE_MS);
    this.pausedUntil = this.context.clock() + this.pauseMs;
    const advice = status === 403 ? ' Check that CONTACT is set to a real address.' : '';
    this.context.log(`MET Norway answered ${status}: no weather calls for ${this.pauseMs / MINUTE_MS} min.${advice}`);
  }
}
