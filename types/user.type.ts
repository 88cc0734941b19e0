import { z } from 'zod';

import { ENTITLEMENTS } from './billing.type';

export const userSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  /** Empty until a new user has chosen one. */
  displayName: z.string(),
  createdAt: z.iso.datetime(),
  trialStartedAt: z.iso.datetime(),
  entitlement: z.enum(ENTITLEMENTS),
});

export type User = z.infer<typeof userSchema>;
