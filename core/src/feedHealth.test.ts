import { expect, it } from 'vitest';
import { feedHealth } from './feedHealth';
import { HOUR_MS, toIso } from './time';

const NOW = Date.parse('2026-08-14T12:00Z');
const ago = (hours) => toIso(NOW - hours * HOUR_MS);
const source = (id, state, observedHoursAgo, layer = 'detections') => ({
  id,
  layer,
  state,
  newestObservation: ago(observedHoursAgo),
});
const judge = (sources, fetchedHoursAgo, held = false) =>
  feedHealth({ sources, fetchedAt: ago(fetchedHoursAgo) }, NOW, held);

it('finds nothing wrong when one satellite has retired and another layer is down', () => {
  const sources = [source('MODIS', 'silent', 200), source('VIIRS_SNPP', 'ok', 3), source('x', 'failing', 1, 'burned')];
  expect(judge(sources, 0.6)).toEqual({ behind: [], overdue: false, frozenSince: null });
});

it('names a failing source at once, and calls the data overdue only past the TTL', () => {
  const sources = [source('MODIS', 'failing', 3), source('VIIRS_SNPP', 'ok', 3)];
  expect(judge(sources, 0.4)).toMatchObject({ behind: [{ id: 'MODIS' }], overdue: false });
  expect(judge(sources, 0.6).overdue).toBe(true);
});

it('calls feeds frozen when they answer with nothing from the last 6 h', () => {
  const sources = [source('MODIS', 'silent', 9), source('VIIRS_SNPP', 'ok', 7)];
  expect(judge(sources, 0).frozenSince).toBe(ago(7));
  expect(judge(sources, 0, true).frozenSince).toBeNull();
  expect(judge([source('MODIS', 'ok', 6)], 0).frozenSince).toBeNull();
});
