import { NavigationContainer } from '@react-navigation/native';
import { render, screen, userEvent } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { DEFAULT_PREFERENCES } from '@wildfire-map/core/models/preferences';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { usePreferences } from '@/hooks/usePreferences';
import { SettingsStack } from './SettingsStack';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/services/location', () => ({ locationPermission: async () => 'blocked' }));

function Settings() {
  useLanguageSync();
  return (
    <NavigationContainer>
      <SettingsStack />
    </NavigationContainer>
  );
}

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

beforeEach(() => {
  usePreferences.setState(DEFAULT_PREFERENCES);
  getLocales.mockReturnValue([{ languageCode: 'en' }]);
});

test('a chosen language applies at once', async () => {
  render(<Settings />);
  await press('button', /Language/);
  await press('radio', 'Français');
  expect(await screen.findByRole('radio', { name: 'Système' })).not.toBeChecked();
  expect(usePreferences.getState().language).toBe('fr');
});

test('by default the language is the device’s', async () => {
  getLocales.mockReturnValue([{ languageCode: 'fr' }]);
  render(<Settings />);
  expect(await screen.findByText('Refusée')).toBeOnTheScreen();
});

test.each([
  [/Units/, 'Imperial', { units: 'imperial' }],
  [/Default map style/, 'Hybrid', { mapStyle: 'hybrid' }],
])('%s can be set to %s', async (row, choice, expected) => {
  render(<Settings />);
  await press('button', row);
  await press('radio', choice);
  expect(usePreferences.getState()).toMatchObject(expected);
});

test('shows the location permission, with a link to the system’s settings', async () => {
  render(<Settings />);
  expect(await screen.findByText('Denied')).toBeOnTheScreen();
  await press('button', 'Open system settings');
  expect(openSettings).toHaveBeenCalled();
});

test('About credits the providers and holds the full disclaimer', async () => {
  render(<Settings />);
  await press('button', 'About');
  for (const text of [/Data from MET Norway/, /OpenStreetMap contributors/, /follow the authorities/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText(/Copernicus Emergency Management Service/)).toHaveLength(2);
  await press('button', /NASA FIRMS/);
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.earthdata.nasa.gov/data/projects/lance/disclaimer');
});
