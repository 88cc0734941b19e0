import { createDeviceStores, type DeviceStores, loadDeviceStores } from '@/store/create-device-stores';
import type { Adapters, CrashReporter } from '@/types/adapters.type';
import type { ApiClient } from '@/types/api.type';
import type { BillingService } from '@/types/billing.type';

import type { AccountContext } from './account-context';
import { createApiClient } from './api/api-client';
import { trackSystemSheets } from './app-lock/system-sheets';
import { finishAccountDeletion } from './session/delete-account';

/** The dependencies of use cases that run before sign-in. */
export interface AppContext extends Adapters {
  api: ApiClient;
  billing: BillingService;
  deviceStores: DeviceStores;
  /** True while a picker, the share sheet, the mail composer or the passcode prompt is open. */
  isSystemSheetOpen: () => boolean;
  /** The cache of `getOrOpenAccount`, by user id. */
  openedAccounts: Map<string, Promise<AccountContext>>;
}

function syncCrashReporterUser({ session }: DeviceStores, crashReporter: CrashReporter): void {
  const updateUserId = () => crashReporter.setUserId(session.getValue().user?.id ?? null);
  session.store.subscribe(updateUserId);
  updateUserId();
}

export async function createAppContext(adapters: Adapters): Promise<AppContext> {
  const deviceStores = createDeviceStores(adapters.keyValueStore);
  const reportError = (error: unknown) => adapters.crashReporter.reportError(error);
  await loadDeviceStores(deviceStores, reportError);
  syncCrashReporterUser(deviceStores, adapters.crashReporter);
  await finishAccountDeletion({ ...adapters, deviceStores }).catch(reportError);

  const api = createApiClient({ ...adapters, deviceStores });
  return {
    ...adapters,
    ...trackSystemSheets(adapters),
    api,
    billing: adapters.createBillingService(api),
    deviceStores,
    openedAccounts: new Map(),
  };
}
