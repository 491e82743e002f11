import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { requireSecureApiUrl } from './src/services/network/apiUrl';

/** AsyncStorage stops at 6 MB on Android, which about a thousand vehicles and their history fill. */
const STORAGE_MB = 100;

export default function appConfig({ config }: ConfigContext): ExpoConfig {
  // Every build reads this file, so a wrong address fails the build and not the first launch.
  requireSecureApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return withGradleProperties(config as ExpoConfig, (gradle) => {
    gradle.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(STORAGE_MB),
    });
    return gradle;
  });
}
