import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { revalidateAll } from './cachedQuery';
import { recallDataset, useDatasetStore } from './datasetStore';
import { queryClient } from './queryClient';

/** Revalidates on return to the foreground and when the connection changes. Returns the way to stop. */
export function keepDataFresh(): () => void {
  void recallDataset();
  // Left on, the library would test the connection against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  let wasConnected: boolean | null = null;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (wasConnected !== null && isConnected !== wasConnected) void revalidateAll();
    wasConnected = isConnected;
  });
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'inactive' || focusManager.isFocused() === (state === 'active')) return;
    focusManager.setFocused(state === 'active');
    if (state === 'active') void revalidateAll();
  });
  focusManager.setFocused(true);
  const stopWatchingDataset = useDatasetStore.subscribe(({ epoch }, before) => {
    if (epoch !== before.epoch) queryClient.removeQueries({ queryKey: ['backend', before.epoch] });
  });

  return () => {
    stopWatchingNetwork();
    appState.remove();
    stopWatchingDataset();
  };
}
