import type { AppLifecycle } from '@/types/adapters.type';

import { createEventEmitter } from './event-emitter';

export interface FakeAppLifecycle extends AppLifecycle {
  enterBackground(): void;
  enterForeground(): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const { subscribe, emitEvent } = createEventEmitter<'foreground' | 'background'>();
  return {
    subscribe,
    enterBackground: () => emitEvent('background'),
    enterForeground: () => emitEvent('foreground'),
  };
}
