import AsyncStorage from '@react-native-async-storage/async-storage';
import { INVENTORY, type ItemName } from '@wildfire-map/core/privacy/inventory';
import { reporterStore, useReporter } from '../diagnostics/reporterStore';
import { cacheStore } from './cacheStore';
import { CACHE_PREFIX } from './createCacheStore';

export type StoredItems = Partial<Record<ItemName, { bytes: number; value: unknown }>>;

/** A damaged record is still the user's, so it is given as it is. */
function parseOrKeep(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

async function readRecords(): Promise<Record<string, unknown>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => !key.startsWith(CACHE_PREFIX));
  return Object.fromEntries((await AsyncStorage.multiGet(keys)).map(([key, text]) => [key, parseOrKeep(text ?? '')]));
}

/** The cache holds public data. What it says of the user is what was asked for. */
const cachedRequests = async (): Promise<string[]> => cacheStore.keys((await cacheStore.dataset()) ?? '');

const measured = (value: unknown) => ({ value, bytes: new TextEncoder().encode(JSON.stringify(value)).length });

/** What the phone holds now of each item of the inventory. An item that it does not hold is left out. */
export async function readStoredItems(): Promise<StoredItems> {
  const records = await readRecords();
  const items: StoredItems = {};
  for (const { name, storageKey = '' } of INVENTORY) {
    if (storageKey in records && storageKey !== reporterStore.key) items[name] = measured(records[storageKey]);
  }
  // Three items share this record.
  const { id, pendingErasures, ...queue } = useReporter.getState();
  if (id) items.ownId = measured(id);
  if (queue.lastSequence > 0) items.queue = measured(queue);
  if (pendingErasures.length > 0) items.pendingErasures = measured(pendingErasures);

  const { bytes } = await cacheStore.size();
  if (bytes > 0) items.cache = { bytes, value: await cachedRequests() };
  return items;
}

/** Every record as it is stored, as JSON. */
export async function exportStoredData(): Promise<string> {
  const data = { records: await readRecords(), cachedRequests: await cachedRequests() };
  return JSON.stringify({ format: 1, exportedAt: new Date().toISOString(), ...data }, null, 2);
}
