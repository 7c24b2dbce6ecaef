import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EMBEDDED_BASE_MAP } from '@wildfire-map/core/baseMap';
import { FETCHED_AT_HEADER } from '@wildfire-map/core/dataset';
import { cellAt, cellKey } from '@wildfire-map/core/grid';
import { baseMapMetaSchema } from '@wildfire-map/core/models/baseMapMeta';
import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import { startTestBackend } from '@wildfire-map/testing/startTestBackend';
import { temporaryFolder } from '@wildfire-map/testing/temporaryFolder';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { packagePath } from '../paths';

const NOW = '2026-08-14T00:00:00Z';
const MAP_FILE = packagePath('server/assets/basemap.pmtiles');
const IMAGERY_FILE = packagePath('server/assets/imagery.pmtiles');
const { map, imagery } = EMBEDDED_BASE_MAP;

const start = (settings = {}) => startTestBackend({ now: NOW, poll: false, settings });
const tileAt = (lat, lon, z) => cellKey(cellAt(lat, lon, z));

describe('the embedded base map', () => {
  let backend;
  beforeAll(async () => void (backend = await start()));
  afterAll(() => backend.stop());

  it('describes itself as the app assumes', async () => {
    const { fetchedAt, ...meta } = baseMapMetaSchema.parse(await backend.json('/basemap/meta'));
    expect(meta).toEqual(EMBEDDED_BASE_MAP);
    expect(Date.parse(fetchedAt)).toBe(Date.parse(NOW));
  });

  it('sends a tile gzipped, for any cache to keep, and once only', async () => {
    const { headers } = await backend.get('/basemap/map/embedded/0/0/0');
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/vnd.mapbox-vector-tile',
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=2592000',
      'access-control-allow-origin': '*',
    });
    expect(Date.parse(headers.get(FETCHED_AT_HEADER))).toBe(Date.parse(NOW));
    const again = await backend.get('/basemap/map/embedded/0/0/0', {
      headers: { 'if-none-match': headers.get('etag') },
    });
    expect(again.status).toBe(304);
  });

  it.each([
    ['Aznalcóllar', 37.52, -6.27],
    ['Séville', 37.38, -5.97],
    ['Paradise', 39.76, -121.62],
    ['Kolwezi', -10.71, 25.47],
    ['Labasa', -16.43, 179.38],
  ])('names %s close in', async (name, lat, lon) => {
    const reply = await backend.get(`/basemap/map/embedded/${tileAt(lat, lon, map.maxZoom)}`);
    expect(await reply.text()).toContain(name);
  });

  it('has a small tile for every place and zoom', async () => {
    const place = fc.tuple(fc.integer({ min: -85, max: 85 }), fc.integer({ min: -180, max: 180 }), fc.nat(map.maxZoom));
    const property = fc.asyncProperty(place, async ([lat, lon, z]) => {
      const reply = await backend.get(`/basemap/map/embedded/${tileAt(lat, lon, z)}`);
      expect(await reply.text()).toContain('ocean');
      expect(Number(reply.headers.get('content-length'))).toBeLessThan(100_000);
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });

  it('has imagery in the right place: the Sahara is bright and the Pacific dark', async () => {
    const redAt = async (lat, lon) => {
      const reply = await backend.get(`/basemap/imagery/embedded/${tileAt(lat, lon, imagery.maxZoom)}`);
      const image = sharp(await reply.arrayBuffer());
      expect(await image.metadata()).toMatchObject({ format: 'webp', width: imagery.tileSize });
      return (await image.stats()).channels[0].mean;
    };
    expect(await redAt(15, 10)).toBeGreaterThan(60);
    expect(await redAt(15, -140)).toBeLessThan(20);
  });

  it.each([
    ['map/embedded/2/4/0', 400, 'below 2 to the power'],
    ['map/embedded/30/0/0', 400, 'at most 22'],
    ['terrain/embedded/0/0/0', 400, 'map or imagery'],
    ['map/older/0/0/0', 404, '/basemap/meta'],
    ['imagery/embedded/9/0/0', 404, 'no such tile'],
  ])('refuses %s', async (path, status, cause) => {
    const reply = await backend.get(`/basemap/${path}`);
    expect([reply.status, (await reply.json()).message]).toEqual([status, expect.stringContaining(cause)]);
  });

  it('takes at most 30 MB with the rest of the generated data', () => {
    const rest = ['core/src/countries/boundaries.json', 'mobile/map-page/style/outlines.json'];
    const files = [MAP_FILE, IMAGERY_FILE, ...rest.map((path) => packagePath(path))];
    expect(files.reduce((sum, path) => sum + statSync(path).size, 0)).toBeLessThan(30_000_000);
  });
});

describe("an operator's files", () => {
  const saved = (name, bytes) => join(temporaryFolder({ [name]: bytes }), name);

  it('are served under ids of their own, beside the embedded ones', async () => {
    const backend = await start({ BASEMAP_FILE: MAP_FILE, IMAGERY_FILE });
    onTestFinished(backend.stop);
    const meta = await backend.json('/basemap/meta');
    expect(meta).toMatchObject({ approximate: false, imagery: { maxZoom: imagery.maxZoom, credit: imagery.credit } });
    for (const kind of ['map', 'imagery']) {
      expect(meta[kind].id).not.toBe('embedded');
      for (const id of [meta[kind].id, 'embedded']) {
        expect((await backend.get(`/basemap/${kind}/${id}/1/1/0`)).status).toBe(200);
      }
    }
  });

  it.skipIf(!hasSharedData)('give streets from OpenStreetMap, and empty tiles outside the extract', async () => {
    const backend = await start({ BASEMAP_FILE: sharedData('basemap', 'monaco.pmtiles') });
    onTestFinished(backend.stop);
    const meta = await backend.json('/basemap/meta');
    expect(meta.map).toMatchObject({ maxZoom: 15, credit: '© OpenStreetMap' });
    const inside = await backend.get(`/basemap/map/${meta.map.id}/${tileAt(43.735, 7.42, 15)}`);
    expect(await inside.text()).toContain('Boulevard du Jardin Exotique');
    expect((await backend.get(`/basemap/map/${meta.map.id}/${tileAt(37.5, -6.5, 15)}`)).status).toBe(204);
  });

  it.each([
    ['BASEMAP_FILE', 'does not exist', () => join(temporaryFolder(), 'absent')],
    ['BASEMAP_FILE', 'is not a PMTiles', () => saved('page', '<html>Not found</html>')],
    ['BASEMAP_FILE', 'is not a PMTiles', () => saved('empty', '')],
    ['BASEMAP_FILE', 'is not a PMTiles', () => temporaryFolder()],
    ['BASEMAP_FILE', 'does not hold vector', () => IMAGERY_FILE],
    ['IMAGERY_FILE', 'does not hold images', () => MAP_FILE],
    ['IMAGERY_FILE', 'is cut short', () => saved('half', readFileSync(IMAGERY_FILE).subarray(0, 50_000))],
  ])('stop the start when %s %s', async (setting, cause, makeFile) => {
    const path = makeFile();
    await expect(start({ [setting]: path })).rejects.toThrow(`${setting} ${path} ${cause}`);
  });
});
