import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { FONT_FILES } from '@/constants/fontFiles';
import { loadPreferences } from './usePreferences';

/** Loads what the first screen needs, then lifts the splash screen. True once that screen can be drawn. */
export function useLaunch(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [preferencesLoaded, setPreferencesLoaded] = useState(false);
  // A browser redraws text when its font arrives, so there the map need not wait for the download.
  const ready = preferencesLoaded && (fontsLoaded || fontError !== null || Platform.OS === 'web');

  useEffect(() => {
    void loadPreferences().then(() => setPreferencesLoaded(true));
  }, []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
