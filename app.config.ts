import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import {
  withEntitlementsPlist,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';
import maker from './maker.json';
import { checkMaker } from './src/lib/checkMaker';
import { requireSecureApiUrl } from './src/services/network/apiUrl';

/** AsyncStorage stops at 6 MB on Android, which about a thousand vehicles and their history fill. */
const STORAGE_MB = 100;

const withRoomForAFleet: ConfigPlugin = (config) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(STORAGE_MB),
    });
    return gradle;
  });

/** A free Apple account cannot sign it, and local notifications do without. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

export default function appConfig({ config }: ConfigContext): ExpoConfig {
  const forStore = process.env.STORE_RELEASE === '1';
  // Every build reads this file, so a wrong setting fails the build and not the first launch.
  requireSecureApiUrl(process.env.EXPO_PUBLIC_API_URL);
  checkMaker(maker, { forStore });
  const app = withRoomForAFleet(config as ExpoConfig);
  return forStore ? app : withoutPushEntitlement(app);
}
