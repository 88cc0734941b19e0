import { z } from 'zod';

import { emailSchema, personNameSchema } from './person.schema';

/** NIST SP 800-63B section 5.1.1.1. */
const MIN_PASSWORD_LENGTH = 8;
/** RFC 5280 appendix A.1, ub-common-name. */
const MAX_COMMON_NAME_LENGTH = 64;

export const newPasswordFormSchema = z
  .object({
    password: z.string().min(MIN_PASSWORD_LENGTH, 'identities.password.tooShort'),
    passwordConfirmation: z.string(),
  })
  .refine(({ password, passwordConfirmation }) => password === passwordConfirmation, {
    path: ['passwordConfirmation'],
    error: 'identities.password.mismatch',
  });

export const selfSignedFormSchema = newPasswordFormSchema.safeExtend({
  name: personNameSchema.max(MAX_COMMON_NAME_LENGTH, 'validation.nameTooLong'),
  email: emailSchema,
});

/** A PKCS#12 password may be empty, and its spaces are significant. */
export const filePasswordFormSchema = z.object({ password: z.string() });

export type NewPasswordForm = z.infer<typeof newPasswordFormSchema>;
