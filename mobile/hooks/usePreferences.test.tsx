import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { DEFAULT_PREFERENCES } from '@wildfire-map/core/models/preferences';
import { Toast } from '@/components/ui/Toast';
import { loadPreferences, preferencesStore, setPreferences, usePreferences } from './usePreferences';

beforeEach(() => preferencesStore.clear());

test('a fresh install shows 24 h on the standard map, with layers and diagnostics off', async () => {
  await loadPreferences();
  expect(usePreferences.getState()).toMatchObject({
    windowHours: 24,
    mapStyle: 'standard',
    dangerOn: false,
    burnedOn: false,
    diagnosticsOptIn: false,
    disclaimerAccepted: false,
  });
});

test('a change survives a relaunch', async () => {
  await setPreferences({ mapStyle: 'hybrid' });
  usePreferences.setState(DEFAULT_PREFERENCES);
  await loadPreferences();
  expect(usePreferences.getState().mapStyle).toBe('hybrid');
});

test('a change that cannot be saved still applies, and the user is told', async () => {
  await AsyncStorage.setItem(preferencesStore.key, '{"version":99,"data":{}}');
  await loadPreferences();
  render(<Toast />);
  await act(() => setPreferences({ units: 'imperial' }));
  expect(usePreferences.getState().units).toBe('imperial');
  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});
