import { z } from 'zod';
import type { Config } from '../config';
import { askProvider, ProviderError } from './askProvider';

const MAX_REPLY_BYTES = 1e6;
const TIMEOUT_MS = 6000;

const detailsSchema = z.object({
  air_temperature: z.number().min(-100).max(70),
  relative_humidity: z.number().min(0).max(101),
  wind_speed: z.number().min(0).max(150),
  wind_from_direction: z.number().min(0).max(360),
});
const stepSchema = z.object({
  time: z.iso.datetime({ offset: true }),
  data: z.object({ instant: z.object({ details: detailsSchema }) }),
});
const replySchema = z.object({ properties: z.object({ timeseries: z.array(z.unknown()) }) });

export interface ForecastStep {
  time: number;
  tempC: number;
  humidityPct: number;
  windMs: number;
  windFromDeg: number;
}

export interface ForecastReply {
  /** Null when the forecast has not changed. */
  steps: ForecastStep[] | null;
  lastModified: string | null;
  /** How long the provider wants to be left alone, by its own clock. */
  expiresInMs: number;
}

/** The steps that hold all four values: a missing one is never made up. */
export function readForecast(body: string): ForecastStep[] {
  let timeseries: unknown[];
  try {
    timeseries = replySchema.parse(JSON.parse(body)).properties.timeseries;
  } catch {
    throw new ProviderError('the reply is not a forecast');
  }
  return timeseries.flatMap((entry) => {
    const step = stepSchema.safeParse(entry).data;
    if (!step) return [];
    const { details } = step.data.instant;
    return {
      time: Date.parse(step.time),
      tempC: details.air_temperature,
      humidityPct: Math.min(100, details.relative_humidity),
      windMs: details.wind_speed,
      windFromDeg: details.wind_from_direction,
    };
  });
}

export interface ForecastRequest {
  lat: number;
  lon: number;
  lastModified: string | null;
  now: number;
  signal: AbortSignal;
}

export async function askMetNorway(config: Config, request: ForecastRequest): Promise<ForecastReply> {
  const { lat, lon, lastModified, now, signal } = request;
  const { status, headers, body } = await askProvider({
    url: `${config.WEATHER_URL}/weatherapi/locationforecast/2.0/compact?lat=${lat.toFixed(2)}&lon=${lon.toFixed(2)}`,
    contact: config.CONTACT,
    maxBytes: MAX_REPLY_BYTES,
    timeoutMs: TIMEOUT_MS,
    headers: lastModified ? { 'if-modified-since': lastModified } : {},
    signal,
  });
  const timeIn = (name: string): number => Date.parse(headers.get(name) ?? '');
  return {
    steps: status === 304 ? null : readForecast(body.toString()),
    lastModified: headers.get('last-modified'),
    expiresInMs: timeIn('expires') - (timeIn('date') || now) || 0,
  };
}
