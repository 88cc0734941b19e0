import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement, EntitlementCheck, StoredCheck } from '@/types/billing.type';

export const TRIAL_DURATION_DAYS = 30;
export const MAX_CHECK_AGE_DAYS = 7;
const WARNING_CHECK_AGE_DAYS = 5;
const TRIAL_WARNING_DAYS = 7;

export interface EntitlementStatus extends Omit<EntitlementCheck, 'trialEndsAt'> {
  /** Why signing and sending are blocked. Null when they are allowed. */
  blockReason: 'expired' | 'checkOverdue' | null;
  /** Announces a block that is near. */
  warning: 'checkDue' | 'trialEnding' | null;
  trialEndsAt: Date;
  /** A partial day counts as one, here and in `offlineDaysLeft`. */
  trialDaysLeft: number;
  offlineDaysLeft: number;
}

export function createStoredCheck(result: EntitlementCheck, deviceTime: Date): StoredCheck {
  return { result, receivedAt: deviceTime.toISOString(), ageMs: 0, clockAgeMs: 0 };
}

/** A clock that was set back keeps adding to the counted age. Correcting that clock adds nothing extra. */
export function updateCheckAge(check: StoredCheck, deviceTime: Date): StoredCheck {
  const clockAgeMs = deviceTime.getTime() - Date.parse(check.receivedAt);
  const isClockBehind = clockAgeMs < check.ageMs;
  const ageMs = isClockBehind ? check.ageMs + Math.max(0, clockAgeMs - check.clockAgeMs) : clockAgeMs;
  return { ...check, ageMs, clockAgeMs };
}

function countDays(durationMs: number): number {
  return Math.max(0, Math.ceil(durationMs / millisecondsInDay));
}

function getRestrictions(
  entitlement: Entitlement,
  checkAgeDays: number,
  trialDaysLeft: number,
): Pick<EntitlementStatus, 'blockReason' | 'warning'> {
  if (entitlement === 'expired') return { blockReason: 'expired', warning: null };
  if (checkAgeDays > MAX_CHECK_AGE_DAYS) return { blockReason: 'checkOverdue', warning: null };
  if (checkAgeDays >= WARNING_CHECK_AGE_DAYS) return { blockReason: null, warning: 'checkDue' };
  const isTrialEnding = entitlement === 'trial' && trialDaysLeft <= TRIAL_WARNING_DAYS;
  return { blockReason: null, warning: isTrialEnding ? 'trialEnding' : null };
}

/**
 * The current time is the check's own time plus its age, so the device clock need not be correct.
 * A trial ends offline too. A subscription does not, because it may have been renewed.
 */
export function evaluateEntitlement(
  check: StoredCheck,
  trialStartedAt: string,
  deviceTime: Date,
): EntitlementStatus {
  const { result, ageMs } = updateCheckAge(check, deviceTime);
  const trialEndsAt = new Date(
    result.trialEndsAt ?? Date.parse(trialStartedAt) + TRIAL_DURATION_DAYS * millisecondsInDay,
  );
  const currentTimeMs = Date.parse(result.checkedAt) + ageMs;
  const trialDaysLeft = Math.min(countDays(trialEndsAt.getTime() - currentTimeMs), TRIAL_DURATION_DAYS);
  const entitlement = result.entitlement === 'trial' && trialDaysLeft === 0 ? 'expired' : result.entitlement;
  const checkDaysLeft = countDays(MAX_CHECK_AGE_DAYS * millisecondsInDay - ageMs);

  return {
    ...result,
    ...getRestrictions(entitlement, ageMs / millisecondsInDay, trialDaysLeft),
    entitlement,
    trialEndsAt,
    trialDaysLeft,
    offlineDaysLeft: entitlement === 'trial' ? Math.min(checkDaysLeft, trialDaysLeft) : checkDaysLeft,
  };
}
