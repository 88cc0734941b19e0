import { createDeviceStores, type DeviceStores, loadDeviceStores } from '@/store/create-device-stores';
import type { Adapters } from '@/types/adapters.type';
import type { ApiClient } from '@/types/api.type';
import type { BillingService } from '@/types/billing.type';

import { createApiClient } from './api/api-client';

/** The dependencies of use cases that run before sign-in. */
export interface AppContext extends Adapters {
  api: ApiClient;
  billing: BillingService;
  deviceStores: DeviceStores;
}

export async function createAppContext(adapters: Adapters): Promise<AppContext> {
  const deviceStores = createDeviceStores(adapters.keyValueStore);
  await loadDeviceStores(deviceStores, (error) => adapters.crashReporter.reportError(error));
  const api = createApiClient({ ...adapters, deviceStores });
  return { ...adapters, api, billing: adapters.createBillingService(api), deviceStores };
}
