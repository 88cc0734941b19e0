import { readApiData } from '@/services/api/api-response';
import type { ApiClient } from '@/types/api.type';
import type { BillingService } from '@/types/billing.type';

/** `purchase` records a pending order. It takes effect once an operator activates it on the server. */
export function createApiBillingService(api: ApiClient): BillingService {
  const getEntitlement = async () => readApiData(await api.GET('/billing/entitlement'));
  return {
    listPlans: async () => readApiData(await api.GET('/billing/plans')).plans,
    getEntitlement,
    purchase: async (planId) => readApiData(await api.POST('/billing/orders', { body: { planId } })),
    // Orders belong to the account, so the device has no receipt to submit.
    restore: getEntitlement,
  };
}
