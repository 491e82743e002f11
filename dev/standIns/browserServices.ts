import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { deviceNetwork } from '../../src/services/network/deviceNetwork';
import type { Network } from '../../src/services/network/network';
import type { Services } from '../../src/services/services';
import { FakeSensorLink } from '../../test/fakes/fakeSensorLink';
import { URLS } from './addresses';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserPrinter } from './browserPrinter';
import { browserStorage, browserTokenStore } from './browserStorage';
import { fakeNotificationCenter, fakePushGateway } from './fakeNotifications';
import { fakeScheduler } from './fakeScheduler';
import { useAir, usePhoneSystem } from './surroundings';

/** The real network, behind the workbench's switch. */
const switchedNetwork: Network = {
  fetch: (url, init) =>
    usePhoneSystem.getState().online
      ? deviceNetwork.fetch(url, init)
      : Promise.reject(new TypeError('Network request failed')),
  onChange(listener) {
    const stops = [
      deviceNetwork.onChange(listener),
      usePhoneSystem.subscribe(({ online }, before) => online !== before.online && listener()),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

export const browserServices: Services = {
  apiUrl: URLS.api,
  network: switchedNetwork,
  storage: browserStorage,
  tokenStore: browserTokenStore,
  sensorLink: new FakeSensorLink(
    () => ({ radio: usePhoneSystem.getState().radio, sensors: useAir.getState().sensors }),
    {
      onAsked: () => usePhoneSystem.setState({ radio: 'ready' }),
    },
  ),
  push: fakePushGateway,
  notifications: fakeNotificationCenter,
  scheduler: fakeScheduler,
  files: browserFiles,
  printer: browserPrinter,
  DatePicker: BrowserDatePicker,
  openSettings: async () =>
    void usePhoneSystem.setState(({ settingsOpened }) => ({ settingsOpened: settingsOpened + 1 })),
  locales: () => navigator.languages.flatMap((tag) => /^[a-z]+(-[A-Z]{2}\b)?/.exec(tag)?.[0] ?? []),
  openLink: async (url) => window.open(url, '_blank', 'noopener'),
  setSystemTheme: (scheme) =>
    void (document.documentElement.style.colorScheme = scheme === 'unspecified' ? '' : scheme),
  sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  newId: randomUUID,
  steadyNow: () => performance.now(),
  now: () => Date.now(),
};
