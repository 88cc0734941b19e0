import type { StoreApi } from 'zustand/vanilla';

import { FakeBilling } from '@/dev/fakes/fake-billing';
import { createApiBillingService } from '@/services/billing/api-billing-service';
import type { PlatformAdapters } from '@/types/adapters.type';
import type { ApiClient } from '@/types/api.type';
import type { BillingService } from '@/types/billing.type';

import type { DevSettings } from './dev-settings';

/** Sends each call to `FakeBilling` or to the production service, as `usesFakeBilling` selects. */
export function createSwitchableBilling(
  api: ApiClient,
  adapters: PlatformAdapters,
  settings: StoreApi<DevSettings>,
): BillingService {
  const fakeBilling = new FakeBilling(adapters, settings);
  const apiBilling = createApiBillingService(api);
  const getService = () => (settings.getState().usesFakeBilling ? fakeBilling : apiBilling);
  return {
    listPlans: () => getService().listPlans(),
    getEntitlement: () => getService().getEntitlement(),
    purchase: (planId) => getService().purchase(planId),
    restore: () => getService().restore(),
  };
}
