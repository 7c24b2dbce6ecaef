import { HOUR_MS } from '@wildfire-map/core/time';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { feedRow } from '../feeds/feedRow';
import { STAND_IN_KEY } from './FirmsStandIn';
import { startStandIns } from './startStandIns';

const viirs = (window) => `/data/active_fire/noaa-20-viirs-c2/csv/J1_VIIRS_C2_Global_${window}.csv`;
const MODIS = '/data/active_fire/modis-c6.1/csv/MODIS_C6_1_Global_24h.csv';
const area = (rest, key = STAND_IN_KEY) => `/api/area/csv/${key}/${rest}`;
const TIMES = ['06T23:59', '07T00:00', '12T00:00', '12T23:59', '13T00:48', '14T02:40', '14T02:41'];

let now, standIns;
beforeEach(async () => {
  now = Date.parse('2026-08-14T02:40Z');
  const rows = TIMES.map((time, lat) => feedRow({ lat, lon: -9.14, at: `2026-08-${time}Z` }));
  rows.push(feedRow({ lat: 40, lon: 22, at: '2026-08-13T09:53Z', satellite: 'Terra' }));
  standIns = await startStandIns(() => now, { rows });
});
afterEach(() => standIns.stop());

const get = (path, headers) => fetch(standIns.url + path, { headers });
const lines = async (path) => (await (await get(path)).text()).trimEnd().split('\n');
const rowNumbers = async (path) => (await lines(path)).slice(1).map((line) => Number.parseInt(line));

describe('FIRMS', () => {
  test('windows are UTC calendar days, and end at the clock', async () => {
    expect(await rowNumbers(viirs('24h'))).toEqual([4, 5]);
    expect(await rowNumbers(viirs('48h'))).toEqual([2, 3, 4, 5]);
    expect(await rowNumbers(viirs('7d'))).toEqual([1, 2, 3, 4, 5]);
    expect(await rowNumbers(area('VIIRS_NOAA20_NRT/world/2/2026-08-06'))).toEqual([0, 1]);
    expect(await rowNumbers(area('VIIRS_NOAA20_NRT/world/5/2026-08-14'))).toEqual([5]);
    standIns.firms.lagMs = HOUR_MS;
    expect(await rowNumbers(viirs('24h'))).toEqual([4]);
  });

  test('each layout has its own columns and spellings', async () => {
    const paths = [viirs('24h'), area('VIIRS_NOAA20_NRT/world/1/2026-08-13'), MODIS, area('MODIS_NRT/world/2')];
    const tables = await Promise.all(paths.map(lines));
    expect(tables.flatMap((table) => table.slice(0, 2))).toEqual([
      'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,confidence,version,bright_ti5,frp,daynight',
      '4,-9.14,331.2,0.41,0.37,2026-08-13,0048,N20,nominal,2.0NRT,295.4,4.2,D',
      'latitude,longitude,bright_ti4,scan,track,acq_date,acq_time,satellite,instrument,confidence,version,bright_ti5,frp,daynight',
      '4,-9.14,331.2,0.41,0.37,2026-08-13,48,N20,VIIRS,n,2.0NRT,295.4,4.2,D',
      'latitude,longitude,brightness,scan,track,acq_date,acq_time,satellite,confidence,version,bright_t31,frp,daynight',
      '40,22,331.2,1.1,1.05,2026-08-13,0953,T,60,6.1NRT,295.4,4.2,D',
      'latitude,longitude,brightness,scan,track,acq_date,acq_time,satellite,instrument,confidence,version,bright_t31,frp,daynight',
      '40,22,331.2,1.1,1.05,2026-08-13,953,Terra,MODIS,60,6.1NRT,295.4,4.2,D',
    ]);
  });

  test('answers 304 until the file changes, unless that is switched off', async () => {
    const headers = { 'if-modified-since': (await get(MODIS)).headers.get('last-modified') };
    const status = async () => (await get(MODIS, headers)).status;
    expect(await status()).toBe(304);
    standIns.firms.sendsNotModified = false;
    expect(await status()).toBe(200);
    standIns.firms.sendsNotModified = true;
    standIns.firms.setRows([feedRow({ lat: 41, lon: 22, at: '2026-08-13T09:53Z', satellite: 'Terra' })]);
    expect(await status()).toBe(200);
  });

  test.each([
    [area('MODIS_NRT/world/1', 'wrong'), 'Invalid MAP_KEY.'],
    [area('MODIS/world/1'), 'Invalid source.'],
    [area('MODIS_NRT/world/6'), 'Invalid day range'],
    [area('MODIS_NRT/world/1/soon'), 'Invalid date'],
  ])('refuses %s', async (path, message) => {
    const response = await get(path);
    expect([response.status, await response.text()]).toEqual([400, expect.stringContaining(message)]);
  });
});

test('MET Norway refuses a generic User-Agent and a fifth decimal', async () => {
  const status = async (lat, headers) =>
    (await get(`/weatherapi/locationforecast/2.0/compact?lat=${lat}&lon=0`, headers)).status;
  const named = { 'user-agent': 'WildfireMap/1.0.0' };
  expect([await status(38.7123, named), await status(38.71234, named), await status(38.7)]).toEqual([200, 403, 403]);
});

describe('a fault', () => {
  test('hits its target alone, for as long as it was set, and the log shows it', async () => {
    standIns.fail(['MODIS', '24h'], 500);
    standIns.fail('VIIRS_NOAA20', 429, 1);
    for (const path of [MODIS, viirs('7d'), viirs('7d'), area('MODIS_NRT/world/1'), MODIS]) await get(path);
    standIns.recover('MODIS');
    await get(MODIS);
    expect(standIns.requests('MODIS').map(({ status }) => status)).toEqual([500, 200, 500, 200]);
    expect(standIns.requests('7d').map(({ status }) => status)).toEqual([429, 200]);
  });

  test.each([
    ['html', /^<!DOCTYPE html>/],
    ['invalid-key', /^Invalid MAP_KEY\.$/],
    ['empty', /^latitude.*daynight\n$/],
    ['truncated', /\n40,22,.*,0953$/],
    ['rubbish', /\uFFFD/],
  ])('%s comes under 200', async (fault, body) => {
    standIns.fail('firms', fault);
    const response = await get(MODIS);
    expect([response.status, await response.text()]).toEqual([200, expect.stringMatching(body)]);
  });

  test('frozen serves nothing that came after it', async () => {
    standIns.fail('firms', 'frozen');
    now += 7 * HOUR_MS;
    expect(await rowNumbers(viirs('24h'))).toEqual([4, 5]);
    standIns.recover();
    expect(await rowNumbers(viirs('24h'))).toEqual([4, 5, 6]);
  });
});
