import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { resolveLanguage } from '@wildfire-map/core/models/preferences';
import { i18n } from '@/services/i18n';
import { usePreferences } from './usePreferences';

/** Keeps the strings in the chosen language, or the device's. */
export function useLanguageSync(): void {
  const choice = usePreferences((preferences) => preferences.language);
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  const language = resolveLanguage(choice, deviceLanguages);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
