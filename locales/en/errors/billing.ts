import type { ApiErrorCode } from '@/types/api.type';
import type { BillingErrorCode } from '@/types/billing.type';

import type { ErrorText } from './error-text.type';

export const billingErrors = {
  trialExpired: {
    title: 'Your free trial has ended',
    description: 'Subscribe in Settings to sign and send. You can still view, verify and export.',
  },
  entitlementCheckOverdue: {
    title: 'Connect to keep signing',
    description: 'Cachet Sign needs to check your subscription. Connect to the internet, then try again.',
  },
} satisfies Record<Exclude<BillingErrorCode, ApiErrorCode>, ErrorText>;
