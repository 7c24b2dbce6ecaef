import { insideTest } from '@wildfire-map/core/burned/rings';
import { burnedAreaSchema } from '@wildfire-map/core/models/burnedArea';
import { square, squareRing } from '@wildfire-map/testing/outlines/providerOutline';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { polygonsOf } from './outline';
import { readOutline, toRecord } from './readOutline';
import { testOutline } from './testOutline';

const read = (fields, geometry = square(-5, 40)) => readOutline('europe_med', toRecord('europe_med', fields, geometry));

test("the provider's spellings are put in order", () => {
  const fields = {
    FIREDATE: '2026/08/10 00:00:00',
    COUNTRY: 'el',
    PROVINCE: 'N.A.',
    COMMUNE: ' <b>\u001bx ',
    AREA_HA: '',
  };
  expect(read(fields).area).toMatchObject({
    burnDate: '2026-08-10',
    countryCode: 'GR',
    province: null,
    commune: '<b> x',
    areaHa: null,
  });
  expect(['UK', 'KS', 'ZZ'].map((country) => testOutline(1, square(0, 0), { country }).area.countryCode)).toEqual([
    'GB',
    'XK',
    null,
  ]);
});

test.each(['2026-02-30', '10/08/2026', '', null, 20260810])('a date of %j is not guessed at', (firedate) => {
  expect(read({ firedate })).toBeNull();
});

test('an outline without an id gets the same one in every reply', () => {
  const ids = [square(-5, 40), square(-5, 40), square(-6, 40)].map(
    (shape) => read({ firedate: '2026-08-10' }, shape).area.id,
  );
  expect(new Set(ids).size).toBe(2);
});

test('a ring with a stray point, and a hole outside its polygon, cost only themselves', () => {
  const stray = [...squareRing(-5, 41).slice(0, 3), [0, 0]];
  const coordinates = [[stray], [squareRing(-5, 40, 0.3), squareRing(3, 3), squareRing(-4.9, 40.1)]];
  expect(polygonsOf(testOutline(1, { type: 'MultiPolygon', coordinates })).map((rings) => rings.length)).toEqual([2]);
});

test('the anchor is on burned ground, and the measured area leaves out holes', () => {
  const outline = testOutline(1, { type: 'Polygon', coordinates: [squareRing(0, 0, 0.3), squareRing(0.1, 0.1, 0.1)] });
  expect(insideTest(polygonsOf(outline))(...outline.anchor)).toBe(true);
  expect(outline.groundHa / 1000).toBeCloseTo(98.9, 1);
});

test('whatever a provider sends is either refused or a valid outline on the map', () => {
  const near = fc.oneof(fc.double({ min: -1, max: 1 }), fc.integer({ min: -1, max: 1 }));
  const rings = fc.constantFrom(0, 180, -180, 179.5, 360).chain((lon) => {
    const point = fc.tuple(
      near.map((offset) => lon + offset),
      near,
    );
    return fc.array(fc.oneof({ arbitrary: fc.array(point, { maxLength: 8 }), weight: 6 }, fc.jsonValue()), {
      maxLength: 3,
    });
  });
  const geometry = fc.oneof(
    fc.record({ type: fc.constant('Polygon'), coordinates: rings }),
    fc.record({ type: fc.constant('MultiPolygon'), coordinates: fc.array(rings, { maxLength: 3 }) }),
    fc.jsonValue(),
  );
  const names = fc.constantFrom('id', 'area_ha', 'lastupdate', 'country', 'commune', 'conifer', 'percna2k');
  let accepted = 0;
  fc.assert(
    fc.property(fc.dictionary(names, fc.jsonValue()), geometry, (fields, shape) => {
      const outline = read({ firedate: '2026-08-10', ...fields }, shape);
      if (!outline) return;
      accepted++;
      burnedAreaSchema.parse(outline.area);
      expect([...outline.anchor, outline.span, outline.groundHa].every(Number.isFinite)).toBe(true);
      expect(
        polygonsOf(outline)
          .flat(2)
          .every(([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 1),
      ).toBe(true);
    }),
    { seed: 4, numRuns: 3000 },
  );
  expect(accepted).toBeGreaterThan(200);
});
