import { z } from 'zod';

/** RFC 1870 section 6.1. A server can send it as early as MAIL FROM. */
const MESSAGE_TOO_LARGE_REPLY_CODE = 552;

/** Postfix, Exim and Exchange refuse a client or its From address only in their reply to RCPT TO. */
const CLIENT_REFUSAL_PATTERN =
  /relay(ing)? (access )?(denied|not permitted)|unable to relay|authentication required|(client host|sender address) rejected/i;

const permanentReplySchema = z.object({
  command: z.string(),
  responseCode: z.number().min(500),
  response: z.string(),
});

/**
 * Returns the SMTP reply that rejected this mail's recipient or content permanently, or null when a retry can
 * succeed. A refusal of this server or its From address is a configuration fault, so the mail stays queued.
 */
export function getPermanentRejection(error: unknown): string | null {
  const reply = permanentReplySchema.safeParse(error).data;
  if (!reply || CLIENT_REFUSAL_PATTERN.test(reply.response)) return null;
  const isMailSpecific =
    ['RCPT TO', 'DATA'].includes(reply.command) || reply.responseCode === MESSAGE_TOO_LARGE_REPLY_CODE;
  return isMailSpecific ? reply.response : null;
}
