import { z } from 'zod';
import { timestampSchema } from './freshness';

/** Weather is asked for, and cached, at two decimals: about a kilometre. */
export const roundForWeather = (degrees: number): number => Math.round(degrees * 100) / 100 + 0;

export const weatherSnapshotSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  fetchedAt: timestampSchema,
  forecastTime: timestampSchema,
  tempC: z.number(),
  humidityPct: z.number(),
  windMs: z.number(),
  windFromDeg: z.number(),
});

export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;
