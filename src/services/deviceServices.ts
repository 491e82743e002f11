import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { Appearance } from 'react-native';
import { deviceScheduler } from './background/deviceScheduler';
import { DeviceDatePicker } from './datePicker/DeviceDatePicker';
import { deviceFiles } from './files/deviceFiles';
import { deviceLocales } from './locale/deviceLocales';
import { deviceNetwork } from './network/deviceNetwork';
import { createDeviceNotifications } from './notifications/deviceNotifications';
import { devicePushGateway } from './notifications/devicePushGateway';
import { devicePrinter } from './printer/devicePrinter';
import { createBleSensorLink } from './sensor/bleSensorLink';
import type { Services } from './services';
import { secureTokenStore } from './token/secureTokenStore';

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    network: deviceNetwork,
    storage: AsyncStorage,
    tokenStore: secureTokenStore,
    sensorLink: createBleSensorLink(AsyncStorage),
    push: devicePushGateway,
    notifications: createDeviceNotifications(),
    scheduler: deviceScheduler,
    files: deviceFiles,
    printer: devicePrinter,
    DatePicker: DeviceDatePicker,
    openSettings,
    locales: deviceLocales,
    openLink: openURL,
    setSystemTheme: (scheme) => Appearance.setColorScheme(scheme),
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    newId: randomUUID,
    steadyNow: () => performance.now(),
    now: Date.now,
  };
}
