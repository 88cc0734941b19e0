import { z } from 'zod';

/** The input's `maxLength` limits the length. */
export const titleSchema = z.string().trim().min(1, 'validation.required');
