import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CardSettings, DEFAULT_CARD_SETTINGS } from '@/dev/fakes/card/card-settings';
import { DEFAULT_BILLING_SETTINGS, type FakeBillingSettings } from '@/dev/fakes/fake-billing';

/** The simulated conditions that the dev panel and the end-to-end tests control. They survive a restart. */
export interface DevSettings extends CardSettings, FakeBillingSettings {
  isOnline: boolean;
  usesFakeApi: boolean;
  usesFakeBilling: boolean;
  hasPhotoPermission: boolean;
  hasMailAccount: boolean;
  clockOffsetMs: number;
}

export const DEFAULT_DEV_SETTINGS: DevSettings = {
  ...DEFAULT_BILLING_SETTINGS,
  ...DEFAULT_CARD_SETTINGS,
  isOnline: true,
  usesFakeApi: false,
  usesFakeBilling: true,
  hasPhotoPermission: true,
  hasMailAccount: true,
  clockOffsetMs: 0,
};

export function createDevSettingsStore(storage: StateStorage): StoreApi<DevSettings> {
  return createStore(
    persist(() => DEFAULT_DEV_SETTINGS, { name: 'dev/settings', storage: createJSONStorage(() => storage) }),
  );
}
