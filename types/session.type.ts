import { z } from 'zod';

import { userSchema } from './user.type';

/** The session token itself is in the secure store. */
export const sessionRecordSchema = z.object({
  /** The account whose data is open. Null when signed out. */
  user: userSchema.nullable(),
  /** The address that the last sign-in link was requested for. */
  pendingEmail: z.string().nullable(),
  /** A 401 rejects the token. The user may then continue with local data only. */
  tokenState: z.enum(['valid', 'rejected', 'rejectedContinuingOffline']),
});

export type SessionRecord = z.infer<typeof sessionRecordSchema>;

export const SIGNED_OUT_SESSION: SessionRecord = { user: null, pendingEmail: null, tokenState: 'valid' };

/** Names an account that the server has deleted, until its local data is deleted too. */
export const deletedAccountSchema = z.object({ userId: z.uuid().nullable() });
