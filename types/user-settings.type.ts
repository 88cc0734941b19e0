import { z } from 'zod';

export const userSettingsSchema = z.object({
  defaultIdentityId: z.string().nullable(),
  isAppLockEnabled: z.boolean(),
});

export type UserSettings = z.infer<typeof userSettingsSchema>;

export const DEFAULT_USER_SETTINGS: UserSettings = { defaultIdentityId: null, isAppLockEnabled: false };

export type AppLockErrorCode = 'devicePasscodeMissing';
