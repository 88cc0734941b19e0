import { z } from 'zod';

import { userSchema } from './user.type';

/** The session token itself is in the secure store. */
export const sessionRecordSchema = z.object({
  /** The account whose data is open. Null when signed out. */
  user: userSchema.nullable(),
});

export type SessionRecord = z.infer<typeof sessionRecordSchema>;
