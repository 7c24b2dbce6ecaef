import { scar } from '@wildfire-map/testing/outlines/providerOutline';
import { startStandIns } from '@wildfire-map/testing/standIns/startStandIns';
import { temporaryFolder } from '@wildfire-map/testing/temporaryFolder';
import { expect, onTestFinished, test } from 'vitest';
import { OUTLINE_LIMITS } from '../providers/outlineServices';
import { BurnedStore } from '../store/BurnedStore';
import { EFFIS_SOURCE } from './burnedSources';
import { refreshSource } from './refreshSource';

const NOW = Date.parse('2026-08-14T00:00Z');

async function startWithOneOutline() {
  const standIns = await startStandIns(() => NOW, { outlines: [scar(0)] });
  const store = new BurnedStore(temporaryFolder());
  onTestFinished(async () => {
    store.close();
    await standIns.stop();
  });
  const refresh = (limits = {}) =>
    refreshSource(store, { ...OUTLINE_LIMITS, ...limits, config: standIns.origins, source: EFFIS_SOURCE }, NOW);
  const first = await refresh();
  standIns.burned.outlines = Array.from({ length: 500 }, (_, id) => scar(id));
  return { standIns, store, refresh, first };
}

test.each([
  ['hang', { timeoutMs: 100 }, /no whole reply/],
  ['endless', { maxBytes: 2e6 }, /over the limit of 2 MB/],
  [{ body: '{"count":9000000,"results":[]}' }, {}, /over the limit of 500000 outlines/],
])('a provider fault of %j ends in a refusal', async (fault, limits, cause) => {
  const { standIns, refresh, first } = await startWithOneOutline();
  standIns.fail('effis', fault);
  expect(await refresh(limits)).toEqual({ copy: first.copy, problem: expect.stringMatching(cause) });
});

test('a full disk keeps the earlier copy whole, and the next poll recovers', async () => {
  const { store, refresh, first } = await startWithOneOutline();
  store.database.pragma(`max_page_count = ${store.database.pragma('page_count', { simple: true }) + 2}`);
  expect(await refresh()).toEqual({ copy: first.copy, problem: expect.stringMatching(/disk is full/) });
  expect(store.outlines('EFFIS')).toHaveLength(1);
  store.database.pragma('max_page_count = 100000');
  expect((await refresh()).problem).toBeNull();
  expect(store.outlines('EFFIS')).toHaveLength(500);
});
