import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { cacheStore } from './cacheStore';
import { listLocalStores, localStore } from './localStore';

const KEY = 'store:names';
const open = () =>
  localStore({
    name: 'names',
    version: 3,
    schema: z.array(z.string().min(1)),
    migrations: { 1: (text) => text.trim(), 2: (text) => text.split(',') },
  });

beforeEach(() => AsyncStorage.clear());

test('starts empty, keeps the last of several saves, and is listed', async () => {
  const store = open();
  expect(await store.read()).toEqual({ status: 'empty' });
  expect(await Promise.all([store.save(['a']), store.save(['b'])])).toEqual(['saved', 'saved']);
  expect(listLocalStores()).toContain(store);
  expect(await open().read()).toEqual({ status: 'ok', value: ['b'] });
});

test('migrates an old value step by step', async () => {
  await AsyncStorage.setItem(KEY, '{"version":1,"data":" a,b "}');
  expect(await open().read()).toEqual({ status: 'ok', value: ['a', 'b'] });
});

test.each([
  ['cut-off text', '{"version":3,"da', 'unreadable'],
  ['a value of the wrong shape', '{"version":3,"data":[1]}', 'unreadable'],
  ['a version with no migration', '{"version":0,"data":"a"}', 'unreadable'],
  ['a newer version', '{"version":4,"data":{}}', 'newer'],
])('never writes over %s, read first or not, until it is erased', async (_kind, text, status) => {
  await AsyncStorage.setItem(KEY, text);
  const store = open();
  expect(await store.save(['a'])).toBe('locked');
  expect(await store.read()).toEqual({ status });
  expect(await store.save(['a'])).toBe('locked');
  expect(await AsyncStorage.getItem(KEY)).toBe(text);

  await store.clear();
  expect(await store.save(['a'])).toBe('saved');
});

test('never writes over a good value that the system failed to read', async () => {
  await open().save(['kept']);
  const store = open();
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('disk I/O error'));
  expect(await store.read()).toEqual({ status: 'unreadable' });
  expect(await store.save([])).toBe('locked');
  expect(await store.read()).toEqual({ status: 'ok', value: ['kept'] });
});

test('refuses a value that it could not read back', async () => {
  expect(await open().save([''])).toBe('failed');
  expect(await AsyncStorage.getItem(KEY)).toBeNull();
});

test('the cache gives way when storage is full, and a save that still fails says so', async () => {
  const clear = jest.spyOn(cacheStore, 'clear');
  const full = new Error('database or disk is full');
  AsyncStorage.setItem.mockRejectedValueOnce(full);
  expect(await open().save(['Cabin'])).toBe('saved');
  expect(clear).toHaveBeenCalledTimes(1);

  AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  expect(await open().save(['Barn'])).toBe('failed');
  expect(await open().read()).toEqual({ status: 'ok', value: ['Cabin'] });
});
