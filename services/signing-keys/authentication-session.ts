import { isCardError } from '@/core/card/card-error';
import { createCardSigningKey, type PinSource } from '@/core/card/card-signing-key';
import type { CardAccess } from '@/core/card/piv-session';
import { assertCertificateCanSign } from '@/core/pki/certificate-usage';
import type { SigningKey } from '@/core/pki/signing-key.type';
import type { AccountContext } from '@/services/account-context';
import { loadCardCredential } from '@/services/cards/card-identity';
import { requireEncryptedKey, unlockSoftwareKey } from '@/services/identities/software-identity';
import { getStoredCertificate } from '@/services/trust/stored-certificate';
import type { IdentityRecord } from '@/types/identity.type';

import { createPinEntryLimit } from './pin-entry-limit';
import { createSecretHolder, type SecretHolder } from './secret-holder';

/** Whether an accepted secret serves one signing or many. */
export type SessionScope = 'single' | 'batch';

export type SigningOperation = (key: SigningKey) => Promise<unknown>;

interface CardSigningRequest {
  identity: IdentityRecord;
  access: CardAccess;
  isLastAttemptConfirmed: boolean;
}

/** Turns an identity and its PIN or password into a `SigningKey`. */
export interface AuthenticationSession extends Pick<
  SecretHolder,
  'ownerStore' | 'holdSecret' | 'dropSecret'
> {
  /** Throws whatever is known to prevent signing before the secret is asked for. */
  assertIdentityCanSign: (identity: IdentityRecord) => Promise<void>;
  signWithPassword: (identity: IdentityRecord, operation: SigningOperation) => Promise<void>;
  signWithCard: (request: CardSigningRequest, operation: SigningOperation) => Promise<void>;
  /** Drops the secret, unless it was accepted and the scope is a batch. A successful signing calls it too. */
  endSigning: () => void;
}

export function createAuthenticationSession(
  context: Pick<AccountContext, 'appLifecycle' | 'clock' | 'crypto' | 'secureStore' | 'stores'>,
  scope: SessionScope,
): AuthenticationSession {
  const { ownerStore, holdSecret, getSecret, hasAcceptedSecret, watchReader, dropSecret } =
    createSecretHolder(context.appLifecycle);
  const pinEntryLimit = createPinEntryLimit();

  async function assertIdentityCanSign(identity: IdentityRecord): Promise<void> {
    assertCertificateCanSign(getStoredCertificate(identity), context.clock.getCurrentTime());
    if (identity.type === 'card') pinEntryLimit.assertBelowLimit(identity);
    else await requireEncryptedKey(context, identity);
  }

  function endSigning(): void {
    if (scope === 'single' || !hasAcceptedSecret()) dropSecret();
  }

  async function signWithPassword(identity: IdentityRecord, operation: SigningOperation): Promise<void> {
    const secret = getSecret(identity.id);
    try {
      secret.softwareKey ??= await unlockSoftwareKey(context, identity, secret.text);
    } catch (error) {
      dropSecret();
      throw error;
    }
    secret.isAccepted = true;
    await operation(secret.softwareKey);
    endSigning();
  }

  const createPinSource = (identity: IdentityRecord, isLastAttemptConfirmed: boolean): PinSource => ({
    isLastAttemptConfirmed,
    getPin: () => getSecret(identity.id).text,
    onPinAccepted() {
      pinEntryLimit.recordAcceptance(identity);
      getSecret(identity.id).isAccepted = true;
    },
    onPinFailed(error) {
      dropSecret();
      if (isCardError(error, 'pinIncorrect')) pinEntryLimit.recordRejection(identity, error);
    },
  });

  async function signWithCard(request: CardSigningRequest, operation: SigningOperation): Promise<void> {
    const { identity, access, isLastAttemptConfirmed } = request;
    const isWired = access.transport.kind === 'wired';
    if (isWired) watchReader(access.transport);
    await assertIdentityCanSign(identity);
    const credential = await loadCardCredential(context, identity);
    const pinSource = createPinSource(identity, isLastAttemptConfirmed);
    try {
      await operation(createCardSigningKey(context.crypto, credential, access, pinSource));
    } catch (error) {
      if (isWired && isCardError(error, 'cardRemoved', 'cardMissing', 'readerMissing', 'cardMismatch'))
        dropSecret();
      // The user may have cancelled because the PIN was mistyped.
      if (isCardError(error, 'cardScanCancelled')) endSigning();
      pinEntryLimit.assertBelowLimit(identity);
      throw error;
    }
    endSigning();
  }

  return {
    ownerStore,
    holdSecret,
    dropSecret,
    assertIdentityCanSign,
    signWithPassword,
    signWithCard,
    endSigning,
  };
}
