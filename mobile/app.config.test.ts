/** @jest-environment node */
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import withoutHttpCache from './config/withoutHttpCache';
import { dependencies } from './package.json';

const PERMISSIONS = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'];

const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  }),
);
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist, entitlements } = config._internal.modResults.ios;

/** Android's build merges these in, after Expo has resolved the config. */
function permissionsOfLibraries() {
  const modules = join(__dirname, '../node_modules');
  const libraries = [...Object.keys(dependencies), ...readdirSync(modules).filter((name) => name.startsWith('expo'))];
  return libraries.flatMap((library) => {
    const file = join(modules, library, 'android/src/main/AndroidManifest.xml');
    const text = existsSync(file) ? readFileSync(file, 'utf8') : '';
    return [...text.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name);
  });
}

it('asks Android for exactly these permissions, those of libraries included', () => {
  const entries = manifest['uses-permission'].map(({ $ }) => $);
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
  const asked = new Set([...entries.map((entry) => entry['android:name']), ...permissionsOfLibraries()]);
  expect(permissionsOfLibraries()).toContain('android.permission.VIBRATE');
  expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual(
    PERMISSIONS.map((name) => `android.permission.${name}`),
  );
});

it("keeps the app's records out of backups", () => {
  expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

it('asks iOS for location while in use and nothing else, in both languages', () => {
  const reason = 'NSLocationWhenInUseUsageDescription';
  expect(Object.keys(infoPlist).filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([reason]);
  expect(entitlements).toEqual({});
  const [english, french] = ['en', 'fr'].map((language) => jest.requireActual(config.locales[language]).ios[reason]);
  expect(infoPlist[reason]).toBe(english);
  expect(french).toContain('Votre position');
});

it('declares to Apple the opt-in reports, no location and no tracking', () => {
  const { NSPrivacyTracking, NSPrivacyCollectedDataTypes: types } = config.ios.privacyManifests;
  expect(NSPrivacyTracking).toBe(false);
  expect(types.map((type) => type.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''))).toEqual([
    'DeviceID',
    'ProductInteraction',
    'CrashData',
    'PerformanceData',
    'OtherDiagnosticData',
  ]);
});

it("turns off iOS's HTTP cache in Expo's own AppDelegate, once", async () => {
  const template = join(__dirname, '../node_modules/expo/template.tgz');
  const contents = execFileSync('tar', ['-xzOf', template, 'package/ios/HelloWorld/AppDelegate.swift'], {
    encoding: 'utf8',
  });
  const { appDelegate } = withoutHttpCache({}).mods.ios;
  const { modResults } = await appDelegate(await appDelegate({ modRequest: {}, modResults: { contents } }));
  expect(modResults.contents.match(/URLCache\(memoryCapacity: 0, diskCapacity: 0/g)).toHaveLength(1);
  expect(config.plugins).toContain('./config/withoutHttpCache');
});
