import { expect, test } from 'vitest';
import { bearingDeg, compassPoint } from './compass';

test.each([
  [0, 'n'],
  [22, 'n'],
  [23, 'ne'],
  [315, 'nw'],
  [350, 'n'],
  [360, 'n'],
  [-90, 'w'],
])('%d° is %s', (degrees, point) => {
  expect(compassPoint(degrees)).toBe(point);
});

test('a bearing takes the short way across the antimeridian', () => {
  expect(bearingDeg({ lat: 0, lon: 179.9 }, { lat: 0, lon: -179.9 })).toBeCloseTo(90);
  expect(bearingDeg({ lat: 0, lon: -179.9 }, { lat: 0, lon: 179.9 })).toBeCloseTo(270);
  expect(bearingDeg({ lat: 38, lon: -9 }, { lat: 37, lon: -9 })).toBeCloseTo(180);
});
