import { addNetworkStateListener } from 'expo-network';
import type { Network } from './network';

export const deviceNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  onChange(listener) {
    let last = '';
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android also reports each change of signal strength.
      const state = [type, isConnected, isInternetReachable].join();
      if (state !== last) listener();
      last = state;
    });
    return () => subscription.remove();
  },
};
