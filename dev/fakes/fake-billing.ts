import { addMonths } from 'date-fns/addMonths';

import { ApiError } from '@/services/api/api-error';
import type { Adapters } from '@/types/adapters.type';
import type { BillingService, Entitlement, EntitlementCheck, Order, Plan } from '@/types/billing.type';

export const BILLING_FAULTS = ['none', 'fail', 'hang'] as const;

export interface FakeBillingSettings {
  billingEntitlement: Entitlement;
  billingFault: (typeof BILLING_FAULTS)[number];
  /** Set by `purchase`. */
  billingPendingOrder: Order | null;
}

interface SettingsStore {
  getState(): FakeBillingSettings;
  setState(changes: Partial<FakeBillingSettings>): void;
}

export const DEFAULT_BILLING_SETTINGS: FakeBillingSettings = {
  billingEntitlement: 'trial',
  billingFault: 'none',
  billingPendingOrder: null,
};

const ANNUAL_PLAN: Plan = {
  id: 'annual',
  name: 'Annual',
  description: 'Sign and send for 12 months, on one purchase order.',
  priceCents: 9900,
  currency: 'USD',
  periodMonths: 12,
};

export const FAKE_PLANS: Plan[] = [
  ANNUAL_PLAN,
  {
    id: 'monthly',
    name: 'Monthly',
    description: 'Sign and send for one month.',
    priceCents: 999,
    currency: 'USD',
    periodMonths: 1,
  },
];

/** Answers from `settings`, alike for every account. Its clock is the device's. */
export class FakeBilling implements BillingService {
  private readonly device: Pick<Adapters, 'clock' | 'network'>;
  private readonly settings: SettingsStore;

  constructor(device: Pick<Adapters, 'clock' | 'network'>, settings: SettingsStore) {
    this.device = device;
    this.settings = settings;
  }

  async listPlans(): Promise<Plan[]> {
    await this.applyFault();
    return FAKE_PLANS;
  }

  async getEntitlement(): Promise<EntitlementCheck> {
    await this.applyFault();
    const { billingEntitlement, billingPendingOrder } = this.settings.getState();
    const currentTime = this.device.clock.getCurrentTime();
    const expiresAt = addMonths(currentTime, ANNUAL_PLAN.periodMonths).toISOString();
    const subscription = { planId: ANNUAL_PLAN.id, planName: ANNUAL_PLAN.name, expiresAt };
    return {
      entitlement: billingEntitlement,
      checkedAt: currentTime.toISOString(),
      subscription: billingEntitlement === 'active' ? subscription : undefined,
      pendingOrder: billingPendingOrder ?? undefined,
    };
  }

  async purchase(planId: string): Promise<EntitlementCheck> {
    const plan = (await this.listPlans()).find(({ id }) => id === planId);
    if (!plan) throw new ApiError('notFound', `planId ${planId} is unknown`, { httpStatus: 404 });
    const createdAt = this.device.clock.getCurrentTime().toISOString();
    this.settings.setState({
      billingPendingOrder: { reference: 'CS-1001', planId, planName: plan.name, createdAt },
    });
    return this.getEntitlement();
  }

  restore(): Promise<EntitlementCheck> {
    return this.getEntitlement();
  }

  private async applyFault(): Promise<void> {
    const { billingFault } = this.settings.getState();
    if (!this.device.network.isOnline()) throw new ApiError('offline', 'The network is off');
    if (billingFault === 'fail') {
      throw new ApiError('serviceUnavailable', 'billingFault is "fail"', { httpStatus: 503 });
    }
    if (billingFault === 'hang') await new Promise<never>(() => undefined);
  }
}
