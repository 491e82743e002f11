import { addNetworkStateListener } from 'expo-network';
import type { Network } from './network';

export const deviceNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  onChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
