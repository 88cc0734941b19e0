import type { Unsubscribe } from '@/types/adapters.type';

export interface EventEmitter<Value> {
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  emitEvent: (value: Value) => void;
  hasListeners: () => boolean;
}

export function createEventEmitter<Value>(): EventEmitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEvent: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
