import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { loadPreferences } from '@/hooks/usePreferences';
import { clearCachedData } from './cachedQuery';
import { optOut } from './diagnostics/consent';
import { discardReporter, isReporterLocked, loadReporter, reporterStore } from './diagnostics/reporterStore';
import { listLocalStores } from './local/localStore';
import { forgetters } from './local/onErased';
import { removeSharedFile } from './shareJson';

/** While this is true no screen is mounted, so none writes its state back, and each starts afresh. */
export const useIsErasing = create<boolean>(() => false);

/** Back to first launch. All that stays is any id whose erasure the backend has yet to confirm. */
export async function eraseEverything(): Promise<void> {
  useIsErasing.setState(true);
  try {
    // A read that failed at launch may work now, and give the id to erase.
    if (isReporterLocked() && !(await loadReporter())) await discardReporter();
    await optOut();
    await clearCachedData();
    const stores = listLocalStores().filter((store) => store.key !== reporterStore.key);
    await Promise.all(stores.map((store) => store.clear()));
    // Also the keys of screens that this run never loaded.
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter((key) => key !== reporterStore.key));
    await removeSharedFile();
  } finally {
    for (const forget of forgetters) forget();
    await loadPreferences();
    useIsErasing.setState(false);
  }
}
