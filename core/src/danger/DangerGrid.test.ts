import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellBbox } from '../grid';
import { dangerClassOf, NO_DATA } from './dangerClasses';
import { addRun, DangerGrid } from './DangerGrid';

test('each break starts its class, and what is no index has none', () => {
  expect([0, 5.19, 5.2, Math.fround(11.2), 21.3, 38, 50, 200].map(dangerClassOf)).toEqual([0, 0, 1, 2, 3, 4, 5, 5]);
  expect([NaN, -9999, Infinity].map(dangerClassOf)).toEqual([NO_DATA, NO_DATA, NO_DATA]);
});

test('a coarse pixel has the highest class of those that it covers', () => {
  const pixels = fc.array(fc.integer({ min: NO_DATA, max: 5 }), { minLength: 64, maxLength: 64 });
  const property = fc.property(pixels, fc.nat(3), fc.nat(3), (levels, x, y) => {
    const runs: number[] = [];
    for (const level of levels) addRun(runs, level);
    const [west, south, east, north] = cellBbox({ z: 2, x, y });
    const highest = new DangerGrid(8, runs).coarsened(4).highestIn([west + 1, south + 1, east - 1, north - 1]);
    expect(highest).toBe(Math.max(...[0, 1, 8, 9].map((step) => levels[16 * y + 2 * x + step])));
  });
  fc.assert(property, { seed: 1 });
});
