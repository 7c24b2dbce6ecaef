import { square } from '@wildfire-map/testing/outlines/providerOutline';
import { expect, test } from 'vitest';
import { drawOnce } from './drawOnce';
import { testOutline } from './testOutline';

const gwis = (id, geometry, fields = {}) => testOutline(id, geometry, fields, 'global');
const drawn = (bySource) => drawOnce(({ id }) => bySource[id] ?? []).map(({ area }) => area.id);

test.each([
  ['the same fire', gwis(1, square(-5.005, 39.995, 0.03)), ['e1']],
  ['a fire beside it', gwis(1, square(-4.981, 40, 0.02)), ['e1', 'g1']],
  ['an earlier fire on the same ground', gwis(1, square(-5, 40, 0.02), { firedate: '2026-07-20' }), ['e1', 'g1']],
  ['a far larger fire around it', gwis(1, square(-5.1, 39.9, 0.3)), ['e1', 'g1']],
])('beside an EFFIS scar, GWIS has %s', (_, estimate, ids) => {
  expect(drawn({ EFFIS: [testOutline(1, square(-5, 40, 0.02))], GWIS_EUROPE: [estimate] })).toEqual(ids);
});

test('an outline on a seam is drawn once, under the same id or another, at its latest', () => {
  const onSeam = (id, side, lastupdate) => gwis(id, square(20, -11.01, side), { lastupdate });
  const earlier = [onSeam(1, 0.02, '2026-08-11')];
  expect(drawn({ GWIS_CENTRAL_AFRICA: earlier, GWIS_SOUTHERN_AFRICA: [onSeam(1, 0.02, '2026-08-11')] })).toEqual([
    'g1',
  ]);
  expect(drawn({ GWIS_CENTRAL_AFRICA: earlier, GWIS_SOUTHERN_AFRICA: [onSeam(2, 0.03, '2026-08-12')] })).toEqual([
    'g2',
  ]);
});

test('two fires that share an id are both kept', () => {
  expect(drawn({ GWIS_AMAZON: [gwis(1, square(-55, -5))], GWIS_OCEANIA: [gwis(1, square(130, -15))] })).toEqual([
    'g1',
    'g1-2',
  ]);
});
