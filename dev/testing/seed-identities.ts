import { getTestAuthorities, issueTestCredential, type TestCredentialOptions } from '@/dev/fakes/test-pki';
import type { AccountContext } from '@/services/account-context';
import { saveSoftwareIdentity } from '@/services/identities/software-identity';
import { createTrustCandidate } from '@/services/trust/trust-candidates';
import { saveTrustCandidate } from '@/services/trust/trusted-certificates';
import type { IdentityRecord } from '@/types/identity.type';

export const TEST_KEY_PASSWORD = 'test-key-password';

/** Stores a key under `TEST_KEY_PASSWORD`, in the user's name by default. `issuer: null` makes it self-signed. */
export async function seedSoftwareIdentity(
  account: AccountContext,
  options: TestCredentialOptions = {},
): Promise<IdentityRecord> {
  const { displayName, email } = account.getUser();
  const credential = await issueTestCredential(account.crypto, {
    commonName: displayName,
    email,
    ...options,
  });
  const type = options.issuer === null ? 'selfSigned' : 'caIssued';
  return saveSoftwareIdentity(account, { type, credential, password: TEST_KEY_PASSWORD });
}

export async function seedTestRoot(account: AccountContext): Promise<void> {
  const { root, issuingCa } = await getTestAuthorities(account.crypto);
  await saveTrustCandidate(account, createTrustCandidate(account.crypto, root.certificate, 'root'));
  await saveTrustCandidate(
    account,
    createTrustCandidate(account.crypto, issuingCa.certificate, 'intermediate'),
  );
}
