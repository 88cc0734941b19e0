import { z } from 'zod';

import type { ApiSchemas } from './api.type';

export const ENTITLEMENTS = ['trial', 'active', 'expired'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

export type Plan = ApiSchemas['Plan'];
export type Order = ApiSchemas['Order'];

/** Its times come from the billing service's clock. */
const entitlementCheckSchema = z.object({
  entitlement: z.enum(ENTITLEMENTS),
  checkedAt: z.iso.datetime(),
  trialEndsAt: z.iso.datetime().optional(),
  /** The latest activated order, also after it has expired. */
  subscription: z
    .object({ planId: z.string(), planName: z.string(), expiresAt: z.iso.datetime() })
    .optional(),
  pendingOrder: z
    .object({ reference: z.string(), planId: z.string(), planName: z.string(), createdAt: z.iso.datetime() })
    .optional(),
});

export type EntitlementCheck = z.infer<typeof entitlementCheckSchema>;

const storedCheckSchema = z.object({
  result: entitlementCheckSchema,
  /** By the device clock. */
  receivedAt: z.iso.datetime(),
  /** The time counted since `receivedAt`. It never decreases. */
  ageMs: z.number(),
  /** The device clock minus `receivedAt`, when `ageMs` was recorded. Below `ageMs` if the clock was set back. */
  clockAgeMs: z.number(),
});

export type StoredCheck = z.infer<typeof storedCheckSchema>;

export const billingRecordSchema = z.object({ lastCheck: storedCheckSchema.nullable() });

export interface BillingService {
  listPlans(): Promise<Plan[]>;
  getEntitlement(): Promise<EntitlementCheck>;
  purchase(planId: string): Promise<EntitlementCheck>;
  restore(): Promise<EntitlementCheck>;
}

export type BillingErrorCode = 'trialExpired' | 'subscriptionExpired' | 'entitlementCheckOverdue';
