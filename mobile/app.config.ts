import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Wildfire Map',
  slug: 'wildfire-map',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: 'org.wildfiremap.app', supportsTablet: true },
  android: {
    package: 'org.wildfiremap.app',
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#151718',
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 180,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#151718' },
      },
    ],
  ],
  extra: { builtAt: new Date().toISOString() },
};

export default config;
