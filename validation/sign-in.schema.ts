import { z } from 'zod';

import { emailSchema, personNameSchema } from './person.schema';

/** Whitespace and hyphens, with the typographic dashes and zero-width spaces that mail clients substitute. */
const CODE_SEPARATOR_PATTERN = /[\s\u200B\u2010-\u2015-]/g;

export const signInFormSchema = z.object({ email: emailSchema });

export const signInCodeFormSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(CODE_SEPARATOR_PATTERN, ''))
    .regex(/^[0-9a-z]{12}$/i, 'auth.verify.codeIncomplete'),
});

export const displayNameFormSchema = z.object({ displayName: personNameSchema });
