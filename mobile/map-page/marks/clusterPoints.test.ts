import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { eastOf, toLatLon, worldPx } from '../camera/viewport';
import { detectionAt, piecesAt } from '../testScenes';
import { clusterPoints, dotOf, levelFor } from './clusterPoints';
import { MarkPoints } from './MarkPoints';
import { placeMarks } from './placeMarks';

const pointsOf = (pieces, withoutLowConfidence = false) => new MarkPoints().read({ pieces, withoutLowConfidence });
const sum = (marks, field) => marks.reduce((total, mark) => total + mark[field], 0);
const between = (min, max) => fc.double({ min, max, noNaN: true });

/** Fires of every size, a third of them astride the antimeridian. */
const fires = fc
  .array(
    fc.record({
      lat: between(-80, 80),
      lon: fc.oneof(fc.constant(180), fc.integer({ min: -180, max: 180 }), between(-10, 10)),
      spread: fc.constantFrom(0, 0.001, 0.05, 1, 8),
      rows: fc.array(fc.tuple(fc.integer({ min: -99, max: 99 }), fc.integer({ min: -99, max: 99 }), fc.nat(2)), {
        maxLength: 60,
        size: 'max',
      }),
    }),
    { maxLength: 8 },
  )
  .map((all) =>
    all.flatMap(({ lat, lon, spread, rows }) =>
      rows.map(([north, east, confidence]) =>
        detectionAt(lat + (north * spread) / 99, ((lon + (east * spread) / 99 + 540) % 360) - 180, { confidence }),
      ),
    ),
  );
const LEVELS = [-1, -0.5, ...Array.from({ length: 13 }, (_, level) => level)];
const SEEDED = { seed: 60, numRuns: 60 };

describe('clusterPoints', () => {
  it('counts every detection once at every zoom, summarised or not, with or without low confidence', () => {
    fc.assert(
      fc.property(
        fires,
        fc.nat(10),
        fc.constantFrom(5, Infinity),
        fc.boolean(),
        (detections, z, crowded, withoutLow) => {
          const points = pointsOf(piecesAt(detections, z, crowded), withoutLow);
          for (const level of LEVELS) {
            const marks = clusterPoints(points, level);
            expect(sum(marks, 'count')).toBe(detections.filter((row) => !withoutLow || row.confidence > 0).length);
            expect(sum(marks, 'high')).toBe(detections.filter((row) => row.confidence === 2).length);
            expect(marks.every((mark) => mark.count === sum(mark.points, 'count'))).toBe(true);
          }
        },
      ),
      SEEDED,
    );
  });

  it('leaves no two marks within 60 px below zoom 12', () => {
    fc.assert(
      fc.property(fires, fc.constantFrom(...LEVELS.slice(0, -1)), (detections, level) => {
        const marks = clusterPoints(pointsOf(piecesAt(detections, 2, 20)), level);
        const gaps = marks.flatMap((a, index) =>
          marks.slice(0, index).map((b) => Math.hypot(eastOf(a.x, b.x), a.y - b.y)),
        );
        expect(gaps.filter((gap) => gap * worldPx(level) < 59.999)).toEqual([]);
      }),
      SEEDED,
    );
  });

  it('gives the same marks in whatever order the cells came', () => {
    fc.assert(
      fc.property(fires, fc.nat(11), (detections, level) => {
        const pieces = piecesAt(detections, 4, 20);
        expect(clusterPoints(pointsOf([...pieces].reverse()), level)).toEqual(clusterPoints(pointsOf(pieces), level));
      }),
      SEEDED,
    );
  });

  it('shows one whole world once, wherever it is panned to', () => {
    fc.assert(
      fc.property(fires, fc.integer({ min: -3000, max: 3000 }), (detections, pan) => {
        const marks = clusterPoints(pointsOf(piecesAt(detections, 0, 20)), 0);
        const placed = placeMarks(marks, { x: pan / 1000 + 0.0001, y: 0.5, zoom: 0, width: 512, height: 900 });
        const onScreen = placed.filter(({ x }) => x >= 0 && x < 512).map(({ mark }) => mark);
        expect(sum(onScreen, 'count')).toBe(detections.length);
      }),
      SEEDED,
    );
  });

  it.each([
    [59, 1],
    [61, 2],
  ])('makes of two detections %i px apart %i mark(s)', (gap, expected) => {
    const pair = [detectionAt(0, 10), detectionAt(0, 10 + (gap * 360) / worldPx(7))];
    expect(clusterPoints(pointsOf(piecesAt(pair)), 7)).toHaveLength(expected);
  });

  it('puts a cluster astride the antimeridian on it, not half a world away', () => {
    const [mark, ...others] = clusterPoints(
      pointsOf(piecesAt([detectionAt(-17, 179.9), detectionAt(-17, -179.9)], 3)),
      5,
    );
    expect(others).toEqual([]);
    expect(Math.abs(toLatLon(mark).lon)).toBeCloseTo(179.9);
  });

  it('stands a badge on the larger of two fires, not between them', () => {
    const rows = [detectionAt(45, 5), ...[1, 2, 3].map(() => detectionAt(10, 5))];
    const marks = clusterPoints(pointsOf(piecesAt(rows)), 0);
    expect(marks.map((mark) => [mark.count, Math.round(toLatLon(mark).lat)])).toEqual([[4, 10]]);
  });

  it('stops at zoom 12, where the newest dot is on top', () => {
    const rows = [30, 10, 20].map((minute) => detectionAt(40, 5, { minute }));
    const points = pointsOf(piecesAt(rows));
    expect(clusterPoints(points, levelFor(11.99))).toHaveLength(1);
    expect(clusterPoints(points, levelFor(12)).map((mark) => dotOf(mark).minute)).toEqual([10, 20, 30]);
  });

  it('keeps a summary point a badge close in, even when the trim leaves it one detection', () => {
    const rows = [detectionAt(40, 5, { confidence: 0 }), detectionAt(40, 5)];
    const [mark] = clusterPoints(pointsOf(piecesAt(rows, 3, 1), true), 12);
    expect([mark.count, dotOf(mark)]).toEqual([1, null]);
  });
});
