import { addHours } from 'date-fns/addHours';

import type { ApiSchemas } from '../http/api-schemas.js';
import type { User } from '../users/user.repository.js';

type BillingDates = Pick<User, 'trialStartedAt' | 'subscriptionExpiresAt'>;

/** In hours, so that the length does not depend on the server's time zone. */
const TRIAL_DURATION_HOURS = 30 * 24;

export function getTrialEnd({ trialStartedAt }: BillingDates): Date {
  return addHours(trialStartedAt, TRIAL_DURATION_HOURS);
}

export function getEntitlement(user: BillingDates, time: Date): ApiSchemas['Entitlement'] {
  if (user.subscriptionExpiresAt && time < user.subscriptionExpiresAt) return 'active';
  return time < getTrialEnd(user) ? 'trial' : 'expired';
}
