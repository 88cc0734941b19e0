import { useCallback } from 'react';

import type { TrustEvaluation } from '@/core/pki/certificate.type';
import { evaluateTrust } from '@/core/pki/path-validation';
import { getStoredCertificate, getStoredIssuerCertificates } from '@/services/trust/stored-certificate';
import { createTrustStore } from '@/services/trust/trust-store';
import type { IdentityRecord } from '@/types/identity.type';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useRecords } from '@/hooks/use-records';

/** Returns the trust evaluation of the identity's certificate, or undefined while that is computed. */
export function useIdentityTrust(identity: IdentityRecord): TrustEvaluation | undefined {
  const { clock, crypto, stores } = useAccountContext();
  const trustedCertificates = useRecords(stores.trustedCertificates);
  const evaluateIdentity = useCallback(
    () =>
      evaluateTrust(crypto, {
        certificate: getStoredCertificate(identity),
        extraCertificates: getStoredIssuerCertificates(identity),
        trustStore: createTrustStore(trustedCertificates, [identity]),
        time: clock.getCurrentTime(),
      }),
    [clock, crypto, identity, trustedCertificates],
  );
  return useAsyncValue(evaluateIdentity).value;
}
