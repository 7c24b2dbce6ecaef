import { AxiosError } from 'axios';
import { z } from 'zod';
import { callBackend, onCallEnded, setDataApi } from './callBackend';
import { createHttpDataApi } from './createHttpDataApi';

const CALL = { name: 'count', path: '/count?lat=38.71', schema: z.object({ count: z.number() }) };
const LIVE = { 'wildfire-dataset': 'live' };
const apiWith = (adapter) => createHttpDataApi('http://backend.test', { adapter });
const answering = (status, data, headers = LIVE) => apiWith(async () => ({ status, data, headers }));
const throwing = (code) => apiWith(() => Promise.reject(new AxiosError('failed', code)));

it('gives the validated reply with its dataset, and allows 10 s for it', async () => {
  const headers = { 'wildfire-dataset': 'recorded; at=2026-08-14T00:00:00Z' };
  const adapter = jest.fn(async () => ({ status: 200, data: '{"count":3}', headers }));
  expect(await apiWith(adapter).send(CALL)).toEqual({
    data: { count: 3 },
    dataset: { kind: 'recorded', heldAt: Date.parse('2026-08-14T00:00Z') },
  });
  expect(adapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 10_000, url: CALL.path }));
});

it.each([
  ['no network', throwing(AxiosError.ERR_NETWORK), { kind: 'offline', isFinal: false }],
  ['a time-out', throwing(AxiosError.ETIMEDOUT), { kind: 'timeout', isFinal: false }],
  ['a 503', answering(503, '{}'), { kind: 'server', status: 503, isFinal: false }],
  ['a rate limit', answering(429, '{}'), { kind: 'server', isFinal: false }],
  ['a 404', answering(404, '{}'), { kind: 'server', isFinal: true }],
  ['a sign-in page from a hotel’s network', answering(200, '<html>', {}), { kind: 'badReply' }],
  ['a reply of another shape', answering(200, '{"count":"3"}'), { kind: 'badReply' }],
  ['a reply with no dataset', answering(200, '{"count":3}', {}), { kind: 'badReply' }],
])('names %s', async (_, api, failure) => {
  await expect(api.send(CALL)).rejects.toMatchObject(failure);
});

it('tells listeners of failures without the path, and not of calls that were called off', async () => {
  const heard = [];
  const stop = onCallEnded((outcome) => heard.push(outcome));
  setDataApi(throwing(AxiosError.ERR_NETWORK));
  const calledOff = new AbortController();
  calledOff.abort();
  await Promise.allSettled([callBackend(CALL), callBackend(CALL, calledOff.signal)]);
  stop();
  expect(heard).toEqual([{ name: 'count', durationMs: expect.any(Number), failure: expect.any(Error) }]);
  expect(heard[0].failure.message).toBe('offline');
});
