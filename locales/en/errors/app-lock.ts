import type { AppLockErrorCode } from '@/types/user-settings.type';

import type { ErrorText } from './error-text.type';

export const appLockErrors = {
  devicePasscodeMissing: {
    title: 'This device has no passcode',
    description: 'Set one in the device’s settings, then turn on the app lock.',
  },
} satisfies Record<AppLockErrorCode, ErrorText>;
