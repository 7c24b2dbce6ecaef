import { useState } from 'react';
import { revalidateAll } from '@/services/cachedQuery';

/** A refresh that the user asked for. Those that the app makes by itself show no spinner. */
export function useRefresh(): { refresh: () => void; refreshing: boolean } {
  const [refreshing, setRefreshing] = useState(false);
  function refresh() {
    setRefreshing(true);
    void revalidateAll().finally(() => setRefreshing(false));
  }
  return { refresh, refreshing };
}
