import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement, EntitlementCheck, StoredCheck } from '@/types/billing.type';

import { createStoredCheck, evaluateEntitlement, updateCheckAge } from './entitlement-rules';

/** The trial spans the start of daylight saving time in the United States. */
const TRIAL_STARTED_AT = '2027-03-01T09:00:00.000Z';

function getTrialTime(dayCount: number, offsetMs = 0): Date {
  return new Date(Date.parse(TRIAL_STARTED_AT) + dayCount * millisecondsInDay + offsetMs);
}

function buildCheck(
  entitlement: Entitlement,
  day: number,
  overrides: Partial<EntitlementCheck> = {},
): StoredCheck {
  const time = getTrialTime(day);
  return createStoredCheck({ entitlement, checkedAt: time.toISOString(), ...overrides }, time);
}

const getStatus = (check: StoredCheck, time: Date) => evaluateEntitlement(check, TRIAL_STARTED_AT, time);

describe('a trial', () => {
  it('starts with 30 days left', () => {
    expect(getStatus(buildCheck('trial', 0), getTrialTime(0, 1)).trialDaysLeft).toBe(30);
  });

  it('allows signing until the last millisecond of day 30', () => {
    const status = getStatus(buildCheck('trial', 28), getTrialTime(30, -1));

    expect(status).toMatchObject({ entitlement: 'trial', blockReason: null, trialDaysLeft: 1 });
  });

  it('ends after 30 days without a further check', () => {
    const status = getStatus(buildCheck('trial', 28), getTrialTime(30));

    expect(status).toMatchObject({ entitlement: 'expired', blockReason: 'expired', trialDaysLeft: 0 });
  });

  it.each([
    [-1, null],
    [0, 'trialEnding'],
  ])('at %i ms from the start of its last week has the warning %s', (offsetMs, expectedWarning) => {
    expect(getStatus(buildCheck('trial', 22), getTrialTime(23, offsetMs)).warning).toBe(expectedWarning);
  });

  it('ends when the billing service says so', () => {
    const check = buildCheck('trial', 35, { trialEndsAt: getTrialTime(45).toISOString() });

    expect(getStatus(check, getTrialTime(35)).trialDaysLeft).toBe(10);
  });

  it('reports no offline days beyond its end', () => {
    expect(getStatus(buildCheck('trial', 24), getTrialTime(29)).offlineDaysLeft).toBe(1);
  });
});

describe.each(['trial', 'active'] as const)('the last known entitlement "%s"', (entitlement) => {
  it.each([
    [5, -1, { blockReason: null, warning: null }],
    [5, 0, { blockReason: null, warning: 'checkDue', offlineDaysLeft: 2 }],
    [7, 0, { blockReason: null, warning: 'checkDue' }],
    [7, 1, { blockReason: 'checkOverdue', warning: null }],
  ])('after %i days and %i ms gives %j', (dayCount, offsetMs, expectedStatus) => {
    expect(getStatus(buildCheck(entitlement, 0), getTrialTime(dayCount, offsetMs))).toMatchObject(
      expectedStatus,
    );
  });
});

describe('a subscription', () => {
  it('stays active after the trial', () => {
    expect(getStatus(buildCheck('active', 29), getTrialTime(31)).blockReason).toBeNull();
  });

  it('stays expired when its check is overdue', () => {
    expect(getStatus(buildCheck('expired', 400), getTrialTime(410)).blockReason).toBe('expired');
  });
});

describe('the device clock', () => {
  it('cannot reactivate an ended trial', () => {
    const check = updateCheckAge(buildCheck('trial', 28), getTrialTime(30));

    expect(getStatus(check, getTrialTime(28)).blockReason).toBe('expired');
  });

  it('cannot revalidate an overdue check', () => {
    const check = updateCheckAge(buildCheck('active', 100), getTrialTime(108));

    expect(getStatus(check, getTrialTime(101)).blockReason).toBe('checkOverdue');
  });

  it('keeps counting after it was set back', () => {
    const checkOnDay6 = updateCheckAge(buildCheck('active', 100), getTrialTime(106));
    const checkAfterChange = updateCheckAge(checkOnDay6, getTrialTime(50));

    expect(getStatus(checkAfterChange, getTrialTime(52)).blockReason).toBe('checkOverdue');
  });

  it('deducts no days when it resets and is corrected', () => {
    const check = updateCheckAge(buildCheck('active', 100), new Date(0));

    expect(getStatus(check, getTrialTime(101)).offlineDaysLeft).toBe(6);
  });

  it.each([-365, 365])('does not affect the days left when it is %i days off', (errorDayCount) => {
    const check = createStoredCheck(buildCheck('trial', 10).result, getTrialTime(10 + errorDayCount));

    expect(getStatus(check, getTrialTime(12 + errorDayCount)).trialDaysLeft).toBe(18);
  });
});
