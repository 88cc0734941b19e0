import { z } from 'zod';

export const verificationRefreshSchema = z.object({
  /** Identifies the latest change of the trust store, until every package has been verified again. */
  pendingTrustChangeId: z.string().nullable(),
});
