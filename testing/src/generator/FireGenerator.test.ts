import { confidenceRank, readConfidence } from '@wildfire-map/core/confidence';
import { countryAt } from '@wildfire-map/core/countries/countryAt';
import { distanceKm } from '@wildfire-map/core/geo';
import { SATELLITES, SOURCES } from '@wildfire-map/core/satellites';
import { DAY_MS } from '@wildfire-map/core/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outlineOf, startOf } from './fire';
import { FireGenerator } from './FireGenerator';

const DAY = Date.parse('2026-08-07') / DAY_MS;
const rowsOver = (generator, first, days) =>
  Array.from({ length: days }, (_, day) => SOURCES.map((source) => generator.rowsOn(source, first + day))).flat(2);

const generator = new FireGenerator({ seed: 1, perWeek: 100_000 });
const week = rowsOver(generator, DAY, 7);
const shareOf = (isCounted) => week.filter(isCounted).length / week.length;
const within =
  (km, { lat, lon }) =>
  (row) =>
    distanceKm(lat, lon, row.latitude, row.longitude) < km;

test('a week holds about what was asked, whatever the seed, the date and the scale', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(1000), fc.integer({ min: 10_000, max: 40_000 }), (seed, days, perWeek) => {
      const { length } = rowsOver(new FireGenerator({ seed, perWeek }), DAY + days, 7);
      expect(Math.abs(length / perWeek - 1)).toBeLessThan(0.06);
    }),
    { seed: 1, numRuns: 6 },
  );
});

test('a day depends on the seed alone, not on what was asked before', () => {
  const rowsFor = (seed) => new FireGenerator({ seed, perWeek: 100_000 }).rowsOn('MODIS', DAY + 3);
  expect(generator.rowsOn('MODIS', DAY + 3)).toEqual(rowsFor(1));
  expect(rowsFor(2)).not.toEqual(rowsFor(1));
});

test("a day's rows are of that day and source, in time order", () => {
  const rows = generator.rowsOn('VIIRS_NOAA21', DAY);
  const minutes = rows.map(({ minute }) => minute);
  expect(new Set(rows.map((row) => `${row.satellite} ${Math.floor(row.minute / 1440)}`))).toEqual(
    new Set([`2 ${DAY}`]),
  );
  expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
});

test('no row comes twice', () => {
  expect(new Set(week.map((row) => [row.satellite, row.minute, row.latitude, row.longitude].join())).size).toBe(
    week.length,
  );
});

test('fires are on land, and most of all in Africa and South America', () => {
  const countries = week.map((row) => countryAt(row.latitude, row.longitude));
  expect(countries).not.toContain(null);
  const tropical = countries.filter((code) => ['AO', 'CD', 'ZM', 'MZ', 'BR', 'BO'].includes(code));
  expect(tropical.length / week.length).toBeGreaterThan(0.25);
});

test('confidence is mostly nominal, with a few percent low, as in the real feeds', () => {
  const ranked = (rank) => (row) => {
    const { instrument } = SATELLITES[row.satellite];
    return confidenceRank(instrument, readConfidence(instrument, String(row.confidence))) === rank;
  };
  expect(shareOf(ranked(0))).toBeGreaterThan(0.04);
  expect(shareOf(ranked(0))).toBeLessThan(0.09);
  expect(shareOf(ranked(1))).toBeGreaterThan(0.75);
  expect(shareOf(ranked(2))).toBeGreaterThan(0.04);
});

test('a huge fire spreads from pass to pass, and its outline with it', () => {
  const [fire] = generator.firesStartedOn(DAY - 1, 'huge');
  const rows = week.filter(within(20, fire)).sort((a, b) => a.minute - b.minute);
  const reach = (points) =>
    points.reduce((sum, [lon, lat]) => sum + distanceKm(fire.lat, fire.lon, lat, lon), 0) / points.length;
  const points = rows.map((row) => [row.longitude, row.latitude]);
  expect(rows.length).toBeGreaterThan(500);
  expect(reach(points.slice(-200))).toBeGreaterThan(1.3 * reach(points.slice(0, 200)));
  const reachOn = (day) => reach(outlineOf(fire, startOf(fire) + day * DAY_MS));
  expect(reachOn(4) / reachOn(1)).toBeCloseTo(2, 1);
});

test('a flare shows at one spot on most days', () => {
  const [flare] = generator.firesStartedOn(DAY, 'flare');
  const days = new Set(week.filter(within(1, flare)).map(({ minute }) => Math.floor(minute / 1440)));
  expect(days.size).toBeGreaterThanOrEqual(5);
});
