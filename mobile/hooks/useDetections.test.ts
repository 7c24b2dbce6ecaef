import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook } from '@testing-library/react-native';
import { encodeCell } from '@wildfire-map/core/cells/detectionCell';
import { MINUTE_MS, toIso, toMinute } from '@wildfire-map/core/time';
import { revalidateAll } from '@/services/cachedQuery';
import { estimateView } from '@/services/estimateView';
import { installFakeDataApi } from '@/services/installFakeDataApi';
import { queryClient } from '@/services/queryClient';
import { useDetections } from './useDetections';

const wait = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));
const FIRE = { lat: 37.5, lon: -6.5 };
const near = (zoom, place = FIRE) => estimateView({ ...place, zoom });
const detections = (count, { lat, lon } = FIRE, hoursAgo = 1) =>
  Array.from({ length: count }, (_, index) => ({
    id: index.toString(16).padStart(16, '0'),
    lat: Math.round(lat * 1e5) + (index % 100),
    lon: Math.round(lon * 1e5) + (index % 97),
    minute: toMinute(Date.now()) - hoursAgo * 60,
    ...{ satellite: 0, confidence: 1, frp: 420, night: 0, scan: 41, track: 37 },
  }));
const heldInMemory = () =>
  queryClient
    .getQueriesData({ queryKey: ['backend'] })
    .reduce((sum, [, holding]) => sum + (holding?.data?.detections.lat.length ?? 0), 0);

let api;

/** Makes the world's cell answer with one summary at the fire. */
function summariseWorld(count) {
  const list = api.fixtures.detectionCell;
  const summaries = [{ x: 1974, y: 1587, low: 0, nominal: count, high: 0, newest: 1 }];
  api.fixtures.detectionCell = (call, fake) =>
    call.path.endsWith('/0/0/0')
      ? encodeCell({ detections: [], summaries }, { fetchedAt: toIso(Date.now()), incomplete: false })
      : list(call, fake);
}

async function show(view, hours = 24) {
  const hook = renderHook((props) => useDetections(props.view, props.hours), { initialProps: { view, hours } });
  await wait();
  async function move(next, nextHours = hours) {
    hook.rerender({ view: next, hours: nextHours });
    await wait();
  }
  return { ...hook, move };
}

async function relaunchOffline({ unmount }, view) {
  unmount();
  queryClient.clear();
  await revalidateAll();
  api.mode = 'offline';
  return show(view);
}

beforeEach(async () => {
  jest.useFakeTimers();
  api = await installFakeDataApi();
  await revalidateAll();
  await wait();
});

it('needs one request from the world down to the street when the world’s cell lists everything', async () => {
  api.detections = detections(5);
  const { result, move } = await show(near(0));
  for (const zoom of [4, 9, 13]) await move(near(zoom));
  expect(result.current).toMatchObject({ detail: 'full', state: 'fresh', inView: { total: 5 } });
  expect(api.calls).toHaveLength(1);
});

it('keeps the summary while detail loads, and a late reply changes nothing in a newer view', async () => {
  api.detections = detections(7);
  summariseWorld(7);
  const { result, move } = await show(near(0));
  const answer = api.fixtures.detectionCell;
  const late = [];
  api.fixtures.detectionCell = (call, fake) => new Promise((resolve) => late.push(() => resolve(answer(call, fake))));

  await move(near(6));
  expect(result.current).toMatchObject({ isLoading: true, inView: { total: 7, detections: [] } });
  api.fixtures.detectionCell = answer;
  await move(near(12));
  const { pieces } = result.current;
  late.forEach((arrive) => arrive());
  await wait();
  expect(result.current.pieces).toBe(pieces);
  expect(result.current.inView).toMatchObject({ total: 7, summaries: [] });
});

it('never shows one window’s detections for another', async () => {
  api.detections = detections(3, FIRE, 30);
  const { result, move } = await show(near(5), 48);
  expect(result.current.inView.total).toBe(3);
  api.mode = 'offline';
  await move(near(5), 24);
  expect(result.current).toMatchObject({ state: 'offline', pieces: [] });
});

it('offline, keeps drawing the stored summary of an area that was never loaded', async () => {
  summariseWorld(7);
  queryClient.setQueryDefaults(['backend'], {});
  const { result } = await relaunchOffline(await show(near(0)), near(12));
  await wait(10 * MINUTE_MS);
  expect(result.current).toMatchObject({ state: 'stale', detail: 'coarse', isLoading: false, inView: { total: 7 } });
});

it('reads 10,000 detections back after a relaunch, with no stored value near Android’s limit', async () => {
  api.detections = detections(10_000);
  const { result } = await relaunchOffline(await show(near(12)), near(12));
  expect(result.current).toMatchObject({ state: 'stale', detail: 'full', inView: { total: 10_000 } });
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...stored.map(([, value]) => value.length))).toBeLessThan(1_000_000);
});

it('holds at most 50,000 detections, however far the map is panned', async () => {
  const places = [0, 1, 2, 3, 4].map((step) => ({ lat: 37.5, lon: -6.5 + step * 3 }));
  const { result, move } = await show(near(12, { lat: 0, lon: 0 }));
  for (const place of places) {
    api.detections = detections(15_000, place);
    await move(near(12, place));
    expect(result.current.inView.total).toBe(15_000);
    expect(heldInMemory()).toBeLessThanOrEqual(50_000);
  }
});

it('falls back on the summary, for good, when one view holds more than that', async () => {
  api.detections = detections(50_001);
  const list = api.fixtures.detectionCell;
  api.fixtures.detectionCell = (call, fake) =>
    list(call, call.path.includes('/24/10/') ? fake : { ...fake, mode: 'empty' });
  const { result } = await show(near(12));
  await wait(60_000);
  expect(result.current.detail).toBe('coarse');
  expect(heldInMemory()).toBe(0);
  expect(new Set(api.calls.map(({ path }) => path)).size).toBe(api.calls.length);
});

it('soon asks again for a reply that lacks a source', async () => {
  const list = api.fixtures.detectionCell;
  api.fixtures.detectionCell = (call, fake) => ({ ...list(call, fake), incomplete: api.calls.length < 3 });
  const { result } = await show(near(0));
  expect(result.current.incomplete).toBe(true);
  await wait(60_000);
  expect(result.current.incomplete).toBe(false);
  expect(api.calls).toHaveLength(3);
});
