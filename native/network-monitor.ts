import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '@/types/adapters.type';

/** Online means connected to any network: an agency's server need not be on the public internet. */
export function createNetworkMonitor(): NetworkMonitor {
  // By default NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const store = createStore<boolean>(() => false);
  NetInfo.addEventListener(({ isConnected }) => store.setState(isConnected !== false));
  return {
    isOnline: () => store.getState(),
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)),
  };
}
