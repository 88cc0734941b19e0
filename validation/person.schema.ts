import { z } from 'zod';

import { MAX_EMAIL_LENGTH, MAX_PERSON_NAME_LENGTH } from '@/core/package/manifest.schema';

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email('validation.emailInvalid').max(MAX_EMAIL_LENGTH, 'validation.emailInvalid'));

export const personNameSchema = z
  .string()
  .trim()
  .min(1, 'validation.nameRequired')
  .max(MAX_PERSON_NAME_LENGTH, 'validation.nameTooLong');
