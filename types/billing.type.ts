export const ENTITLEMENTS = ['trial', 'active', 'expired'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

export interface EntitlementCheck {
  entitlement: Entitlement;
  /** ISO 8601. */
  checkedAt: string;
}

export interface BillingService {
  getEntitlement(): Promise<EntitlementCheck>;
  purchase(planId: string): Promise<EntitlementCheck>;
  restore(): Promise<EntitlementCheck>;
}
