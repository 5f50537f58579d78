import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import config from '../../capacitor.config.ts';
import { parseApiOrigin } from '../../scripts/phone/build-app.ts';

const read = (path) => readFileSync(path, 'utf8');

test.each([
  'https://rights.example.org',
  ' HTTPS://Rights.Example.org/ ',
  'https://rights.example.org/api/',
  'https://rights.example.org:443/api',
])('the phone build takes %j as the server', (address) => {
  expect(parseApiOrigin(address).origin).toBe('https://rights.example.org');
});

test.each([
  [undefined, 'HTTPS address'],
  ['http://rights.example.org', 'HTTPS address'],
  ['rights.example.org', 'HTTPS address'],
  ['https://example.org/rights', 'root of its host'],
])('the phone build refuses %j', (address, reason) => {
  expect(() => parseApiOrigin(address)).toThrow(reason);
});

test('every installed plugin is included, except Crashlytics without its Firebase file', () => {
  const { devDependencies } = JSON.parse(read('package.json'));
  const plugins = Object.keys(devDependencies).filter(
    (name) =>
      name.startsWith('@cap') &&
      JSON.parse(read(`node_modules/${name}/package.json`)).capacitor?.android,
  );
  const withoutFirebase = (names) => names.filter((name) => !name.includes('firebase')).sort();
  expect(withoutFirebase(config.android.includePlugins)).toEqual(withoutFirebase(plugins));
  expect(config.ios.includePlugins.includes('@capacitor-firebase/crashlytics')).toBe(
    existsSync('ios/App/App/GoogleService-Info.plist'),
  );
});

test('Android makes no backup, sets no exact alarm and asks only for what is used', () => {
  const manifests = [
    'android/app',
    ...config.android.includePlugins.map((name) => `node_modules/${name}/android`),
  ]
    .map((folder) => read(`${folder}/src/main/AndroidManifest.xml`))
    .join('');
  const permissions = (suffix) =>
    manifests.match(new RegExp(`(?<=<uses-permission[^>]*permission\\.)\\w+(?="${suffix})`, 'g'));
  const kept = new Set(permissions('')).difference(new Set(permissions(' tools:node="remove"')));
  expect([...kept].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'WAKE_LOCK',
  ]);
  expect(manifests).toContain('android:allowBackup="false"');
  expect(manifests).toContain('"firebase_crashlytics_collection_enabled" android:value="false"');
});

test('iOS explains camera and photos, bundles its privacy manifest and collects nothing unasked', () => {
  const plist = read('ios/App/App/Info.plist');
  for (const use of ['Camera', 'PhotoLibrary', 'PhotoLibraryAdd'])
    expect(plist).toMatch(new RegExp(`NS${use}UsageDescription</key>\\s*<string>\\w`));
  expect(plist).toMatch(/FirebaseCrashlyticsCollectionEnabled<\/key>\s*<false/);
  expect(read('ios/App/App.xcodeproj/project.pbxproj')).toContain(
    'PrivacyInfo.xcprivacy in Resources */,',
  );
});

test('both projects carry the app’s id', () => {
  expect(read('android/app/build.gradle')).toContain(`applicationId "${config.appId}"`);
  expect(read('ios/App/App.xcodeproj/project.pbxproj')).toContain(
    `BUNDLE_IDENTIFIER = ${config.appId};`,
  );
});
