import { z } from 'zod';

/** RFC 1870 section 6.1. A server can send it as early as MAIL FROM. */
const MESSAGE_TOO_LARGE_REPLY_CODE = 552;

const permanentReplySchema = z.object({
  command: z.string(),
  responseCode: z.number().min(500),
  response: z.string(),
});

/**
 * Returns the SMTP reply that rejected this mail's recipient or content for good, or null when a retry can
 * succeed. A 5xx reply to AUTH or MAIL FROM indicates our own configuration, so the mail waits for its repair.
 */
export function getPermanentRejection(error: unknown): string | null {
  const reply = permanentReplySchema.safeParse(error).data;
  if (!reply) return null;
  const isAboutThisMail =
    ['RCPT TO', 'DATA'].includes(reply.command) || reply.responseCode === MESSAGE_TOO_LARGE_REPLY_CODE;
  return isAboutThisMail ? reply.response : null;
}
