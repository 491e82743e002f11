import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { inScratchFolder, runExpo } from '../support/phoneBuild';

// Prebuild writes the native projects from app.json. It needs no platform SDK, and nothing is compiled.
const written = await inScratchFolder(async (cwd) => {
  for (const part of ['app.json', 'app.config.ts', 'package.json', 'assets', 'src']) {
    cpSync(part, join(cwd, part), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(cwd, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { cwd });
  const read = (path: string) => readFileSync(join(cwd, path), 'utf8');
  return {
    manifest: read('android/app/src/main/AndroidManifest.xml'),
    gradle: read('android/gradle.properties'),
    plist: read('ios/Cranklight/Info.plist'),
    xcodeProject: read('ios/Cranklight.xcodeproj/project.pbxproj'),
    translations: ['de', 'it'].map((language) =>
      read(`ios/Cranklight/Supporting/${language}.lproj/InfoPlist.strings`),
    ),
  };
});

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

  expect(written.plist.match(/\w+UsageDescription|UIBackgroundModes/g)).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  // The second belongs to the development client, whose build phase takes it out of a release.
  expect(written.xcodeProject).toContain('Strip Local Network Keys for Release');
  expect(written.plist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});
