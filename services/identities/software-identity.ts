import { normalizeEmail } from '@/core/email-address';
import { assertCertificateCanSign } from '@/core/pki/certificate-usage';
import { decryptPrivateKey, type EncryptedKey, encryptPrivateKey } from '@/core/pki/key-encryption';
import { PkiError } from '@/core/pki/pki-error';
import { createSelfSignedCredential } from '@/core/pki/self-signed';
import type { SigningKey } from '@/core/pki/signing-key.type';
import { createSoftwareSigningKey, type SoftwareCredential } from '@/core/pki/software-key';
import type { AccountContext } from '@/services/account-context';
import { getStoredCertificate, getStoredIssuerCertificates } from '@/services/trust/stored-certificate';
import { resolveIssuerChain } from '@/services/trust/trust-store';
import type { IdentityRecord } from '@/types/identity.type';

import { deleteEncryptedKey, loadEncryptedKey, saveEncryptedKey } from './key-storage';
import { createIdentityExistsError, createIdentityRecord, findDuplicateIdentity } from './save-identity';

type SoftwareIdentityContext = Pick<
  AccountContext,
  'clock' | 'crypto' | 'generateId' | 'secureStore' | 'stores'
>;

interface NewSoftwareIdentity {
  type: 'selfSigned' | 'caIssued';
  credential: SoftwareCredential;
  /** Encrypts the stored key, and is asked for at each signing. */
  password: string;
}

/** Saving the credential of an identity whose key is missing restores that identity. */
export async function saveSoftwareIdentity(
  context: SoftwareIdentityContext,
  { type, credential, password }: NewSoftwareIdentity,
): Promise<IdentityRecord> {
  const { crypto, secureStore, stores } = context;
  const { privateKeyDer, certificate, issuerCertificates } = credential;
  const newIdentity = createIdentityRecord(context, {
    type,
    label: certificate.displayName,
    keyRef: `identity-key.${context.generateId()}`,
    certificate,
    issuerCertificates,
  });
  const duplicate = findDuplicateIdentity(context, newIdentity);
  if (duplicate && !(await isIdentityKeyMissing(context, duplicate)))
    throw createIdentityExistsError(duplicate);

  const identity = { ...newIdentity, ...duplicate };
  try {
    await saveEncryptedKey(
      secureStore,
      identity.keyRef,
      await encryptPrivateKey(crypto, privateKeyDer, password),
    );
    await stores.identities.saveRecord(identity);
  } catch (error) {
    await deleteEncryptedKey(secureStore, identity.keyRef);
    throw error;
  }
  return identity;
}

export async function createSelfSignedIdentity(
  context: SoftwareIdentityContext,
  { name, email, password }: { name: string; email: string; password: string },
): Promise<IdentityRecord> {
  const credential = await createSelfSignedCredential(context.crypto, {
    name,
    email: normalizeEmail(email),
    currentTime: context.clock.getCurrentTime(),
  });
  return saveSoftwareIdentity(context, { type: 'selfSigned', credential, password });
}

export async function isIdentityKeyMissing(
  { secureStore }: Pick<AccountContext, 'secureStore'>,
  identity: IdentityRecord,
): Promise<boolean> {
  return identity.type !== 'card' && (await loadEncryptedKey(secureStore, identity.keyRef)) === null;
}

/** Throws `identityKeyMissing`. It needs no password, so it can run before one is asked for. */
export async function requireEncryptedKey(
  { secureStore }: Pick<AccountContext, 'secureStore'>,
  { keyRef }: IdentityRecord,
): Promise<EncryptedKey> {
  const encryptedKey = await loadEncryptedKey(secureStore, keyRef);
  if (!encryptedKey)
    throw new PkiError('identityKeyMissing', `secure store has no complete value for ${keyRef}`);
  return encryptedKey;
}

/** Throws `passwordIncorrect`, `identityKeyMissing`, and the errors of `assertCertificateCanSign`. */
export async function unlockSoftwareKey(
  context: Pick<AccountContext, 'clock' | 'crypto' | 'secureStore' | 'stores'>,
  identity: IdentityRecord,
  password: string,
): Promise<SigningKey> {
  const certificate = getStoredCertificate(identity);
  assertCertificateCanSign(certificate, context.clock.getCurrentTime());
  const encryptedKey = await requireEncryptedKey(context, identity);
  return createSoftwareSigningKey(context.crypto, {
    privateKeyDer: await decryptPrivateKey(context.crypto, encryptedKey, password),
    certificate,
    issuerCertificates: await resolveIssuerChain(context, certificate, getStoredIssuerCertificates(identity)),
  });
}
