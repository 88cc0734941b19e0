import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import type { AuthenticationSession } from '@/services/signing-keys/authentication-session';

import { useAsyncAction } from '@/hooks/use-async-action';

interface SessionSigningOptions {
  session: AuthenticationSession;
  identityId: string;
  isKeyReachable: boolean;
  signDocument: (isLastAttemptConfirmed: boolean) => Promise<void>;
}

/** Runs `signDocument` as soon as the session holds the identity's secret. After an error it waits for `clearError`. */
export function useSessionSigning({
  session,
  identityId,
  isKeyReachable,
  signDocument,
}: SessionSigningOptions) {
  const hasSecret = useStore(session.ownerStore, (owner) => owner.identityId === identityId);
  const [isSigned, setIsSigned] = useState(false);
  const signAction = useAsyncAction(
    async (isLastAttemptConfirmed: boolean) => {
      await signDocument(isLastAttemptConfirmed);
      setIsSigned(true);
    },
    { errorDisplay: 'inline' },
  );

  const hasStarted = signAction.isPending || isSigned;
  const shouldStart = hasSecret && isKeyReachable && !hasStarted && signAction.error === null;
  const startSigning = useEffectEvent(() => signAction.run(false));
  useEffect(() => {
    if (shouldStart) startSigning();
  }, [shouldStart]);
  useEffect(() => session.endSigning, [session]);

  return {
    /** Stays true after success, until the caller unmounts. */
    isSigning: hasStarted || shouldStart,
    error: signAction.error,
    clearError: signAction.clearError,
    submitSecret: (text: string) => {
      signAction.clearError();
      session.holdSecret(identityId, text);
    },
    confirmLastAttempt: () => (hasSecret ? signAction.run(true) : signAction.clearError()),
  };
}
