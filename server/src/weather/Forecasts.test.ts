import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { askMetNorway } from '../providers/metNorway';
import { Forecasts } from './Forecasts';

vi.mock('../providers/metNorway');
afterEach(() => vi.useRealTimers());

test('no second holds more than 20 calls, however the requests arrive', async () => {
  vi.useFakeTimers();
  const gaps = fc.array(fc.integer({ min: 0, max: 70 }), { minLength: 80, maxLength: 120 });
  const property = fc.asyncProperty(gaps, async (waits) => {
    const calls = [];
    vi.mocked(askMetNorway).mockImplementation(async () => {
      calls.push(Date.now());
      return { steps: [{ time: Date.now() }], lastModified: null, expiresInMs: 0 };
    });
    const forecasts = new Forecasts({ clock: Date.now });
    for (const [place, wait] of waits.entries()) {
      forecasts.at(place / 10, 0).catch(() => {});
      await vi.advanceTimersByTimeAsync(wait);
    }
    await vi.advanceTimersByTimeAsync(5000);
    forecasts.stop();
    expect(calls.length).toBeGreaterThan(40);
    expect(Math.min(...calls.slice(20).map((time, index) => time - calls[index]))).toBeGreaterThan(1000);
  });
  await fc.assert(property, { seed: 1, numRuns: 20 });
});
