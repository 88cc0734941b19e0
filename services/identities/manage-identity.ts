import type { AccountContext } from '@/services/account-context';
import { getStoredCertificate } from '@/services/trust/stored-certificate';
import { createTrustCandidate } from '@/services/trust/trust-candidates';
import { saveTrustCandidate } from '@/services/trust/trusted-certificates';

import { deleteEncryptedKey } from './key-storage';

export async function renameIdentity(
  { stores }: Pick<AccountContext, 'stores'>,
  identityId: string,
  label: string,
): Promise<void> {
  await stores.identities.updateRecord(identityId, (identity) => ({ ...identity, label }));
}

export function setDefaultIdentity(
  { stores }: Pick<AccountContext, 'stores'>,
  identityId: string,
): Promise<void> {
  return stores.settings.updateValue({ defaultIdentityId: identityId });
}

/** Deletes the key. Signatures made with it keep their records and their verification results. */
export async function deleteIdentity(
  context: Pick<AccountContext, 'clock' | 'crypto' | 'secureStore' | 'stores'>,
  identityId: string,
): Promise<void> {
  const { crypto, secureStore, stores } = context;
  const identity = stores.identities.getRecord(identityId);
  if (identity.type === 'selfSigned') {
    // The identity was the trust anchor of its signatures on this device, so its certificate is pinned.
    await saveTrustCandidate(context, createTrustCandidate(crypto, getStoredCertificate(identity), 'pinned'));
  }
  // The key is deleted first: an interruption then leaves a visible record, never an unreferenced key.
  if (identity.type !== 'card') await deleteEncryptedKey(secureStore, identity.keyRef);
  await stores.identities.deleteRecord(identityId);
}
