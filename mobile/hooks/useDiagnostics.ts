import { useEffect, useState } from 'react';
import { loadDiagnostics, startDiagnostics } from '@/services/diagnostics/startDiagnostics';
import { removeSharedFile } from '@/services/shareJson';

/** Waits for the preferences, which hold the opt-in. True once a crash of the first screen could be reported. */
export function useDiagnostics(arePreferencesLoaded: boolean): boolean {
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    if (!arePreferencesLoaded) return;
    void loadDiagnostics().finally(() => setLoaded(true));
    removeSharedFile().catch(() => {});
  }, [arePreferencesLoaded]);
  useEffect(() => (isLoaded ? startDiagnostics() : undefined), [isLoaded]);
  return isLoaded;
}
