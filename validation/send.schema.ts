import { z } from 'zod';

import { normalizeEmail } from '@/core/email-address';

import { emailSchema } from './person.schema';

/** The limit of `SendRequest.message` in server/openapi.yaml. */
export const MAX_MESSAGE_LENGTH = 2000;

/** Also accepts what a mail app copies: `Doe, Jane <jane@agency.gov>; …`. */
function splitAddresses(text: string): string[] {
  return text
    .replace(/(^|[\s,;])[^@<>;]*</g, ' ')
    .split(/[\s,;<>]+/)
    .filter(Boolean);
}

export const sendFormSchema = z
  .object({
    selectedEmails: z.array(z.string()),
    otherAddresses: z
      .string()
      .transform(splitAddresses)
      .refine(
        (emails) => emails.every((email) => emailSchema.safeParse(email).success),
        'send.addressesInvalid',
      ),
    message: z.string().trim().max(MAX_MESSAGE_LENGTH),
  })
  .transform(({ selectedEmails, otherAddresses, message }) => ({
    recipients: [...new Set([...selectedEmails, ...otherAddresses].map(normalizeEmail))],
    message,
  }))
  .refine(({ recipients }) => recipients.length > 0, {
    path: ['otherAddresses'],
    error: 'send.recipientRequired',
  });

export type SendFormValues = z.output<typeof sendFormSchema>;
