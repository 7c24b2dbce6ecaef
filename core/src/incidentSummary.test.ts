import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extentKm, incidentTrend, isDownwind } from './incidentSummary';

const known = { historyDays: 14, incomplete: false };

test.each([
  [5, 0, 'new'],
  [412, 120, 'rising'],
  [3, 1, 'steady'],
  [110, 100, 'steady'],
  [40, 100, 'falling'],
  [0, 1, 'unseen'],
  [0, 0, 'unseen'],
])('%d detections after %d is %s', (last24h, previous24h, trend) => {
  expect(incidentTrend({ ...known, last24h, previous24h })).toBe(trend);
});

test('missing data never reads as a fire easing, nor a short history as any trend', () => {
  fc.assert(
    fc.property(fc.nat(50), fc.nat(50), (last24h, previous24h) => {
      const counts = { ...known, last24h, previous24h };
      expect(['new', 'rising', 'unknown']).toContain(incidentTrend({ ...counts, incomplete: true }));
      expect(incidentTrend({ ...counts, historyDays: 1.5 })).toBe('unknown');
    }),
    { seed: 7 },
  );
});

test('a fire older than the history still has a trend when the last two days are whole', () => {
  const oldFire = { historyDays: 7, incomplete: true, recentIncomplete: false };
  expect(incidentTrend({ ...oldFire, last24h: 100, previous24h: 105 })).toBe('steady');
});

test('an extent narrows with latitude, and crosses the antimeridian', () => {
  const { width, height } = extentKm([179.9, 59.95, -179.9, 60.05]);
  expect(width).toBeCloseTo(11.12, 1);
  expect(height).toBeCloseTo(11.12, 1);
});

test('only a nearby observer in the path of the wind is downwind', () => {
  const fire = { lat: 38, lon: -8 };
  const south = { lat: 37.9, lon: -8 };
  expect([0, 40, 320, 90, 180].map((from) => isDownwind(fire, south, from))).toEqual([true, true, true, false, false]);
  expect(isDownwind(fire, { lat: 36, lon: -8 }, 0)).toBe(false);
});
