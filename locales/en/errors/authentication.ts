import type { AuthenticationErrorCode } from '@/core/authentication-error';

import type { ErrorText } from './error-text.type';

export const authenticationErrors = {
  secretExpired: {
    title: 'Confirm that it’s still you',
    description: 'Your PIN or password was cleared for your security. Nothing was signed.',
  },
} satisfies Record<AuthenticationErrorCode, ErrorText>;
