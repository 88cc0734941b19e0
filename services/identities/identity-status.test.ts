import { addDays } from 'date-fns/addDays';

import { getIdentityStatus } from './identity-status';

const IDENTITY = { notBefore: '2026-01-15T12:00:00Z', notAfter: '2027-01-15T12:00:00Z' };

it.each([
  [366, 'notYetValid'],
  [61, 'valid'],
  [60, 'expiringSoon'],
  [0, 'expiringSoon'],
  [-1, 'expired'],
])('reports %i remaining days as %s', (remainingDayCount, kind) => {
  const currentTime = addDays(IDENTITY.notAfter, -remainingDayCount);

  expect(getIdentityStatus(IDENTITY, currentTime)).toEqual({ kind, remainingDayCount });
});
