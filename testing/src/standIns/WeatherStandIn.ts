import { HOUR_MS, MINUTE_MS, toIso } from '@wildfire-map/core/time';
import { seededRandom } from '../generator/seededRandom';
import { refusal, type StandInReply, type StandInRequest, type StandInRoute } from './standInRoute';

export interface WeatherValues {
  air_temperature: number;
  relative_humidity: number;
  wind_speed: number;
  wind_from_direction: number;
}

const PATH = '/weatherapi/locationforecast/2.0/compact';
const FORECAST_HOURS = 48;
const GENERIC_AGENT = /^(node|undici|axios|okhttp|dalvik|java|curl|wget|python|go-http|mozilla)\b|^$/i;

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** Warmer near the equator and in the afternoon, and the same for the same place and hour. */
function inventWeather(lat: number, lon: number, time: number): WeatherValues {
  const random = seededRandom(Math.round(lat), Math.round(lon));
  const afternoon = Math.cos(((time / HOUR_MS + lon / 15 - 15) * Math.PI) / 12);
  return {
    air_temperature: tenths(29 - lat ** 2 / 260 + 6 * afternoon + 4 * random()),
    relative_humidity: tenths(32 - 14 * afternoon + 25 * random()),
    wind_speed: tenths(2.5 + 1.5 * afternoon + 6 * random()),
    wind_from_direction: tenths((360 * random() + 20 * (1 + afternoon)) % 359),
  };
}

/** MET Norway's Locationforecast, with its terms of use. Tag: `weather`. */
export class WeatherStandIn {
  /** The forecast for a place and an hour. Null leaves that hour out. */
  forecast: (lat: number, lon: number, time: number) => WeatherValues | null = inventWeather;
  expiresAfterMs = 30 * MINUTE_MS;
  /** Until the next model run, a conditional request gets 304. */
  modelRunMs = 6 * HOUR_MS;

  readonly routes: StandInRoute[] = [
    { tags: ({ pathname }) => (pathname === PATH ? ['weather'] : null), answer: (request) => this.answer(request) },
  ];

  private answer({ url, headers, now, empty }: StandInRequest): StandInReply {
    if (GENERIC_AGENT.test(headers['user-agent'] ?? '')) return refusal(403, 'Identify yourself in the User-Agent.');
    const texts = ['lat', 'lon'].map((name) => url.searchParams.get(name) ?? '');
    if (texts.some((text) => /\.\d{5}/.test(text))) return refusal(403, 'Use at most 4 decimals.');
    const [lat, lon] = texts.map(Number.parseFloat);
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return refusal(400, 'Illegal lat or lon.');

    const modelRun = now - (now % this.modelRunMs);
    const dates = {
      date: new Date(now).toUTCString(),
      expires: new Date(now + this.expiresAfterMs).toUTCString(),
      'last-modified': new Date(modelRun).toUTCString(),
    };
    if (Date.parse(headers['if-modified-since'] ?? '') >= modelRun) return { status: 304, headers: dates };

    const timeseries = Array.from({ length: empty ? 0 : FORECAST_HOURS }).flatMap((_, step) => {
      const time = now - (now % HOUR_MS) + step * HOUR_MS;
      const details = this.forecast(lat, lon, time);
      return details ? [{ time: toIso(time), data: { instant: { details } } }] : [];
    });
    const body = JSON.stringify({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lon, lat, 0] },
      properties: { meta: { updated_at: toIso(modelRun) }, timeseries },
    });
    return { type: 'application/json', headers: dates, body };
  }
}
