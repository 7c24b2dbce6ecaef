import { readdirSync, readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { insideTest } from '@wildfire-map/core/burned/rings';
import { burnAt, burnsInView } from '@wildfire-map/core/cells/burnedPiece';
import { cellAt, cellKey } from '@wildfire-map/core/grid';
import { burnedDetailSchema, burnedListSchema } from '@wildfire-map/core/models/burnedArea';
import { burnedCellSchema } from '@wildfire-map/core/models/burnedCell';
import { loadBurnedView, servedIds, sourceNamed } from '@wildfire-map/testing/outlines/askBurned';
import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import { startTestBackend } from '@wildfire-map/testing/startTestBackend';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

const EUROPE_FILE = sharedData('burned/effis_europe_30d_2026-08-14.geojson');
const EUROPE = [-25, 27, 45, 72] as const;
const recorded = (path) => ({ body: readFileSync(sharedData(path)) });

describe.skipIf(!hasSharedData)('a summer month of Europe', () => {
  let served;
  beforeAll(async () => {
    served = await startTestBackend({
      now: '2026-08-14T00:00Z',
      replay: [sharedData('iberia-2026'), EUROPE_FILE],
      keyed: true,
    });
  });
  afterEach(() => served.standIns.recover());
  afterAll(() => served.stop());

  test('serves every outline', async () => {
    const list = burnedListSchema.parse(await served.json('/burned'));
    expect(list).toMatchObject({ total: 2716, trimmed: false, incomplete: false });
    expect(list.features.reduce((sum, { properties }) => sum + properties.areaHa, 0)).toBe(699_891);
    // Of the file's seven, two have a second part that is only a line.
    expect(list.features.filter(({ geometry }) => geometry.type === 'MultiPolygon')).toHaveLength(5);
    expect(sourceNamed(served, 'EFFIS')).toMatchObject({ state: 'ok', skipped: 0 });
  });

  test('the large fire lies in its outline, whose count agrees with a plain count', async () => {
    const fire = { lat: 37.531, lon: -6.533 };
    const cell = cellAt(fire.lat, fire.lon, 10);
    const burn = burnAt(cell, burnedCellSchema.parse(await served.json(`/cells/burned/${cellKey(cell)}`)), fire);
    expect(burn).toMatchObject({ burnDate: '2026-08-07', areaHa: 42_454 });

    const { geometry } = JSON.parse(readFileSync(EUROPE_FILE, 'utf8')).features.find(
      (f) => f.properties.area_ha === 42_454,
    );
    const isInside = insideTest(geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates);
    const { detections } = await served.json('/detections?window=168&bbox=-7,37,-6,38');
    const count = detections.filter(({ lat, lon }) => isInside(lon, lat)).length;
    expect(count).toBeGreaterThan(4000);
    expect(burnedDetailSchema.parse(await served.json(`/burned/${burn.id}`)).detectionsInside.count).toBe(count);
  });

  test.each([2, 3, 4, 5])('Europe at map zoom %i counts every outline in a tenth of the GeoJSON', async (zoom) => {
    const { pieces, bytes } = await loadBurnedView(served, EUROPE, zoom);
    expect(burnsInView(pieces, [-180, -85, 180, 85]).reduce((sum, row) => sum + (row.count ?? 1), 0)).toBe(2716);
    expect(bytes).toBeLessThan(Math.min(62_000, gzipSync(readFileSync(EUROPE_FILE)).length / 10));
  });

  test.each(hasSharedData ? readdirSync(sharedData('provider-errors')) : [])('%s replaces nothing', async (name) => {
    const status = Number(/http(\d+)/.exec(name)[1]);
    served.standIns.fail('burned', { status, ...recorded(`provider-errors/${name}`) });
    await served.poll();
    expect(await served.json('/burned')).toMatchObject({ total: 2716, incomplete: true });
    expect(sourceNamed(served, 'EFFIS').state).toBe('failing');
  });

  test('both replies with swapped axes are refused', async () => {
    served.standIns.fail('effis-rest', 503);
    served.standIns.fail('effis-wfs', recorded('burned/effis_wfs100_season_2026.latlon.json'));
    served.standIns.fail('GWIS_EUROPE', recorded('burned/gwis_wfs100_nrt_week_iberia_2026-07-04.RAW.latlon.geojson'));
    await served.poll();
    expect((await served.json('/burned')).total).toBe(2716);
    expect(sourceNamed(served, 'EFFIS').problem).toMatch(/swapped/);
    expect(sourceNamed(served, 'GWIS_EUROPE').problem).toMatch(/swapped/);
  });
});

describe.skipIf(!hasSharedData)('recorded replies', () => {
  const start = async (now) => {
    const served = await startTestBackend({ now, poll: false });
    onTestFinished(() => served.stop());
    return served;
  };

  test("GWIS's raw reply loads once its axes are in order", async () => {
    const served = await start('2026-07-04T12:00Z');
    const text = recorded('burned/gwis_wfs100_nrt_week_iberia_2026-07-04.RAW.latlon.geojson').body.toString();
    served.standIns.fail('GWIS_EUROPE', { body: text.replace(/\[ ([-\d.]+), ([-\d.]+) \]/g, '[$2,$1]') });
    await served.poll();
    expect(await servedIds(served)).toHaveLength(84);
    expect(await served.json('/burned/g15411672')).toMatchObject({
      burnDate: '2026-07-02',
      areaHa: 386,
      region: 'global',
    });
  });

  test("EFFIS's own fields are read from both services", async () => {
    const served = await start('2026-10-09T12:00Z');
    served.standIns.fail('effis-rest', 502);
    served.standIns.fail('effis-wfs', recorded('burned/effis_wfs110_week_one_feature_2026-10-09.excerpt.geojson'));
    await served.poll();
    expect(await served.json('/burned/e819925')).toMatchObject({
      burnDate: '2026-10-02',
      updatedDate: '2026-10-08',
      areaHa: 0,
      commune: 'Chiusano di San Domenico',
      landCover: { transitional: 100 },
      protectedPct: 100,
    });

    // The excerpt has no shapes, so each record's box stands in.
    const results = JSON.parse(recorded('burned/effis_rest_page_2026-11.excerpt.json').body).results.map((record) => {
      const [w, s, e, n] = record.bbox;
      return {
        ...record,
        shape: {
          type: 'Polygon',
          coordinates: [
            [
              [w, s],
              [e, s],
              [e, n],
              [w, s],
            ],
          ],
        },
      };
    });
    served.setNow('2026-11-12T12:00Z');
    served.standIns.fail('effis-rest', { body: JSON.stringify({ count: 2, results }) });
    await served.poll();
    expect(await served.json('/burned/e871348')).toMatchObject({
      burnDate: '2026-11-09',
      areaHa: 36,
      province: 'Pyrénées-Atlantiques',
      landCover: { broadleaf: 8.8, otherNatural: 91.2 },
    });
    expect(await served.json('/burned/e871334')).toMatchObject({ areaHa: 0, landCover: null, protectedPct: 0 });
  });
});
