import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bboxContains } from './geo';
import { ancestorOf, cellAt, cellBbox, cellHolds, cellKey, cellsCovering, cellZoomFor, childrenOf } from './grid';

const degrees = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((units) => units / 1e5);
const zoom = fc.integer({ min: 0, max: 10 });
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1 });

test('cells are the usual Web Mercator tiles', () => {
  expect(cellKey(cellAt(51.5074, -0.1278, 10))).toBe('10/511/340');
  expect(cellBbox({ z: 1, x: 1, y: 0 }).map((edge) => edge.toFixed(4))).toEqual([
    '0.0000',
    '0.0000',
    '180.0000',
    '85.0511',
  ]);
});

test('the poles and the antimeridian fall in the cells at the edge', () => {
  expect([cellAt(90, -180, 3), cellAt(-90, 180, 3)].map(cellKey)).toEqual(['3/0/0', '3/7/7']);
});

test("a point lies in its cell's box", () => {
  check(degrees(85), degrees(180), zoom, (lat, lon, z) => bboxContains(cellBbox(cellAt(lat, lon, z)), lat, lon));
});

test('the levels nest', () => {
  check(degrees(90), degrees(180), zoom, (lat, lon, z) => {
    const [cell, fine] = [cellAt(lat, lon, z), cellAt(lat, lon, 12)];
    expect(ancestorOf(fine, z)).toEqual(cell);
    expect(childrenOf(cell).filter((child) => cellHolds(child, fine))).toEqual([cellAt(lat, lon, z + 1)]);
    expect(cellHolds(fine, cell)).toBe(false);
  });
});

test("a box's cover holds each of its points, and no cell twice", () => {
  check(degrees(180), degrees(180), degrees(60), degrees(180), (west, east, lat, lon) => {
    const box = [west, -60, east, 60];
    const keys = cellsCovering(box, 4).map(cellKey);
    expect(new Set(keys).size).toBe(keys.length);
    return !bboxContains(box, lat, lon) || keys.includes(cellKey(cellAt(lat, lon, 4)));
  });
  expect(cellsCovering([170, -25, -170, -10], 2).map(cellKey)).toEqual(['2/3/2', '2/0/2']);
});

test('no map zoom asks for a cell finer than zoom 10', () => {
  expect([-1, 0.5, 5.9, 11, 22].map(cellZoomFor)).toEqual([0, 0, 4, 10, 10]);
});
