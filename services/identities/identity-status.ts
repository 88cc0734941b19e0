import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { type CertificateValidity, getCertificateValidity } from '@/core/pki/certificate-usage';
import type { IdentityRecord } from '@/types/identity.type';

export interface IdentityStatus {
  kind: CertificateValidity | 'expiringSoon';
  remainingDayCount: number;
}

/** Long enough to have a card reissued. */
const EXPIRY_WARNING_DAY_COUNT = 60;

export function getIdentityStatus(
  identity: Pick<IdentityRecord, 'notBefore' | 'notAfter'>,
  currentTime: Date,
): IdentityStatus {
  const notAfter = new Date(identity.notAfter);
  const validity = getCertificateValidity({ notBefore: new Date(identity.notBefore), notAfter }, currentTime);
  const remainingDayCount = differenceInCalendarDays(notAfter, currentTime);
  const isExpiringSoon = validity === 'valid' && remainingDayCount <= EXPIRY_WARNING_DAY_COUNT;
  return { kind: isExpiringSoon ? 'expiringSoon' : validity, remainingDayCount };
}

/** Returns the default identity first, then the others from the oldest. Without a choice, the oldest is the default. */
export function sortIdentities(
  identities: readonly IdentityRecord[],
  defaultIdentityId: string | null,
): IdentityRecord[] {
  const getRank = ({ id }: IdentityRecord) => (id === defaultIdentityId ? 0 : 1);
  return [...identities].sort(
    (first, second) => getRank(first) - getRank(second) || first.createdAt.localeCompare(second.createdAt),
  );
}
