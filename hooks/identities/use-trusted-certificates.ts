import { useMemo } from 'react';

import { getStoredCertificate } from '@/services/trust/stored-certificate';
import type { TrustedCertificateRecord } from '@/types/trusted-certificate.type';

import { useAccountContext } from '@/hooks/use-account-context';
import { useRecords } from '@/hooks/use-records';

function compareNames(first: TrustedCertificateRecord, second: TrustedCertificateRecord): number {
  return getStoredCertificate(first).displayName.localeCompare(getStoredCertificate(second).displayName);
}

/** Returns the stored certificates that have `role`, sorted by name. */
export function useTrustedCertificates(role: TrustedCertificateRecord['role']): TrustedCertificateRecord[] {
  const records = useRecords(useAccountContext().stores.trustedCertificates);
  return useMemo(() => records.filter((record) => record.role === role).sort(compareNames), [records, role]);
}
