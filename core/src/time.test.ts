import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, toIso, toIsoDate, toMinute, WINDOW_HOURS, windowMinutes } from './time';

test('a window is (now - hours, now], whatever the seconds of now', () => {
  const now = fc.integer({ min: 1e12, max: 2e12 }).chain((time) => fc.constantFrom(time, time - (time % MINUTE_MS)));
  fc.assert(
    fc.property(now, fc.constantFrom(...WINDOW_HOURS), (time, hours) => {
      const { first, last } = windowMinutes(time, hours);
      const inside = (minute) => minute * MINUTE_MS > time - hours * HOUR_MS && minute * MINUTE_MS <= time;
      expect([first - 1, first, last, last + 1].map(inside)).toEqual([false, true, true, false]);
    }),
    { seed: 1 },
  );
});

test('24 hours reach back across midnight', () => {
  const { first } = windowMinutes(Date.parse('2026-08-14T02:40Z'), 24);
  expect(first).toBe(toMinute(Date.parse('2026-08-13T02:41Z')));
});

test('times and dates are written in UTC', () => {
  const time = Date.parse('2026-08-14T00:24:59.999+01:00');
  expect([toIso(time), toIsoDate(time)]).toEqual(['2026-08-13T23:24:59Z', '2026-08-13']);
});
