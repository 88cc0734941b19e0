import { z } from 'zod';

import { isSameEmail } from '@/core/email-address';

import { emailSchema, personNameSchema } from './person.schema';

/** `otherEmails` belong to the package's other signers. */
export function createSignerSchema(otherEmails: readonly string[]) {
  return z.object({
    name: personNameSchema,
    email: emailSchema.refine(
      (email) => !otherEmails.some((otherEmail) => isSameEmail(otherEmail, email)),
      'prepare.signers.duplicateEmail',
    ),
  });
}
