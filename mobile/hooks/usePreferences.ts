import { create } from 'zustand';
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from '@wildfire-map/core/models/preferences';
import { showToast } from '@/components/ui/Toast';
import { i18n } from '@/services/i18n';
import { localStore } from '@/services/local/localStore';

export const preferencesStore = localStore({ name: 'preferences', version: 1, schema: preferencesSchema });

export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);

/** Runs before the first screen, and again after the stores are erased. */
export async function loadPreferences(): Promise<void> {
  const stored = await preferencesStore.read();
  usePreferences.setState(stored.status === 'ok' ? stored.value : DEFAULT_PREFERENCES);
}

/** Applies at once. If it cannot be saved, the user is told, and it holds until the app closes. */
export async function setPreferences(change: Partial<Preferences>): Promise<void> {
  usePreferences.setState(change);
  const result = await preferencesStore.save(usePreferences.getState());
  if (result !== 'saved') showToast({ message: i18n.t(`storage.${result}`) });
}
