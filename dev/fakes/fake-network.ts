import type { NetworkMonitor } from '@/types/adapters.type';

import { createEventEmitter } from './event-emitter';

export interface FakeNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { subscribe, emitEvent } = createEventEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    subscribe,
    isOnline: () => isCurrentlyOnline,
    setOnline(isOnline) {
      if (isOnline === isCurrentlyOnline) return;
      isCurrentlyOnline = isOnline;
      emitEvent(isOnline);
    },
  };
}
