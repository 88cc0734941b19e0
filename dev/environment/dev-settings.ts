import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The simulated conditions that the dev panel and the end-to-end tests control. They survive a restart. */
export interface DevSettings {
  isOnline: boolean;
  hasPhotoPermission: boolean;
  hasMailAccount: boolean;
  clockOffsetMs: number;
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  isOnline: true,
  hasPhotoPermission: true,
  hasMailAccount: true,
  clockOffsetMs: 0,
};

export function createDevSettingsStore(storage: StateStorage): StoreApi<DevSettings> {
  return createStore(
    persist(() => DEFAULT_DEV_SETTINGS, { name: 'dev/settings', storage: createJSONStorage(() => storage) }),
  );
}
