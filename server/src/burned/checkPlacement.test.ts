import { square } from '@wildfire-map/testing/outlines/providerOutline';
import { expect, test } from 'vitest';
import { BURNED_SOURCES, EFFIS_SOURCE } from './burnedSources';
import { checkPlacement } from './checkPlacement';
import { testOutline } from './testOutline';

const at = (lon, lat, country?) => testOutline(1, square(lon, lat), { country });
const eastAfrica = BURNED_SOURCES.find(({ id }) => id === 'GWIS_EAST_AFRICA');

test('the country exposes a swap that the box would pass', () => {
  const [ukraine, swapped] = [at(35, 45.2, 'UA'), at(45.2, 35, 'UA')];
  expect(checkPlacement([ukraine, swapped], EFFIS_SOURCE)).toEqual([ukraine]);
  expect(() => checkPlacement([swapped], EFFIS_SOURCE)).toThrow(/swapped/);
});

test('a fire over the border, or under the wrong country, is kept', () => {
  const outlines = [at(-7.2, 39.5, 'ES'), at(12, 43, 'FR')];
  expect(checkPlacement(outlines, EFFIS_SOURCE)).toEqual(outlines);
});

test('outlines that fit either way round stand or fall with the rest', () => {
  expect(checkPlacement([at(20, 22), at(30, 5)], eastAfrica)).toHaveLength(2);
  expect(() => checkPlacement([at(22, 20), at(22, 21), at(5, 30)], eastAfrica)).toThrow(/swapped/);
});

test('a reply for another part of the world is refused', () => {
  expect(() => checkPlacement([at(-60, -10)], eastAfrica)).toThrow(/another part of the world/);
});

test('the GWIS regions tile the world', () => {
  const boxes = BURNED_SOURCES.filter(({ region }) => region === 'global').map(({ box }) => box);
  const covers = new Set();
  for (let lon = -179.5; lon < 180; lon++) {
    for (let lat = -89.5; lat < 90; lat++)
      covers.add(boxes.filter(([w, s, e, n]) => lon > w && lon < e && lat > s && lat < n).length);
  }
  expect([...covers]).toEqual([1]);
});
