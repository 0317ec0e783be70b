/** Reads the native projects that Expo generates, since `expo config` misreports permissions. */
import { execFileSync } from 'node:child_process';
import { X509Certificate } from 'node:crypto';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';

const APP = join(__dirname, '../..');
const copy = mkdtempSync(join(tmpdir(), 'fleet-tyres-prebuild-'));

const [SAMPLE_CA] = rootCertificates;
const SETTINGS = {
  APP_ID: 'org.example.yard',
  COMPANY_CA: join(copy, 'company.pem'),
  ANDROID_KEYSTORE_PASSWORD: 'sample-password',
};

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
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  symlinkSync(join(APP, 'node_modules'), join(copy, 'node_modules'), 'junction');
  writeFileSync(
    SETTINGS.COMPANY_CA,
    `${SAMPLE_CA}\n-----BEGIN PRIVATE KEY-----\nAAAA\n-----END PRIVATE KEY-----\n`,
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, ...SETTINGS, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);

afterAll(() => rmSync(copy, { recursive: true }));

test("both apps have the operator's id, and open a link that names a server", () => {
  expect(generated('android/app/build.gradle')).toContain("applicationId 'org.example.yard'");
  expect(generated('ios/FleetTyres.xcodeproj/project.pbxproj')).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?org\.example\.yard"?;/,
  );
  expect(manifest()).toContain('android:scheme="fleettyres"');
  expect(infoPlist()).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>fleettyres</);
});

test('no company CA is trusted unless the operator names one', () => {
  const { plugins } = require('../../app.config')({ config: require('../../app.json').expo });
  expect(plugins.flat()).not.toContain('./plugins/with-company-ca');
});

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

  test("signs a release with the operator's key, which the project never holds, or fails the build", () => {
    const gradle = generated('android/app/build.gradle');
    expect(matches(gradle, /signingConfig signingConfigs\.(\w+)/g)).toEqual(['debug', 'release']);
    expect(gradle).toContain("storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')");
    expect(gradle).toMatch(/whenReady[^]*throw new GradleException/);
    expect(gradle + generated('android/gradle.properties')).not.toContain(SETTINGS.ANDROID_KEYSTORE_PASSWORD);
  });

  test('keeps its activity when the text size, display size or language changes', () => {
    expect(matches(manifest(), /configChanges="([^"]+)"/g)[0].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'uiMode', 'fontScale', 'density', 'locale', 'layoutDirection']),
    );
  });

  test("trusts the company's CA beside the system's, and takes only the certificate from its file", () => {
    const policy = (build) => generated(`android/app/src/${build}/res/xml/network_security_config.xml`);
    expect(manifest()).toContain('android:networkSecurityConfig="@xml/network_security_config"');
    expect(matches(policy('main'), /<certificates src="([^"]+)"/g)).toEqual(['system', '@raw/company_ca']);
    expect(policy('main')).toContain('cleartextTrafficPermitted="false"');
    expect(policy('debug')).toContain('cleartextTrafficPermitted="true"');
    const bundled = generated('android/app/src/main/res/raw/company_ca.pem');
    expect(new X509Certificate(bundled).fingerprint256).toBe(new X509Certificate(SAMPLE_CA).fingerprint256);
    expect(bundled).not.toContain('PRIVATE KEY');
  });

  test('fetches no updates from Expo', () => {
    expect(manifest()).toContain('"expo.modules.updates.ENABLED" android:value="false"');
  });
});

describe('iOS', () => {
  test('starts through a scene, without which a build with Xcode 27 crashes at launch', () => {
    expect(infoPlist()).toMatch(/UIApplicationSceneManifest[^]*<string>EXExpoAppSceneDelegate</);
    expect(generated('ios/FleetTyres/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  });

  // Apple refuses an upload with no motion text, because the location library links CoreMotion.
  test('explains the camera, Face ID, the local network, location, motion and photos in our own words', () => {
    expect(matches(infoPlist(), /<key>NS(\w+)UsageDescription/g).sort()).toEqual([
      'Camera',
      'FaceID',
      'LocalNetwork',
      'LocationWhenInUse',
      'Motion',
      'PhotoLibrary',
    ]);
    expect(infoPlist()).not.toContain('Allow $(PRODUCT_NAME)');
  });

  test('may send in the background, and has no background location, push or other entitlement', () => {
    const [modes] = matches(infoPlist(), /UIBackgroundModes<\/key>\s*<array>([^]*?)<\/array>/g);
    expect(modes).toContain('<string>processing</string>');
    expect(modes).not.toMatch(/location|remote-notification/);
    expect(infoPlist()).toContain('com.expo.modules.backgroundtask.processing');
    expect(generated('ios/FleetTyres/FleetTyres.entitlements')).not.toContain('<key>');
  });

  test('refuses plain HTTP to the internet', () => {
    expect(infoPlist()).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('follows the light or dark setting', () => {
    expect(infoPlist()).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  });
});
