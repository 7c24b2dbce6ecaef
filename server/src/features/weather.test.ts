import { readFileSync } from 'node:fs';
import { weatherSnapshotSchema } from '@wildfire-map/core/models/weatherSnapshot';
import { HOUR_MS, MINUTE_MS } from '@wildfire-map/core/time';
import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import { startTestBackend } from '@wildfire-map/testing/startTestBackend';
import { describe, expect, onTestFinished, test } from 'vitest';
import { VERSION } from '../paths';
import { MAX_WAITING_CALLS } from '../weather/Forecasts';

const HERE = '/weather?lat=37.53&lon=-6.53';

async function start(options = {}) {
  const backend = await startTestBackend({ now: '2026-08-14T12:10Z', poll: false, ...options });
  onTestFinished(backend.stop);
  const { standIns } = backend;
  standIns.weather.forecast = (_lat, _lon, time) => ({
    air_temperature: new Date(time).getUTCHours(),
    relative_humidity: 21.5,
    wind_speed: 0,
    wind_from_direction: 270,
  });
  return { ...backend, calls: () => standIns.requests('weather') };
}

describe('/weather', () => {
  test('answers with the step nearest to now, which moves on without another call', async () => {
    const { json, advance, calls } = await start();
    expect(weatherSnapshotSchema.parse(await json(HERE))).toEqual({
      lat: 37.53,
      lon: -6.53,
      fetchedAt: '2026-08-14T12:10:00Z',
      forecastTime: '2026-08-14T12:00:00Z',
      tempC: 12,
      humidityPct: 21.5,
      windMs: 0,
      windFromDeg: 270,
    });
    advance(21 * MINUTE_MS);
    expect(await json(HERE)).toMatchObject({ forecastTime: '2026-08-14T13:00:00Z', tempC: 13 });
    expect(calls()).toHaveLength(1);
  });

  test('lets HTTP caches keep a reply until the nearest step changes', async () => {
    const { get } = await start();
    const { headers } = await get(HERE);
    expect(headers.get('cache-control')).toBe('public, max-age=1200');
    expect((await get(HERE, { headers: { 'if-none-match': headers.get('etag') } })).status).toBe(304);
  });

  test.each([
    [undefined, `WildfireMap/${VERSION}`],
    ['fires@example.org', `WildfireMap/${VERSION} fires@example.org`],
  ])('names the app and the contact %s, and sends two decimals', async (CONTACT, agent) => {
    const { json, calls } = await start({ settings: { CONTACT } });
    expect(await json('/weather?lat=37.5312345&lon=-1e-7')).toMatchObject({ lat: 37.53, lon: 0 });
    expect(calls()[0].url.search).toBe('?lat=37.53&lon=0.00');
    expect(calls()[0].headers['user-agent']).toBe(agent);
  });

  test('a crowd that opens one fire causes one call', async () => {
    const { json, calls } = await start();
    const crowd = Array.from({ length: 100 }, (_, user) => json(`/weather?lat=${37.53 + user / 1e5}&lon=-6.53`));
    expect(new Set((await Promise.all(crowd)).map(({ tempC }) => tempC))).toEqual(new Set([12]));
    expect(calls()).toHaveLength(1);
  });

  test('asks again after an hour, with If-Modified-Since', async () => {
    const { json, advance, calls } = await start();
    await json(HERE);
    advance(59 * MINUTE_MS);
    await json(HERE);
    advance(MINUTE_MS);
    expect(await json(HERE)).toMatchObject({ fetchedAt: '2026-08-14T13:10:00Z', tempC: 13 });
    expect(calls().map(({ status }) => status)).toEqual([200, 304]);
  });

  test('never asks before Expires', async () => {
    const { json, advance, calls, standIns } = await start();
    standIns.weather.expiresAfterMs = 3 * HOUR_MS;
    await json(HERE);
    advance(179 * MINUTE_MS);
    expect(await json(HERE)).toMatchObject({ tempC: 15 });
    expect(calls()).toHaveLength(1);
    advance(MINUTE_MS);
    await json(HERE);
    expect(calls()).toHaveLength(2);
  });

  test('stays on the hour through a long run of 304s', async () => {
    const { json, advance, standIns } = await start({ now: '2026-08-14T00:10Z' });
    standIns.weather.modelRunMs = 24 * HOUR_MS;
    for (let hour = 0; hour < 20; hour++, advance(HOUR_MS)) expect(await json(HERE)).toMatchObject({ tempC: hour });
  });

  test.each([500, 404, 422, 'html', 'rubbish', 'cut-off', 'truncated', 'endless', 'empty', 'hang'])(
    'is a 503 with its cause when the provider gives %s, and is not asked again at once',
    async (fault) => {
      const { get, standIns, calls, advance } = await start();
      standIns.fail('weather', fault, 1);
      const response = await get(HERE);
      expect([response.status, (await response.json()).message]).toEqual([503, expect.stringMatching(/^No weather: /)]);
      expect((await get(HERE)).status).toBe(503);
      expect(calls()).toHaveLength(1);
      advance(HOUR_MS);
      expect((await get(HERE)).status).toBe(200);
    },
  );

  test('serves the old forecast, with its true age, while the provider fails and a step is near', async () => {
    const { json, get, advance, standIns } = await start();
    await json(HERE);
    standIns.fail('weather', 502);
    advance(2 * HOUR_MS);
    expect(await json(HERE)).toMatchObject({ fetchedAt: '2026-08-14T12:10:00Z', tempC: 14 });
    advance(12 * HOUR_MS);
    expect((await get(HERE)).status).toBe(503);
  });

  test('never makes up a missing value', async () => {
    const { get, standIns } = await start();
    standIns.weather.forecast = () => ({ air_temperature: 30, relative_humidity: 20, wind_speed: null });
    expect((await get(HERE)).status).toBe(503);
  });

  test('a 429 stops the calls for every place, for twice as long if it comes again', async () => {
    const { get, advance, standIns, calls, logs } = await start();
    standIns.fail('weather', 429, 2);
    const counts = [];
    for (const [place, wait] of [0, 59, 1, 119, 1].entries()) {
      advance(wait * 1000);
      counts.push([(await get(`/weather?lat=${place}&lon=0`)).status, calls().length].join());
    }
    expect(counts).toEqual(['503,1', '503,1', '503,2', '503,2', '200,3']);
    expect(logs).toEqual([expect.stringContaining('429'), expect.stringContaining('2 min')]);
  });

  test('refuses places beyond its queue without asking the provider', async () => {
    const { backend, calls } = await start();
    const places = Array.from({ length: 10 * MAX_WAITING_CALLS }, (_, place) => `/weather?lat=${place / 100}&lon=0`);
    const replies = await Promise.all(places.map((url) => backend.app.inject(url)));
    const refused = replies.filter(({ statusCode }) => statusCode === 503);
    expect(refused[0].json().message).toBe('No weather: too many places are waiting.');
    expect(calls()).toHaveLength(places.length - refused.length);
    expect(calls().length).toBeGreaterThanOrEqual(MAX_WAITING_CALLS);
  });

  test.each([
    ['lat=91&lon=0', 'lat must be a number from -90 to 90'],
    ['lat=1&lon=', 'lon must be a number from -180 to 180'],
    ['lat=38,7&lon=1', 'lat must be a number from -90 to 90'],
    ['lon=1', 'lat must be a number from -90 to 90'],
  ])('refuses %s', async (query, message) => {
    const { get, calls } = await start();
    const response = await get(`/weather?${query}`);
    expect([response.status, (await response.json()).message, calls()]).toEqual([400, message, []]);
  });
});

describe.skipIf(!hasSharedData)('recorded replies', () => {
  const recorded = (city) => JSON.parse(readFileSync(sharedData(`weather/metno_compact_${city}.json`), 'utf8')).data;

  test.each(['beijing', 'newyork'])('%s reads correctly, also under 203', async (city) => {
    const { time, data } = recorded(city).properties.timeseries[1];
    const { json, standIns } = await start({ now: Date.parse(time) - 20 * MINUTE_MS });
    standIns.fail('weather', { status: 203, body: JSON.stringify(recorded(city)) });
    expect(await json(HERE)).toMatchObject({
      forecastTime: time,
      tempC: data.instant.details.air_temperature,
      humidityPct: data.instant.details.relative_humidity,
      windMs: data.instant.details.wind_speed,
      windFromDeg: data.instant.details.wind_from_direction,
    });
  });

  test('a forecast from years ago is not passed off as now', async () => {
    const { get, standIns } = await start();
    standIns.fail('weather', { body: JSON.stringify(recorded('beijing')) });
    expect((await get(HERE)).status).toBe(503);
  });
});
