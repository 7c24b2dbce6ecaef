import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toWorld, worldPx } from '../camera/viewport';
import { detectionAt, piecesAt, sceneOf } from '../testScenes';
import { clusterPoints, levelFor } from './clusterPoints';
import { MarkPoints } from './MarkPoints';
import { markTap } from './markTap';
import { placeMarks } from './placeMarks';

const CENTRE = { x: 195, y: 422 };

function show(pieces, zoom) {
  const { detections, insets } = sceneOf(pieces);
  const view = { ...toWorld({ lat: 0, lon: 10 }), zoom, width: 390, height: 844 };
  const placed = placeMarks(clusterPoints(new MarkPoints().read(detections), levelFor(zoom)), view);
  return { placed, tap: (pixel) => markTap(placed, pixel, view, insets) };
}

describe('markTap', () => {
  it('zooms a cluster until it comes apart, or to the last level if it never does', () => {
    const offsets = fc.array(fc.tuple(fc.nat(99), fc.nat(99)), { minLength: 2, maxLength: 40 });
    fc.assert(
      fc.property(offsets, fc.constantFrom(1e-6, 1e-4, 1e-3), fc.nat(5), (rows, step, zoom) => {
        const { placed, tap } = show(
          piecesAt(rows.map(([north, east]) => detectionAt(north * step, 10 + east * step))),
          zoom,
        );
        const { kind, mark, zoom: target } = tap(placed[0]);
        expect(kind).toBe('zoom');
        expect(target).toBeGreaterThan(zoom);
        expect(target).toBeLessThanOrEqual(11);
        if (target < 11) expect(clusterPoints(mark.points, target).length).toBeGreaterThan(1);
      }),
      { seed: 11, numRuns: 100 },
    );
  });

  it.each([11, 11.9, 12, 16])('lists all twenty detections of one spot at zoom %d, newest first', (zoom) => {
    const rows = Array.from({ length: 20 }, (_, minute) => detectionAt(0, 10, { minute }));
    expect(show(piecesAt(rows, 10), zoom).tap(CENTRE)).toMatchObject({ kind: 'list', detections: rows.reverse() });
  });

  it.each([3, 11, 13])('zooms in on a summary point at zoom %i, since it has nothing to list', (zoom) => {
    const { placed, tap } = show(piecesAt([detectionAt(0, 10), detectionAt(0, 10)], 9, 1), zoom);
    expect(tap(placed[0]).zoom).toBeGreaterThan(zoom);
  });

  it('gives a dot a target of over 44 px, and picks it alone when its neighbour is clearly further', () => {
    const [first, second] = [detectionAt(0, 10), detectionAt(0, 10 + (20 * 360) / worldPx(13))];
    const { tap } = show(piecesAt([first, second]), 13);
    expect(tap(CENTRE)).toEqual({ kind: 'detection', detection: first });
    expect(tap({ ...CENTRE, x: CENTRE.x - 23 })).toEqual({ kind: 'detection', detection: first });
    expect(tap({ ...CENTRE, x: CENTRE.x + 10 }).detections).toHaveLength(2);
    expect(tap({ ...CENTRE, x: CENTRE.x - 30 })).toBeNull();
  });
});
