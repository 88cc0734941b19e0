import { z } from 'zod';

import { ApiError } from './http/api-error.js';

/** RFC 5321 section 4.5.3.1.3. */
const MAX_EMAIL_LENGTH = 254;

const emailSchema = z.email().max(MAX_EMAIL_LENGTH);

/** Returns the form in which addresses are stored and compared. */
export function normalizeEmail(input: string): string {
  return input.trim().toLowerCase();
}

export function parseEmail(input: string): string {
  const email = emailSchema.safeParse(normalizeEmail(input)).data;
  if (!email) throw new ApiError('invalidEmail', `${JSON.stringify(input)} is not a valid email address`);
  return email;
}
