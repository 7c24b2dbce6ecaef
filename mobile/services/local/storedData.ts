import AsyncStorage from '@react-native-async-storage/async-storage';
import { itemsStoredAt, type ItemName } from '@wildfire-map/core/privacy/inventory';
import { cacheStore } from './cacheStore';
import { CACHE_PREFIX } from './createCacheStore';

async function readRecords(): Promise<(readonly [string, string])[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith(CACHE_PREFIX));
  return (await AsyncStorage.multiGet(keys)).map(([key, text]) => [key, text ?? '']);
}

/** Bytes on the phone, by the first item of the inventory that each record holds. */
export async function measureStoredData(): Promise<Partial<Record<ItemName, number>>> {
  const sizes = (await readRecords()).map(([key, text]) => [
    itemsStoredAt(key)[0]?.name,
    new TextEncoder().encode(key + text).length,
  ]);
  return { ...Object.fromEntries(sizes), cache: (await cacheStore.size()).bytes };
}

/** A damaged record is still the user's, so it is given as it is. */
function parseOrKeep(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Every record as it is stored. Of the cache, which holds public data, only what was asked for. */
export async function exportStoredData(): Promise<string> {
  const records = Object.fromEntries((await readRecords()).map(([key, text]) => [key, parseOrKeep(text)]));
  const cachedRequests = cacheStore.keys((await cacheStore.dataset()) ?? '');
  return JSON.stringify({ format: 1, exportedAt: new Date().toISOString(), records, cachedRequests }, null, 2);
}
