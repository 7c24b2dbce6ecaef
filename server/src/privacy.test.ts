import { randomUUID } from 'node:crypto';
import { cellAt, cellKey } from '@wildfire-map/core/grid';
import { undeclaredParts } from '@wildfire-map/core/privacy/undeclaredParts';
import { feedRow } from '@wildfire-map/testing/feeds/feedRow';
import { crashReport } from '@wildfire-map/testing/reports';
import { serverTraces } from '@wildfire-map/testing/serverTraces';
import { STAND_IN_KEY } from '@wildfire-map/testing/standIns/FirmsStandIn';
import { startTestBackend, type TestBackend } from '@wildfire-map/testing/startTestBackend';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';

const NOW = '2026-08-14T12:00Z';
const CLIENT = { 'x-forwarded-for': '203.0.113.77', 'user-agent': 'CanaryPhone/1', 'accept-language': 'gsw-LI' };
const CELL = cellKey(cellAt(40.27, -7.58, 10));
const ASKED_ID = 'feedc0defeedc0de';
const BBOX = '-7.581643,40.273916,-7.4,40.4';

/** For other clients of the API. The app never asks for them. */
const NOT_FOR_THE_APP = ['GET /detections', 'GET /burned'];

let backend: TestBackend;
beforeAll(async () => {
  backend = await startTestBackend({ now: NOW, keyed: true, rows: [feedRow({ lat: 38.71, lon: -9.14, at: NOW })] });
});
afterAll(() => backend.stop());

it('accepts no route or parameter that the inventory does not declare', async () => {
  const { paths } = await backend.json<{ paths: Record<string, Record<string, { parameters? }>> }>('/openapi.json');
  const undeclared = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).flatMap(([method, { parameters = [] }]) =>
      undeclaredParts(method.toUpperCase(), `${path}?${parameters.map(({ name }) => name).join('&')}`),
    ),
  );
  expect(undeclared.sort()).toEqual(NOT_FOR_THE_APP.sort());
});

it('keeps no trace of who asked for what, even when providers and requests fail', async () => {
  const written = (['log', 'warn', 'error'] as const).map((level) => vi.spyOn(console, level));
  const id = randomUUID();
  const paths = [
    `/cells/detections/24/${CELL}`,
    `/cells/burned/${CELL}`,
    `/cells/detections/25/${CELL}`,
    `/basemap/vector/unknown/${CELL}`,
    `/danger/today/${CELL}.png`,
    `/detections?bbox=${BBOX}`,
    `/detections?bbox=${BBOX},x`,
    `/burned?bbox=${BBOX}`,
    `/detections/${ASKED_ID}/incident`,
    `/burned/${ASKED_ID}`,
    `/nowhere/${CELL}/%zz?bbox=${BBOX}`,
    '/weather?lat=40.273916&lon=-7.581643',
    '/weather?lat=41.273916&lon=-7.581643',
    '/status',
  ];
  const replies: Response[] = [];
  for (const fault of [null, 500, 'invalid-key', 'cut-off'] as const) {
    if (fault) backend.standIns.fail([], fault);
    backend.advance(2 * 3_600_000);
    await backend.poll();
    for (const path of paths) replies.push(await backend.get(path, { headers: CLIENT }));
  }
  const headers = { ...CLIENT, 'content-type': 'application/json' };
  const body = JSON.stringify({ id, reports: [crashReport({ stack: ['provesTheSearchWorks:1:1'] })] });
  replies.push(await backend.get('/diagnostics', { method: 'POST', headers, body }));

  const traces = serverTraces(backend) + JSON.stringify(written.map(({ mock }) => mock.calls));
  expect(traces.includes('provesTheSearchWorks')).toBe(true);
  const secrets = [...Object.values(CLIENT), '127.0.0.1', CELL, ASKED_ID, '40.27', '-7.58', 'bbox=', id, STAND_IN_KEY];
  expect(secrets.filter((secret) => traces.includes(secret))).toEqual([]);
  expect(replies.flatMap((reply) => reply.headers.getSetCookie())).toEqual([]);
  expect((await Promise.all(replies.map((reply) => reply.text()))).join()).not.toContain(STAND_IN_KEY);

  const toProviders = JSON.stringify(backend.standIns.requests().map(({ url, headers }) => [url, headers]));
  expect(toProviders).toContain('40.27');
  expect([...Object.values(CLIENT), '40.273', CELL, id].filter((secret) => toProviders.includes(secret))).toEqual([]);
});
