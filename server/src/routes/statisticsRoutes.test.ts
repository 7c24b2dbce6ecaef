import { statisticsSchema } from '@wildfire-map/core/models/statistics';
import { DAY_MS, HOUR_MS } from '@wildfire-map/core/time';
import { feedRow } from '@wildfire-map/testing/feeds/feedRow';
import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import { startTestBackend, type TestBackend } from '@wildfire-map/testing/startTestBackend';
import { afterEach, describe, expect, it } from 'vitest';

const NOW = Date.parse('2026-08-14T12:00Z');
const PORTUGAL = { lat: 40.2, lon: -8 };
const ANGOLA = { lat: -12, lon: 18 };
const ATLANTIC = { lat: 30, lon: -40 };

const rowsAt = (place, count, hoursAgo, satellite?) =>
  Array.from({ length: count }, (_, row) =>
    feedRow({ lat: place.lat + row / 100, lon: place.lon, at: NOW - hoursAgo * HOUR_MS, satellite }),
  );
const everyDay = (place, count, satellite?) =>
  Array.from({ length: 14 }, (_, day) => rowsAt(place, count, 24 * day + 6, satellite)).flat();

const ROWS = [...everyDay(ANGOLA, 2), ...rowsAt(PORTUGAL, 3, 5), ...rowsAt(ATLANTIC, 1, 1)];

let server: TestBackend;
afterEach(() => server.stop());

const ask = async (query = '') => statisticsSchema.parse(await server.json(`/stats?${query}`));

describe('GET /stats', () => {
  it('gives the world over 24 h unless asked otherwise, and takes a region in any letter case', async () => {
    server = await startTestBackend({ now: NOW, rows: ROWS });
    const world = await ask();
    expect(world).toMatchObject({
      fetchedAt: '2026-08-14T12:00:00Z',
      incomplete: false,
      total: { count: 6, compared: 5, previous: 2, changePct: 150 },
      top: [
        { countryCode: 'PT', count: 3, compared: 3, previous: 0, changePct: null },
        { countryCode: 'AO', count: 2, compared: 2, previous: 2, changePct: 0 },
      ],
      leftOut: [],
    });
    expect(world.daily.map(({ count }) => count)).toEqual([2, 2, 2, 2, 2, 2, 6]);
    expect((await ask('region=Africa&window=48')).top).toMatchObject([{ countryCode: 'AO', count: 4 }]);
    expect((await ask('region=pt')).daily.map(({ count }) => count)).toEqual([0, 0, 0, 0, 0, 0, 3]);
    expect(await ask('region=IS')).toMatchObject({ total: { count: 0 }, top: [] });
  });

  it('names the cause of a refusal, and answers 503 until there is data', async () => {
    server = await startTestBackend({ now: NOW, rows: ROWS, poll: false });
    expect((await server.get('/stats')).status).toBe(503);
    for (const query of ['region=Atlantis', 'region=', 'region=constructor', 'region=PT&region=ES', 'window=72']) {
      const reply = await server.get(`/stats?${query}`);
      expect(reply.status).toBe(400);
      expect(await reply.text()).toMatch(new RegExp(`${query.slice(0, 6)}.* must be`));
    }
  });

  it('has no change over 7 d until the history holds the whole week before', async () => {
    const later = Array.from({ length: 8 }, (_, day) => rowsAt(ANGOLA, 2, 6 - 24 * (day + 1))).flat();
    server = await startTestBackend({ now: NOW, rows: [...ROWS, ...later] });
    const unknown = { compared: null, previous: null, changePct: null };
    expect((await ask('window=168')).total).toEqual({ count: 18, ...unknown });

    // Each 24 h has rows by now, but the oldest began before the history did.
    server.advance(6 * DAY_MS);
    await server.poll();
    expect((await ask('window=168')).total).toMatchObject(unknown);

    server.advance(DAY_MS);
    await server.poll();
    expect((await ask('window=168')).total).toEqual({ count: 14, compared: 14, previous: 17, changePct: -17.6 });
  });

  it('leaves out a source that has never answered, and takes it in once it does', async () => {
    server = await startTestBackend({ now: NOW, rows: [...ROWS, ...everyDay(ANGOLA, 1, 'NOAA-21')], poll: false });
    server.standIns.fail('VIIRS_NOAA21', 500);
    await server.poll();
    const without = await ask('region=AO');
    expect(without).toMatchObject({ incomplete: true, leftOut: ['NOAA-21'], total: { count: 2, changePct: 0 } });
    expect(without.daily.map(({ missing }) => missing)).toEqual(Array(7).fill(['NOAA-21']));

    server.standIns.recover();
    await server.poll();
    expect(await ask('region=AO')).toMatchObject({ incomplete: false, leftOut: [], total: { count: 3 } });
  });

  it('shows an outage as unknown days, not as a fall', async () => {
    server = await startTestBackend({ now: NOW, rows: ROWS });
    server.standIns.fail([], 500);
    server.advance(2 * DAY_MS);
    await server.poll();
    const { daily, total, incomplete } = await ask();
    expect(daily.map(({ count }) => count)).toEqual([2, 2, 2, 2, 6, null, null]);
    expect({ incomplete, ...total }).toMatchObject({ incomplete: true, previous: null, changePct: null });
  });
});

describe.skipIf(!hasSharedData)('GET /stats on recorded data', () => {
  const replay = (folder, now) => startTestBackend({ replay: [sharedData(folder)], now, keyed: true });

  it('gives +36.8% for the week to 16 April 2022', async () => {
    server = await replay('world-modis-2022', '2022-04-16T00:00Z');
    const { total, top } = await ask('window=168&region=world');
    expect(total).toEqual({ count: 26_137, compared: 26_111, previous: 19_093, changePct: 36.8 });
    expect(top).toHaveLength(10);
  });

  it('gives +8.5% across the outage of Aqua, where all rows would give -49.9%', async () => {
    server = await replay('world-modis-2022', '2022-04-11T00:00Z');
    const { total, leftOut, daily } = await ask('window=168&region=world');
    expect(total).toEqual({ count: 20_382, compared: 20_284, previous: 18_700, changePct: 8.5 });
    expect(leftOut).toEqual(['Aqua']);
    expect(daily.map(({ missing }) => missing)).toEqual(Array(7).fill(['Aqua']));
  });

  it('counts what the map counts in Iberia', async () => {
    server = await replay('iberia-2026', '2026-08-14T00:00Z');
    const replies = await Promise.all([24, 48, 168].map((hours) => ask(`window=${hours}`)));
    expect(replies.map(({ total }) => total.count)).toEqual([1382, 3365, 9421]);
    expect(replies[2].top[0].countryCode).toBe('ES');
  });
});
