import { useCallback } from 'react';

import { isCardError } from '@/core/card/card-error';
import { checkEnrolledCard } from '@/core/card/card-signing-key';
import { loadCardCredential, savePairingCode } from '@/services/cards/card-identity';
import type { AuthenticationSession, SigningOperation } from '@/services/signing-keys/authentication-session';
import type { IdentityRecord } from '@/types/identity.type';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useCardAccess } from './use-card-access';
import { useSessionSigning } from './use-session-signing';

export function useCardAuthentication(
  session: AuthenticationSession,
  identity: IdentityRecord,
  onSign: SigningOperation,
) {
  const context = useAccountContext();
  const cardAccess = useCardAccess(identity.contactless);
  const { access, transportError } = cardAccess;
  const sessionSigning = useSessionSigning({
    session,
    identityId: identity.id,
    isKeyReachable: access !== null,
    signDocument: (isLastAttemptConfirmed) =>
      session.signWithCard({ identity, access: cardAccess.beginScan(), isLastAttemptConfirmed }, onSign),
  });

  // A card in a reader is checked while the user types. Over NFC the same checks follow the tap.
  const idleWiredAccess = access?.transport.kind === 'wired' && !sessionSigning.isSigning ? access : null;
  const cardCheck = useAsyncValue(
    useCallback(
      async () =>
        idleWiredAccess &&
        checkEnrolledCard(context.crypto, await loadCardCredential(context, identity), idleWiredAccess),
      [context, identity, idleWiredAccess],
    ),
  );

  const pairing = useAsyncAction(async (pairingCode: string) => {
    await savePairingCode(context, identity.id, pairingCode);
    cardAccess.setPairingCode(pairingCode);
    sessionSigning.clearError();
  });

  const pinRejection = isCardError(sessionSigning.error, 'pinIncorrect') ? sessionSigning.error : null;
  const signingError = pinRejection ? null : sessionSigning.error;
  const checkError = cardCheck.status === 'error' ? cardCheck.error : null;

  return {
    cardAccess: {
      ...cardAccess,
      chooseTransportKind(kind) {
        sessionSigning.clearError();
        cardAccess.chooseTransportKind(kind);
      },
    } satisfies typeof cardAccess,
    isSigning: sessionSigning.isSigning,
    /** What keeps the keypad from being shown, or null. */
    error: signingError ?? transportError ?? checkError,
    isPinRejected: pinRejection !== null,
    /** Null while it is unknown. */
    retryCount: cardCheck.value ?? (pinRejection && Number(pinRejection.details.retryCount)),
    submitPin: sessionSigning.submitSecret,
    submitPairingCode: pairing.run,
    confirmLastAttempt: sessionSigning.confirmLastAttempt,
    discardPin: () => {
      session.dropSecret();
      sessionSigning.clearError();
    },
    retry: () => {
      sessionSigning.clearError();
      cardCheck.retry();
    },
  };
}
