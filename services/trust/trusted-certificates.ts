import { uint8ArrayToBase64 } from 'uint8array-extras';

import { listSubordinates } from '@/core/pki/path-building';
import type { AccountContext } from '@/services/account-context';
import { applyTrustChange } from '@/services/packages/refresh-verification';
import type { TrustedCertificateRecord } from '@/types/trusted-certificate.type';

import { getStoredCertificate } from './stored-certificate';
import type { TrustCandidate } from './trust-candidates';
import { getTrustStore } from './trust-store';

export async function saveTrustCandidate(
  { clock, stores }: Pick<AccountContext, 'clock' | 'stores'>,
  { certificate, fingerprint, role }: TrustCandidate,
): Promise<void> {
  await stores.trustedCertificates.saveRecord({
    id: fingerprint,
    role,
    certDer: uint8ArrayToBase64(certificate.der),
    addedAt: clock.getCurrentTime().toISOString(),
  });
}

/** Call it only after the user has confirmed the fingerprint of each root and pinned certificate. */
export function trustCertificates(
  context: AccountContext,
  candidates: readonly TrustCandidate[],
): Promise<void> {
  return applyTrustChange(context, async () => {
    for (const candidate of candidates) await saveTrustCandidate(context, candidate);
  });
}

/** Removing a root also removes the intermediates that lead to no other root. */
export function removeTrustedCertificates(
  context: AccountContext,
  records: readonly TrustedCertificateRecord[],
): Promise<void> {
  return applyTrustChange(context, async () => {
    for (const { id } of [...records, ...listDependentIntermediates(context, records)]) {
      await context.stores.trustedCertificates.deleteRecord(id);
    }
  });
}

function listDependentIntermediates(
  context: Pick<AccountContext, 'stores'>,
  removedRecords: readonly TrustedCertificateRecord[],
): TrustedCertificateRecord[] {
  const { roots, intermediates } = getTrustStore(context);
  const removedCertificates = removedRecords.map(getStoredCertificate);
  const remainingRoots = roots.filter((root) => !removedCertificates.includes(root));
  const dependents = new Set(listSubordinates(roots, intermediates));
  for (const certificate of listSubordinates(remainingRoots, intermediates)) dependents.delete(certificate);
  return context.stores.trustedCertificates
    .listRecords()
    .filter((record) => dependents.has(getStoredCertificate(record)));
}
