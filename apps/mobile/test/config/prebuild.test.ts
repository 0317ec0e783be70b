/** Reads the native projects that Expo generates, since `expo config` misreports permissions. */
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const APP = join(__dirname, '../..');
const copy = mkdtempSync(join(tmpdir(), 'fleet-tyres-prebuild-'));

const generated = (path) => readFileSync(join(copy, path), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
const manifest = () => generated('android/app/src/main/AndroidManifest.xml');
const infoPlist = () => generated('ios/FleetTyres/Info.plist');

/** Gradle merges each library's own manifest into the app's. */
const libraryManifests = () =>
  Object.keys(require('../../package.json').dependencies)
    .map((name) => join(APP, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(APP, 'node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(copy, { recursive: true }));

describe('Android', () => {
  test('asks only for the camera, photos, foreground location and biometrics', () => {
    const all = [manifest(), ...libraryManifests()].join('');
    const declared = matches(all, /<uses-permission[^>]*android:name="(?:android\.permission\.)?([^"]+)"/g);
    const removed = matches(manifest(), /android\.permission\.(\w+)" tools:node="remove"/g);
    const neverPrompted = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'VIBRATE'];

    const asked = new Set(declared.filter((name) => ![...removed, ...neverPrompted].includes(name)));

    expect([...asked].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'READ_EXTERNAL_STORAGE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      // The camera needs this one on Android 9 and older.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has no storage permission from Android 13 on', () => {
    expect(matches(manifest(), /EXTERNAL_STORAGE" android:maxSdkVersion="(\d+)"/g)).toEqual(['32', '32']);
  });

  test('is not backed up', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
  });

  test('allows plain HTTP only in a debug build', () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="false"');
    expect(generated('android/app/src/debug/AndroidManifest.xml')).toMatch(
      /usesCleartextTraffic="true".*tools:replace="android:usesCleartextTraffic"/,
    );
  });

  test('has room for a large fleet, under the name that AsyncStorage reads', () => {
    const name = 'AsyncStorage_db_size_in_MB';
    expect(generated('android/gradle.properties')).toMatch(new RegExp(`^${name}=256$`, 'm'));
    expect(
      generated('node_modules/@react-native-async-storage/async-storage/android/config.gradle'),
    ).toContain(name);
  });

  test('fetches no updates from Expo', () => {
    expect(manifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  });
});

describe('iOS', () => {
  test('asks only for the camera, photos, foreground location and Face ID, in our own words', () => {
    expect(matches(infoPlist(), /<key>NS(\w+)UsageDescription/g).sort()).toEqual([
      'Camera',
      'FaceID',
      'LocationWhenInUse',
      'PhotoLibrary',
    ]);
    expect(infoPlist()).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('has no background work, push or other entitlement', () => {
    expect(infoPlist()).not.toContain('UIBackgroundModes');
    expect(generated('ios/FleetTyres/FleetTyres.entitlements')).not.toContain('<key>');
  });

  test('refuses plain HTTP to the internet', () => {
    expect(infoPlist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('follows the light or dark setting', () => {
    expect(infoPlist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  });
});
