import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
export const MAX_NAME_LENGTH = 100;

export const emailSchema = z
  .string()
  .trim()
  .pipe(z.email('validation.emailInvalid').max(MAX_EMAIL_LENGTH, 'validation.emailInvalid'));

export const personNameSchema = z
  .string()
  .trim()
  .min(1, 'validation.nameRequired')
  .max(MAX_NAME_LENGTH, 'validation.nameTooLong');
