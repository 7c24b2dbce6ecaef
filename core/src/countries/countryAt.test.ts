import { readFileSync, statSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { hasSharedData, sharedData } from '@wildfire-map/testing/sharedData';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isCountryCode } from './countries';
import { countryAt, isNearCountry } from './countryAt';

const point = fc.tuple(fc.integer({ min: -9000, max: 9000 }), fc.integer({ min: -17_999, max: 17_999 }));

describe('countryAt', () => {
  it.each([
    ['Lisbon, on the shore', 38.71, -9.14, 'PT'],
    ['Paris', 48.86, 2.35, 'FR'],
    ['Oslo', 59.91, 10.75, 'NO'],
    ['Lesotho, inside South Africa', -29.5, 28.2, 'LS'],
    ['French Guiana', 4, -53, 'GF'],
    ['Crimea', 45, 34.1, 'UA'],
    ['Kosovo', 42.6, 21, 'XK'],
    ['Fiji, west of the antimeridian', -16.6, 179.3, 'FJ'],
    ['Fiji, east of it', -16.85, -179.95, 'FJ'],
    ['Chukotka, on it', 67, 180, 'RU'],
    ['the corner of four regions', -10, 24, 'CD'],
    ['10 km off Portugal', 40.5, -8.9, 'PT'],
    ['100 km off Portugal', 40.5, -10, null],
    ['the Gulf of Guinea', 0, 0, null],
    ['the north pole', 90, 0, null],
    ['nowhere', NaN, 0, null],
  ])('places %s', (_name, lat, lon, code) => expect(countryAt(lat, lon)).toBe(code));

  it('gives a listed country, which the point is near, in every copy of the world', () => {
    const property = fc.property(point, ([north, east]) => {
      const [lat, lon] = [north / 100 - 0.0001, east / 100 + 0.0001];
      const code = countryAt(lat, lon);
      expect(countryAt(lat, lon + 720)).toBe(code);
      if (code) expect([isCountryCode(code), isNearCountry(code, lat, lon, 23)]).toEqual([true, true]);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('reads a file of at most 1.5 MB', () => {
    expect(statSync(new URL('boundaries.json', import.meta.url)).size).toBeLessThanOrEqual(1_500_000);
  });

  it.skipIf(!hasSharedData)("agrees with FIRMS's labels on 99.9% of rows", () => {
    const read = (name) => readFileSync(sharedData('world-modis-2021', name));
    const rowsOf = (bytes) =>
      String(bytes)
        .trim()
        .split('\n')
        .slice(1)
        .map((line) => line.split(','));
    const rows = rowsOf(gunzipSync(read('modis_2021-07-28_2021-08-10.csv.gz')));
    const labels = rowsOf(read('countries.csv')).flatMap(([code, , , count]) => Array(Number(count)).fill(code));
    const agreed = rows.filter(([lat, lon], index) => countryAt(Number(lat), Number(lon)) === labels[index]);
    expect(rows).toHaveLength(44_902);
    expect(agreed.length / rows.length).toBeGreaterThanOrEqual(0.999);
  });
});

describe('isNearCountry', () => {
  it('measures from the border', () => {
    const badajoz = [38.88, -6.97] as const;
    expect(isNearCountry('ES', ...badajoz, 0)).toBe(true);
    expect(isNearCountry('PT', ...badajoz, 1)).toBe(false);
    expect(isNearCountry('PT', ...badajoz, 15)).toBe(true);
  });

  it('tells swapped axes', () => expect(isNearCountry('ES', -6.5, 37.5, 100)).toBe(false));
});
