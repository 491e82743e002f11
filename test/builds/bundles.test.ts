import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import licences from '../../assets/licences.json';
import {
  exportPhoneBundle,
  inScratchFolder,
  RELEASE_API_URL,
  runExpo,
  shippedPackages,
  sourcesOf,
} from '../support/phoneBuild';

test.each(['android', 'ios'] as const)(
  'the %s bundle has the real adapters, no stand-in, few ways out, and a licence for each package',
  (platform) =>
    inScratchFolder(async (folder) => {
      const bundle = await exportPhoneBundle(folder, platform, '--source-maps');
      const { sources, sourcesContent } = sourcesOf(bundle);
      const ownFilesWith = (pattern: RegExp) =>
        sources.filter(
          (path, place) => /^\/(?!node_modules)/.test(path) && pattern.test(sourcesContent[place]),
        );

      expect(sources).toContain('/src/services/sensor/bleSensorLink.ts');
      expect(
        sources.filter((path) =>
          /^\/(dev|test|bench|server)\/|__tests__|react-native-web|idb-keyval/.test(path),
        ),
      ).toEqual([]);

      expect(readFileSync(bundle).includes(RELEASE_API_URL)).toBe(true);
      expect(
        ownFilesWith(/\bfetch\(|XMLHttpRequest|WebSocket|openURL|getExpoPushToken/).sort(),
      ).toEqual([
        '/src/data/api/apiClient.ts',
        '/src/services/deviceServices.ts',
        '/src/services/network/deviceNetwork.ts',
      ]);

      const names = shippedPackages(sources).map((path) =>
        path.replace(/.*node_modules\/|\/$/g, ''),
      );
      expect(
        names.filter((name) => !(name in licences.packages)),
        'Run `npm run licences`',
      ).toEqual([]);
    }),
);

test.each(['http://api.cranklight.test', ''])('a build for the address "%s" is refused', (apiUrl) =>
  inScratchFolder(async (folder) => {
    await expect(runExpo(['export', '--output-dir', folder], { apiUrl })).rejects.toThrow(
      "Set EXPO_PUBLIC_API_URL to the server's HTTPS address",
    );
  }),
);
