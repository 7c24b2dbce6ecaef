import { NavigationContainer } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { countryBbox } from '@wildfire-map/core/countries/countries';
import { HOUR_MS, toIso } from '@wildfire-map/core/time';
import { RefreshControl } from 'react-native';
import { useMapStore } from '@/hooks/useMapStore';
import { installFakeDataApi } from '@/services/installFakeDataApi';
import { StatisticsStack } from './StatisticsStack';

const UNKNOWN = { compared: null, previous: null, changePct: null };
const EMPTY = 'No detections in this period';

const day = (date, count, more = {}) => ({ date: `2026-08-${date}`, count, partial: false, missing: [], ...more });

const reply = (changes = {}) => ({
  fetchedAt: toIso(Date.now()),
  until: toIso(Date.now()),
  incomplete: false,
  daily: [day(11, null), day(12, 0), day(13, 1500, { missing: ['Aqua'] }), day(14, 7, { partial: true })],
  total: { count: 1204, compared: 1100, previous: 1000, changePct: 10 },
  top: [
    { countryCode: 'PT', count: 1203, compared: 900, previous: 1000, changePct: -10 },
    { countryCode: 'FJ', count: 1, compared: 1, previous: 0, changePct: null },
  ],
  leftOut: ['Aqua'],
  ...changes,
});

async function open(changes?, mode?) {
  const api = await installFakeDataApi({ mode: mode ?? 'fixtures', fixtures: { stats: () => reply(changes) } });
  render(
    <NavigationContainer>
      <StatisticsStack />
    </NavigationContainer>,
  );
  return api;
}

const pullToRefresh = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

test('the chart reads out each day, and tells unknown from zero', async () => {
  await open();
  expect(await screen.findByRole('img')).toHaveAccessibleName(
    /11 Aug: no data\. 12 Aug: 0\. 13 Aug: 1,500\. Data missing from Aqua\. 14 Aug: 7\. Partial day/,
  );
  expect(screen.getByText(/^The changes leave out Aqua/)).toBeOnTheScreen();
});

test('a country shows its change, or "new", and a tap fits the map to it', async () => {
  await open();
  const [portugal, fiji] = await screen.findAllByTestId('country-row');
  expect(portugal).toHaveTextContent(/Portugal1,203 detections.*−10%/);
  expect(fiji).toHaveTextContent(/Fiji1 detectionnew/);
  await userEvent.press(fiji);
  expect(useMapStore.getState().cameraRequest).toEqual({ kind: 'fit', box: countryBbox('FJ') });
});

test('a short history is not "new"', async () => {
  await open({ total: { count: 5, ...UNKNOWN }, top: [{ countryCode: 'PT', count: 5, ...UNKNOWN }] });
  expect(await screen.findAllByText('not enough history')).toHaveLength(2);
  expect(screen.queryByText('new')).toBeNull();
});

test('a count from incomplete data is a lower bound', async () => {
  await open({ incomplete: true });
  expect(await screen.findByText('At least 1,204 detections')).toBeOnTheScreen();
});

test('an old reply says when its window ended', async () => {
  await open({ until: toIso(Date.now() - 25 * HOUR_MS) });
  expect(await screen.findByText(/^24\sh, up to /)).toBeOnTheScreen();
});

test.each([
  ['fixtures', false, EMPTY],
  ['fixtures', true, 'Activity is not known'],
  ['offline', false, 'No data offline'],
  ['timeout', false, 'Statistics unavailable'],
  ['serverError', false, 'Statistics unavailable'],
])('nothing to count (%s, incomplete: %s) reads "%s"', async (mode, incomplete, title) => {
  await open({ incomplete, total: { count: 0, ...UNKNOWN }, top: [] }, mode);
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.queryAllByText(EMPTY)).toHaveLength(title === EMPTY ? 1 : 0);
});

test('a pull refreshes, and a failed one keeps the figures under a stale badge', async () => {
  const api = await open();
  await screen.findByText('1,204 detections');
  api.fixtures.stats = () => reply({ total: { count: 1300, ...UNKNOWN } });
  await pullToRefresh();
  expect(await screen.findByText('1,300 detections')).toBeOnTheScreen();

  api.mode = 'timeout';
  await pullToRefresh();
  expect(await screen.findByText(/^Stale, updated/)).toBeOnTheScreen();
  expect(screen.getByText('1,300 detections')).toBeOnTheScreen();
});
