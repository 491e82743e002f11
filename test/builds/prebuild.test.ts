import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import maker from '../../maker.json';
import { inScratchFolder, runExpo } from '../support/phoneBuild';

// Prebuild writes the native projects from app.json. It needs no platform SDK, and nothing is compiled.
const prebuild = (makersChanges = {}, settings = {}) =>
  inScratchFolder(async (cwd) => {
    for (const part of ['app.json', 'app.config.ts', 'package.json', 'assets', 'src']) {
      cpSync(part, join(cwd, part), { recursive: true });
    }
    writeFileSync(join(cwd, 'maker.json'), JSON.stringify({ ...maker, ...makersChanges }));
    symlinkSync(resolve('node_modules'), join(cwd, 'node_modules'));
    await runExpo(['prebuild', '--no-install'], { cwd, settings });
    const read = (path: string) => readFileSync(join(cwd, path), 'utf8');
    return {
      manifest: read('android/app/src/main/AndroidManifest.xml'),
      gradle: read('android/gradle.properties'),
      plist: read('ios/Cranklight/Info.plist'),
      appDelegate: read('ios/Cranklight/AppDelegate.swift'),
      entitlements: read('ios/Cranklight/Cranklight.entitlements'),
      xcodeProject: read('ios/Cranklight.xcodeproj/project.pbxproj'),
      translations: ['de', 'it'].map((language) =>
        read(`ios/Cranklight/Supporting/${language}.lproj/InfoPlist.strings`),
      ),
    };
  });
const written = await prebuild();

test('Android asks for Bluetooth and notifications, for location only before Android 12, and for nothing unused', () => {
  const asked = [
    ...written.manifest.matchAll(
      /<uses-permission\S* android:name="(?:android\.permission\.)?([^"]+)" ?([^>]*)\/>/g,
    ),
  ]
    .filter(([, , attributes]) => !attributes.includes('tools:node="remove"'))
    .map(([, name, attributes]) => [name, attributes]);
  expect(Object.fromEntries(asked)).toEqual({
    ACCESS_COARSE_LOCATION: 'android:maxSdkVersion="30"',
    ACCESS_FINE_LOCATION: 'android:maxSdkVersion="30"',
    BLUETOOTH: '',
    BLUETOOTH_ADMIN: '',
    BLUETOOTH_CONNECT: '',
    BLUETOOTH_SCAN: expect.stringContaining('neverForLocation'),
    INTERNET: '',
    POST_NOTIFICATIONS: '',
    // Scheduled notifications are set again after a restart.
    RECEIVE_BOOT_COMPLETED: '',
    VIBRATE: '',
  });
});

test("Android allows no clear text and no backup of the account's data, and has room for a large fleet", () => {
  expect(written.manifest).not.toContain('usesCleartextTraffic');
  expect(written.manifest).toContain('android:allowBackup="false"');
  expect(written.gradle).toContain('AsyncStorage_db_size_in_MB=100');
});

test('iOS gives its reason for Bluetooth in three languages, and asks for nothing else in a release', () => {
  expect(written.plist).toMatch(
    /NSBluetoothAlwaysUsageDescription<\/key>\s*<string>Cranklight uses Bluetooth to/,
  );
  for (const strings of written.translations) {
    expect(strings).toMatch(/NSBluetoothAlwaysUsageDescription.*Cranklight/);
  }

  expect(written.plist.match(/\w+UsageDescription/g)).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  // The second belongs to the development client, whose build phase takes it out of a release.
  expect(written.xcodeProject).toContain('Strip Local Network Keys for Release');
  expect(written.plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('iOS launches through scenes, without which an app built for iOS 27 crashes', () => {
  expect(written.plist).toMatch(/UIApplicationSceneManifest.*UISceneDelegateClassName/s);
  expect(written.appDelegate).toContain('ExpoReactNativeFactoryProvider');
});

test('iOS may run the background task, and read a sensor in it', () => {
  const [, modes] = /UIBackgroundModes<\/key>(.*?)<\/array>/s.exec(written.plist)!;
  expect(modes.match(/(?<=<string>)[^<]+/g)!.sort()).toEqual([
    'bluetooth-central',
    'fetch',
    'processing',
  ]);
});

const FOR_STORE = { STORE_RELEASE: '1' };
const linksTo = (host: string) => ({
  links: Object.fromEntries(
    Object.keys(maker.links).map((name) => [name, `https://${host}/${name}`]),
  ),
});

test('only a build for the stores has the push entitlement, which a free Apple account cannot sign', async () => {
  expect(written.entitlements).not.toContain('aps-environment');
  expect((await prebuild(linksTo('maker.test'), FOR_STORE)).entitlements).toContain(
    'aps-environment',
  );
});

test.each([
  [
    { serviceUuid: '180F', serialPrefix: 'cl_' },
    {},
    'In maker.json, set serviceUuid to a 128-bit UUID; set serialPrefix to up to 24 capitals, digits or hyphens.',
  ],
  [linksTo('maker.example'), FOR_STORE, 'set links.privacy to your own address'],
])('a build with %j is refused', async (makersChanges, settings, message) => {
  await expect(prebuild(makersChanges, settings)).rejects.toThrow(message);
});
