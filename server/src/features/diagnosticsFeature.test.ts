import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIVE_DATASET } from '@wildfire-map/core/dataset';
import { MAX_BATCH_BYTES } from '@wildfire-map/core/privacy/report';
import { DAY_MS } from '@wildfire-map/core/time';
import { crashReport, usageReport } from '@wildfire-map/testing/reports';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createApp, type App } from '../app';
import { readConfig } from '../config';
import { summariseReports } from '../diagnostics/summariseReports';
import type { Feature } from '../feature';
import { RATE_LIMITS } from '../http/limitRates';
import { diagnosticsFeature } from './diagnosticsFeature';

let now = Date.parse('2026-08-14T12:00Z');
let folder: string, origin: string, app: App, feature: Feature;

beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'diagnostics-'));
  const context = { config: readConfig({ DATA_DIR: folder }), clock: () => now, dataset: LIVE_DATASET, log: () => {} };
  app = await createApp(context, context.config.TRUST_PROXY);
  feature = diagnosticsFeature(context);
  await feature.routes(app);
  origin = await app.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(async () => {
  await app.close();
  await feature.stop?.();
  rmSync(folder, { recursive: true });
});

async function send(method: string, body: unknown, headers = {}) {
  const reply = await fetch(`${origin}/diagnostics`, {
    method,
    body: typeof body === 'string' ? body : JSON.stringify(body),
    headers: { 'content-type': 'application/json', ...headers },
  });
  return { status: reply.status, ...((await reply.json()) as object) };
}

const batchOf = (...reports: unknown[]) => ({ id: randomUUID(), reports });

describe('/diagnostics', () => {
  it('stores, erases for the holder of the id alone, and stays erased', async () => {
    const batch = batchOf(crashReport({ stack: ['firstCrash:1:1'] }));
    expect(await send('POST', batch)).toEqual({ status: 200, outcome: 'stored', fetchedAt: '2026-08-14T12:00:00Z' });
    await send('DELETE', { id: randomUUID() });
    expect(summariseReports(folder)).toContain('firstCrash');
    expect(await send('DELETE', { id: batch.id })).toMatchObject({ status: 200, outcome: 'erased' });
    expect(await send('POST', batch)).toMatchObject({ status: 410 });
    expect(await send('DELETE', { id: batch.id })).toMatchObject({ status: 200, outcome: 'erased' });
    expect(summariseReports(folder)).not.toContain('firstCrash');
  });

  it('keeps nothing when reports and their erasure race', async () => {
    const batches = Array.from({ length: 10 }, () => batchOf(crashReport({ stack: ['racingCrash:1:1'] })));
    await Promise.all(
      batches.flatMap((batch) => [send('POST', batch), send('DELETE', { id: batch.id }), send('POST', batch)]),
    );
    expect(summariseReports(folder)).not.toContain('racingCrash');
  });

  it.each([
    ['text that is not JSON', '{"id":', 400, 'not JSON'],
    ['no body', '', 400, 'not JSON'],
    ['deep nesting', '['.repeat(30_000) + ']'.repeat(30_000), 400, 'expected object'],
    ['an undeclared field', batchOf({ ...usageReport(), lat: 38.71 }), 400, 'reports.0: Unrecognized key: "lat"'],
    ['an undeclared field beside the id', { ...batchOf(usageReport()), device: 'x' }, 400, '"device"'],
    ['an undeclared event', batchOf({ ...usageReport(), event: 'openedCabin' }), 400, 'reports.0.event'],
    ['coordinates in a message', batchOf(crashReport({ message: 'at 38.71' })), 400, 'must be scrubbed'],
    ['a URL in a stack', batchOf(crashReport({ stack: ['http://a/10/486/392:1:1'] })), 400, 'reports.0.stack.0'],
    ['an id that is not random', { id: 'anna', reports: [usageReport()] }, 400, 'id:'],
    ['too many reports', batchOf(...Array(41).fill(usageReport())), 400, '<=40'],
    ['too many bytes', ' '.repeat(MAX_BATCH_BYTES + 1), 413, `limit of ${MAX_BATCH_BYTES} bytes`],
  ])('refuses %s and names the cause', async (_, body, status, cause) => {
    expect(await send('POST', body)).toMatchObject({ status, message: expect.stringContaining(cause) });
  });

  it('refuses another content type, and a read', async () => {
    expect(await send('POST', batchOf(usageReport()), { 'content-type': 'text/plain' })).toMatchObject({
      status: 415,
      message: expect.stringContaining('application/json'),
    });
    expect((await fetch(`${origin}/diagnostics`)).status).toBe(404);
  });

  it('refuses a flood from one client, and still erases for it', async () => {
    const client = { 'x-forwarded-for': '192.0.2.9' };
    const batch = batchOf(usageReport());
    const statuses: number[] = [];
    for (let i = 0; i < RATE_LIMITS.reports + 20; i++) statuses.push((await send('POST', batch, client)).status);
    expect(statuses.filter((status) => status === 429)).toHaveLength(20);
    expect(await send('DELETE', { id: batch.id }, client)).toMatchObject({ status: 200 });
  });

  it('sheds a flood from many clients instead of queueing it', async () => {
    const payload = batchOf(...Array(300).fill({}));
    const replies = await Promise.all(
      Array.from({ length: 1000 }, (_, i) =>
        app.inject({ method: 'POST', url: '/diagnostics', payload, remoteAddress: `192.0.2.${100 + (i % 100)}` }),
      ),
    );
    expect(new Set(replies.map(({ statusCode }) => statusCode))).toEqual(new Set([400, 429]));
  });

  it('removes expired reports at each poll', async () => {
    await send('POST', batchOf(usageReport()));
    expect(summariseReports(folder)).toContain('appOpened');
    now += 30 * DAY_MS;
    await feature.poll?.();
    expect(summariseReports(folder)).toMatch(/^No reports/);
  });
});
