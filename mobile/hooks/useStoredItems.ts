import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { readStoredItems, type StoredItems } from '@/services/local/storedData';

const REFRESH_MS = 1000;

/** What the phone holds, kept current while the screen is in front: the cache and the queue change in the background. */
export function useStoredItems(): StoredItems | 'loading' | 'unreadable' {
  const [items, setItems] = useState<ReturnType<typeof useStoredItems>>('loading');
  useFocusEffect(
    useCallback(() => {
      const refresh = (): void => void readStoredItems().then(setItems, () => setItems('unreadable'));
      refresh();
      const timer = setInterval(refresh, REFRESH_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return items;
}
