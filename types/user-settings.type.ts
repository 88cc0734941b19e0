import { z } from 'zod';

export const userSettingsSchema = z.object({
  defaultIdentityId: z.string().nullable(),
});

export type UserSettings = z.infer<typeof userSettingsSchema>;

export const DEFAULT_USER_SETTINGS: UserSettings = { defaultIdentityId: null };
