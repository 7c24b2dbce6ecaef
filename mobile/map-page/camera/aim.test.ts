import { describe, expect, it } from 'vitest';
import { aim, keepOnWorld } from './aim';
import { bboxOf, toLatLon, toScreen, toWorld } from './viewport';

const view = { ...toWorld({ lat: 40, lon: 0 }), zoom: 6, width: 390, height: 844 };
const sheet = { top: 100, right: 0, bottom: 444, left: 0 };

describe('aim', () => {
  it('centres a point in what the sheet leaves clear', () => {
    const to = { lat: -17, lon: 178, zoom: 9 };
    const pixel = toScreen(aim({ kind: 'ease', to }, view, sheet), toWorld(to));
    expect([pixel.x, pixel.y].map(Math.round)).toEqual([195, 250]);
  });

  it('fits a box across the antimeridian, not the globe', () => {
    const fitted = aim({ kind: 'fit', box: [177, -19, -178, -16] }, view, sheet);
    expect(toLatLon(fitted).lon).toBeCloseTo(179.5);
    expect(fitted.zoom).toBeGreaterThan(5);
  });

  it('fits a single point no closer than it is told', () => {
    expect(aim({ kind: 'fit', box: [5, 40, 5, 40], maxZoom: 12 }, view, sheet).zoom).toBe(12);
  });

  it('moves only for a point that is out of sight, and then only just enough', () => {
    expect(aim({ kind: 'keepInSight', point: { lat: 41, lon: 0 } }, view, sheet)).toBe(view);
    const point = { lat: 38, lon: 0 };
    const pixel = toScreen(aim({ kind: 'keepInSight', point }, view, sheet), toWorld(point));
    expect([pixel.x, pixel.y].map(Math.round)).toEqual([195, 364]);
  });

  it('still gives a view when the insets cover the whole screen', () => {
    const fitted = aim({ kind: 'fit', box: [0, 0, 1, 1] }, view, { top: 900, right: 400, bottom: 900, left: 400 });
    expect(Object.values(fitted).every(Number.isFinite)).toBe(true);
  });
});

it.each([320, 390, 768])('zooms out to the whole world on a screen %i px wide', (width) => {
  const [west, south, east, north] = bboxOf(keepOnWorld({ x: 0.3, y: 0.5, zoom: -9, width, height: 844 }));
  expect([west, east, south < -85, north > 85]).toEqual([-180, 180, true, true]);
});
