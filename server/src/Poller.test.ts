import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Poller } from './Poller';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const polling = (poll, log = () => {}) => new Poller({ routes() {}, poll, nextPollMs: () => 1000 }, log);

test("polls at the feature's pace until it is stopped", async () => {
  const poll = vi.fn(async () => {});
  const poller = polling(poll);
  await poller.poll();
  await vi.advanceTimersByTimeAsync(2500);
  expect(poll).toHaveBeenCalledTimes(3);
  poller.stop();
  await poller.poll();
  await vi.advanceTimersByTimeAsync(5000);
  expect(poll).toHaveBeenCalledTimes(3);
});

test('never runs two polls at once, nor keeps two timers', async () => {
  const events = [];
  const poller = polling(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve, 100));
    events.push('end');
  });
  void poller.poll();
  void poller.poll();
  await vi.advanceTimersByTimeAsync(200);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
  expect(vi.getTimerCount()).toBe(1);
});

test('logs a failed poll and goes on', async () => {
  const log = vi.fn();
  const poll = vi.fn().mockRejectedValueOnce(new Error('disk full')).mockResolvedValue(undefined);
  await polling(poll, log).poll();
  await vi.advanceTimersByTimeAsync(1000);
  expect(log.mock.calls).toEqual([['A poll failed: disk full']]);
  expect(poll).toHaveBeenCalledTimes(2);
});
