import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bboxContains, distanceKm, EARTH_RADIUS_KM, splitBbox, wrapBbox, wrapLon } from './geo';

const degrees = (limit) => fc.integer({ min: -limit * 64, max: limit * 64 }).map((steps) => steps / 64);
const point = fc.tuple(degrees(90), degrees(180));
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });

test('distances are great circles, across the antimeridian too', () => {
  expect(distanceKm(0, 0, 1, 0)).toBeCloseTo(111.195, 3);
  expect(distanceKm(0, 179.5, 0, -179.5)).toBeCloseTo(111.195, 3);
  expect(distanceKm(60, 0, 60, 180)).toBeCloseTo((Math.PI * EARTH_RADIUS_KM) / 3, 6);
  expect(distanceKm(10, 20, -10, -160)).toBeCloseTo(Math.PI * EARTH_RADIUS_KM, 3);
});

test('a distance is the same both ways, and no detour is shorter', () => {
  check(point, point, point, (a, b, c) => {
    expect(distanceKm(...a, ...b)).toBeCloseTo(distanceKm(...b, ...a), 3);
    expect(distanceKm(...a, ...b)).toBeLessThanOrEqual(distanceKm(...a, ...c) + distanceKm(...c, ...b) + 1e-3);
  });
});

test('a longitude from any copy of the world comes home', () => {
  check(degrees(179), fc.integer({ min: -5, max: 5 }), (lon, turns) => wrapLon(lon + 360 * turns) === lon);
  expect([180, -180].map(wrapLon)).toEqual([180, -180]);
});

test('a view panned round the world keeps its place', () => {
  expect(wrapBbox([890, -25, 910, -10])).toEqual([170, -25, -170, -10]);
  expect(wrapBbox([-300, -60, 200, 70])).toEqual([-180, -60, 180, 70]);
});

test('a box across the antimeridian holds both its sides and nothing between', () => {
  const holds = (lon) => bboxContains([170, -25, -170, -10], -17, lon);
  expect([178, -179, 170, -170, 0, 169].map(holds)).toEqual([true, true, true, true, false, false]);
});

test('the parts of a split box hold just what the box does', () => {
  check(degrees(180), degrees(180), point, (west, east, [lat, lon]) => {
    const box = [west, -45, east, 45];
    expect(splitBbox(box).every((part) => part[0] <= part[2])).toBe(true);
    expect(splitBbox(box).some((part) => bboxContains(part, lat, lon))).toBe(bboxContains(box, lat, lon));
  });
});
