import { describe, expect, it } from 'vitest';
import { bboxContains } from '../geo';
import { continentOf, COUNTRY_CODES, countryBbox, countryName } from './countries';

describe('the country table', () => {
  it('gives every country two names and a continent', () => {
    expect(COUNTRY_CODES.length).toBeGreaterThan(240);
    const lacking = (code) =>
      countryName(code, 'en') === code || countryName(code, 'fr') === code || !continentOf(code);
    expect(COUNTRY_CODES.filter(lacking)).toEqual([]);
    expect([countryName('ES', 'en'), countryName('ES', 'fr'), continentOf('ES')]).toEqual([
      'Spain',
      'Espagne',
      'europe',
    ]);
  });

  it('knows nothing of an unknown code', () => {
    expect([countryName('ZZ', 'fr'), continentOf('ZZ'), countryBbox('constructor')]).toEqual(['ZZ', null, null]);
  });

  it.each([
    ['FR', 15, [48.39, -4.49], [41.93, 8.74]],
    ['RU', 165, [55.76, 37.62], [64.42, -173.23]],
    ['US', 60, [47.61, -122.33], [25.76, -80.19]],
    ['FJ', 5, [-18.14, 178.44], [-16.8, -179.95]],
  ])('fits %s to its main territory', (code, maxWidth, ...towns) => {
    const box = countryBbox(code);
    expect((box[2] - box[0] + 360) % 360).toBeLessThan(maxWidth);
    for (const [lat, lon] of towns) expect(bboxContains(box, lat, lon)).toBe(true);
  });
});
