import fc from 'fast-check';
import { z } from 'zod';
import { CACHE_BUDGET_BYTES, createCacheStore } from './createCacheStore';

/** Like Android's: a limit in all, and one on what can be read back. */
function phoneStorage(limit = 6_000_000) {
  const values = new Map();
  const used = () => [...values].reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);
  return {
    values,
    used,
    getAllKeys: async () => [...values.keys()],
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, values.get(key) ?? null])),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    async multiSet(pairs) {
      for (const [key, value] of pairs) {
        if (used() + value.length > limit) throw new Error('database or disk is full');
        values.set(key, value);
      }
    },
  };
}

let clock = Date.parse('2026-08-14T00:00Z');
const entry = (key, payload) => ({ key, payload, fetchedAt: new Date(clock++).toISOString(), ttlSec: 1800 });
const payloadOf = async (cache, key, dataset = 'live') => (await cache.read(dataset, key, z.unknown()))?.payload;

it('reads back a value of several megabytes, from parts of under 1 MB', async () => {
  const storage = phoneStorage();
  const text = 'Forêt 🔥 '.repeat(100_000);
  await createCacheStore(storage).write('live', entry('/big', text));
  expect(Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(1_000_000);
  expect(await payloadOf(createCacheStore(storage), '/big')).toBe(text);
});

it('reads no entry until it is asked for', async () => {
  const storage = phoneStorage();
  await createCacheStore(storage).write('sample', entry('/a', 1));
  const relaunched = createCacheStore(storage);
  expect(await relaunched.dataset()).toBe('sample');
  expect(await relaunched.size()).toEqual({ bytes: storage.used(), entries: 1 });
  expect(storage.multiGet).not.toHaveBeenCalled();
});

it('drops the oldest first, across a relaunch', async () => {
  const storage = phoneStorage();
  const first = createCacheStore(storage);
  for (const key of ['/c', '/a', '/b', '/c']) await first.write('live', entry(key, 'x'.repeat(1_200_000)));
  const second = createCacheStore(storage);
  await second.write('live', entry('/d', 'x'.repeat(1_200_000)));
  expect(second.keys('live')).toEqual(['/b', '/c', '/d']);
});

it('stays inside its budget whatever is written, and keeps the newest entry that can fit', async () => {
  const write = fc.tuple(fc.constantFrom('/a', '/b', '/c', '/d|e'), fc.constantFrom(10, 499_950, 1_500_000, 4_100_000));
  await fc.assert(
    fc.asyncProperty(fc.array(write, { minLength: 1, maxLength: 6 }), async (writes) => {
      const storage = phoneStorage();
      const cache = createCacheStore(storage);
      await Promise.all(writes.map(([key, length]) => cache.write('live', entry(key, 'x'.repeat(length)))));
      expect(storage.used()).toBeLessThanOrEqual(CACHE_BUDGET_BYTES);
      const [key, length] = writes.at(-1);
      if (length < CACHE_BUDGET_BYTES) expect(await payloadOf(createCacheStore(storage), key)).toHaveLength(length);
    }),
    { seed: 5, numRuns: 25 },
  );
});

it.each([
  ['is not JSON', (values, name) => values.set(name, '{"key":')],
  ['has another shape', (values, name) => values.set(name, '[]')],
  ['has lost a part', (values, name) => values.delete(name)],
  ['has another format version', (values, name) => values.set(name.replace('|1|', '|2|'), '{}').delete(name)],
])('drops an entry that %s, and nothing else', async (_, damage) => {
  const storage = phoneStorage();
  storage.values.set('store:places', 'mine');
  const before = createCacheStore(storage);
  await before.write('live', entry('/bad', 'x'.repeat(600_000)));
  await before.write('live', entry('/good', 2));
  damage(storage.values, [...storage.values.keys()][1]);

  const cache = createCacheStore(storage);
  expect(await payloadOf(cache, '/bad')).toBeUndefined();
  expect(await payloadOf(cache, '/good')).toBe(2);
  expect([...storage.values.keys()]).toEqual(['store:places', expect.stringMatching(/\/good$/)]);
});

it('holds one dataset at a time', async () => {
  const cache = createCacheStore(phoneStorage());
  await cache.write('sample', entry('/a', 1));
  expect(await payloadOf(cache, '/a', 'live')).toBeUndefined();
  await cache.write('live', entry('/b', 2));
  expect(await cache.size()).toMatchObject({ entries: 1 });
});

it('shrinks when the phone is full, and leaves no half-written entry', async () => {
  const storage = phoneStorage(1_500_000);
  const cache = createCacheStore(storage);
  for (const key of ['/a', '/b']) await cache.write('live', entry(key, 'x'.repeat(400_000)));
  await cache.write('live', entry('/c', 'x'.repeat(900_000)));
  expect(cache.keys('live')).toEqual(['/b']);
  expect(storage.values.size).toBe(1);
});

it('clears writes that were still waiting, and no other store', async () => {
  const storage = phoneStorage();
  storage.values.set('store:places', 'mine');
  const cache = createCacheStore(storage);
  void cache.write('live', entry('/a', 1));
  await cache.clear();
  expect([...storage.values.keys()]).toEqual(['store:places']);
});
