import { useCallback, useSyncExternalStore } from 'react';

import { useAppContext } from './use-app-context';

export function useIsOnline(): boolean {
  const { network } = useAppContext();
  const subscribe = useCallback((listener: () => void) => network.subscribe(listener), [network]);
  return useSyncExternalStore(subscribe, () => network.isOnline());
}
