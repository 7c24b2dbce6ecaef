import fc from 'fast-check';
import { expect, test } from 'vitest';
import { signedArea } from '../burned/rings';
import { WORLD } from '../geo';
import { childrenOf } from '../grid';
import { burnedCellSchema } from '../models/burnedCell';
import { decodeBurnedCell, encodeBurnedCell } from './burnedCell';
import { burnAt, burnsInView, readBurnedPiece } from './burnedPiece';

const FRESH = { fetchedAt: '2026-08-14T00:00:00Z', incomplete: false, gaps: [] };
const CELL = { z: 5, x: 16, y: 15 };

const unit = fc.nat(2047);
const day = fc.nat(30_000);
const ring = fc.array(fc.tuple(unit, unit), { minLength: 3, maxLength: 6 });
const polygons = fc.array(fc.array(ring, { minLength: 1, maxLength: 2 }), { maxLength: 2 });
const burn = fc.record({
  id: fc.nat().map((id) => `e${id}`),
  day,
  areaHa: fc.option(fc.nat()),
  x: unit,
  y: unit,
  span: unit,
  polygons,
});
const contents = fc.record({
  burns: fc.array(burn, { maxLength: 5 }),
  groups: fc.array(fc.record({ x: unit, y: unit, count: fc.integer({ min: 2 }), day, areaHa: fc.nat() }), {
    maxLength: 5,
  }),
});

test('a cell comes back from the wire as it went in', () => {
  fc.assert(
    fc.property(contents, (sent) => {
      const wire = JSON.parse(JSON.stringify(encodeBurnedCell(sent, FRESH)));
      expect(decodeBurnedCell(burnedCellSchema.parse(wire))).toEqual(sent);
    }),
    { seed: 4 },
  );
});

test('a damaged cell is refused, or else is safe to read', () => {
  let refused = 0;
  fc.assert(
    fc.property(contents, fc.nat(), fc.oneof(fc.jsonValue(), fc.maxSafeInteger()), (sent, place, rubbish) => {
      let values = 0;
      JSON.stringify(encodeBurnedCell(sent, FRESH), (_, value) => (values++, value));
      let at = 0;
      const text = JSON.stringify(encodeBurnedCell(sent, FRESH), (_, value) =>
        at++ === place % values ? rubbish : value,
      );
      const { data } = burnedCellSchema.safeParse(JSON.parse(text));
      if (!data) return void refused++;
      const piece = { cell: CELL, area: childrenOf(CELL)[0], data };
      readBurnedPiece(piece);
      burnsInView([piece], WORLD);
      burnAt(CELL, data, { lat: 5, lon: 5 });
    }),
    { seed: 4, numRuns: 1500 },
  );
  expect(refused).toBeGreaterThan(500);
});

test('a coarse cell that stands in for its four children draws each mark once and each shape whole', () => {
  const diamond = [
    [
      [1024, 900],
      [1200, 1024],
      [1024, 1200],
      [900, 1024],
    ],
  ];
  fc.assert(
    fc.property(contents, ({ burns, groups }) => {
      const shaped = burns.map((one) => ({ ...one, polygons: [diamond] }));
      const data = encodeBurnedCell({ burns: shaped, groups }, FRESH);
      const parts = childrenOf(CELL).map((area) => readBurnedPiece({ cell: CELL, area, data }));
      const surface = (list) =>
        list
          .flatMap((part) => part.burns.flatMap((one) => one.polygons))
          .reduce((sum, [outer]) => sum + signedArea(outer), 0);
      expect(parts.flatMap((part) => part.groups)).toHaveLength(groups.length);
      expect(parts.flatMap((part) => part.burns).filter(({ anchored }) => anchored)).toHaveLength(burns.length);
      expect(surface(parts)).toBeCloseTo(surface([readBurnedPiece({ cell: CELL, area: CELL, data })]), 6);
    }),
    { seed: 4 },
  );
});

test('the list holds what is in view, largest first, with unknown sizes last', () => {
  const mark = (id, areaHa, x) => ({ id, day: 20_000, areaHa, x, y: 1000, span: 1, polygons: [] });
  const burns = [mark('e1', null, 100), mark('e2', 0, 200), mark('g3', 500, 300), mark('e4', 900, 2000)];
  const data = encodeBurnedCell({ burns, groups: [{ x: 400, y: 1000, count: 3, day: 20_000, areaHa: 40 }] }, FRESH);
  const rows = burnsInView([{ cell: CELL, area: CELL, data }], [170, 0, 5, 11]);
  expect(rows.map(({ areaHa }) => areaHa)).toEqual([500, 40, 0, null]);
});
