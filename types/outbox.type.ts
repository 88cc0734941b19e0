import { z } from 'zod';

/** One request to send a package through the server, with everything as it was when Send was tapped. */
export const outboxItemSchema = z.object({
  /** Also the idempotency key of the send request. */
  id: z.string(),
  packageId: z.string(),
  /** The package's id on the server. */
  manifestId: z.string(),
  title: z.string(),
  recipients: z.array(z.string()),
  /** The sender's note. Empty when there is none. */
  message: z.string(),
  /** With `nextSignerEmail`, selects the wording of the mail. */
  packageStatus: z.enum(['inProgress', 'completed', 'declined']),
  nextSignerEmail: z.string().nullable(),
  fileHash: z.string(),
  state: z.enum(['queued', 'sending', 'sent', 'failed']),
  /** Finished attempts. One that ends offline, in a 401 or in a crash is not counted. */
  attempts: z.int(),
  /** The error code of the last failed attempt. */
  lastError: z.string().nullable(),
  /** The end of the backoff delay. Null when the item is due. */
  nextAttemptAt: z.iso.datetime().nullable(),
  createdAt: z.iso.datetime(),
  sentAt: z.iso.datetime().nullable(),
});

export type OutboxItem = z.infer<typeof outboxItemSchema>;
