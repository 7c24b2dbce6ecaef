import { gunzipSync } from 'node:zlib';
import { beforeAll, describe, expect, test } from 'vitest';
import { createApp } from './app';
import { HttpError } from './http/HttpError';
import { prepareJson, sendPrepared } from './http/preparedReply';

const logs = [];
let app;

beforeAll(async () => {
  app = await createApp({ dataset: { kind: 'recorded', heldAt: 0 }, log: (line) => logs.push(line) }, 'loopback');
  app.get('/value/:value', (request, reply) => sendPrepared(request, reply, prepareJson(request.params), 60));
  app.get('/refused', () => Promise.reject(new HttpError(503, 'Not yet.')));
  app.get('/broken/:place', (request) => Promise.reject(new Error(`failed at ${request.url}`)));
  app.post('/posted', () => ({}));
  return () => app.close();
});

describe('a prepared reply', () => {
  test('is compressed only for a client that accepts it', async () => {
    const compressed = await app.inject({ url: '/value/a', headers: { 'accept-encoding': 'gzip, br' } });
    const plain = await app.inject('/value/a');
    expect(plain.json()).toEqual({ value: 'a' });
    expect(String(gunzipSync(compressed.rawPayload))).toBe(plain.body);
    expect(plain.headers).toMatchObject({ 'cache-control': 'public, max-age=60', vary: 'accept-encoding' });
  });

  test('is a 304 only while it is unchanged', async () => {
    const headers = { 'if-none-match': (await app.inject('/value/a')).headers.etag };
    expect(await app.inject({ url: '/value/a', headers })).toMatchObject({ statusCode: 304, body: '' });
    expect(await app.inject({ url: '/value/b', headers })).toMatchObject({ statusCode: 200 });
  });
});

describe('an error', () => {
  test.each([
    [{ url: '/refused' }, 503, 'Not yet.'],
    [{ url: '/nowhere' }, 404, 'no such route'],
    [{ url: '/value/%zz' }, 400, 'not a valid url'],
    [{ url: '/posted', method: 'POST', payload: { text: 'x'.repeat(5000) } }, 413, 'too large'],
  ])('%# names its cause and is never cached', async (request, status, cause) => {
    const reply = await app.inject(request);
    expect(reply.statusCode).toBe(status);
    expect(reply.json()).toEqual({ error: expect.any(String), message: expect.stringContaining(cause) });
    expect(reply.headers['cache-control']).toBe('no-store');
  });

  test('that nobody foresaw tells neither the client nor the log what was asked', async () => {
    const reply = await app.inject('/broken/lisbon?lat=38.71');
    expect(reply.statusCode).toBe(500);
    expect(logs).toEqual([expect.stringContaining('/broken/:place failed')]);
    expect(reply.body + logs[0]).not.toMatch(/lisbon|38\.71/);
  });
});

test.each(['/value/a', '/refused', '/nowhere'])('%s names the dataset, for any origin to read', async (url) => {
  expect((await app.inject({ url, headers: { origin: 'null' } })).headers).toMatchObject({
    'wildfire-dataset': 'recorded; at=1970-01-01T00:00:00Z',
    'access-control-allow-origin': '*',
    'access-control-expose-headers': expect.stringContaining('wildfire-dataset'),
  });
});
