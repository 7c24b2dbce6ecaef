import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';
import english from './locales/native/en.json';
import { version } from './package.json';

declare const __filename: string;

// Expo compiles this file alone, not what it imports.
const { privacyManifest }: typeof import('./config/privacyManifest') = requireTypeScript(
  './config/privacyManifest',
  __filename,
);

const android = (...names: string[]): string[] => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Wildfire Map',
  slug: 'wildfire-map',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'org.wildfiremap.app',
    supportsTablet: true,
    privacyManifests: privacyManifest(),
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'org.wildfiremap.app',
    allowBackup: false,
    permissions: android(
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'VIBRATE',
    ),
    // Expo's template and libraries ask for these, and the app needs none of them.
    blockedPermissions: android(
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'ACCESS_WIFI_STATE',
    ),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#151718',
    },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  locales: { en: './locales/native/en.json', fr: './locales/native/fr.json' },
  plugins: [
    './config/withoutHttpCache',
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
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
