import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { CardProblemStep } from '@/components/cards/CardProblemStep';
import { ProblemMessage } from '@/components/cards/ProblemMessage';
import { StepScreen } from '@/components/cards/StepScreen';
import { TapStep } from '@/components/cards/TapStep';
import { isCardError } from '@/core/card/card-error';
import { useCardAuthentication } from '@/hooks/authenticate/use-card-authentication';
import type { IdentityRecord } from '@/types/identity.type';

import type { AuthenticationProps } from './authentication-props.type';
import { PinStep } from './PinStep';
import { SigningProgressStep } from './SigningProgressStep';

interface CardAuthenticationProps extends AuthenticationProps {
  identity: IdentityRecord;
  onCardMismatch?: () => void;
}

export function CardAuthentication({
  frame,
  session,
  documentTitle,
  identity,
  onSign,
  onCardMismatch,
}: CardAuthenticationProps) {
  const { t } = useTranslation();
  const authentication = useCardAuthentication(session, identity, onSign);
  const { cardAccess, error } = authentication;
  const title = t('identities.types.card');

  const isCardMismatch = isCardError(error, 'cardMismatch');
  useEffect(() => {
    if (isCardMismatch) onCardMismatch?.();
  }, [isCardMismatch, onCardMismatch]);

  if (authentication.isSigning) {
    return cardAccess.transportKind === 'nfc' ? (
      <TapStep title={t('authenticate.signing.screenTitle')} onCancel={cardAccess.cancelScan} />
    ) : (
      <SigningProgressStep documentTitle={documentTitle} usesReader />
    );
  }
  if (isCardError(error, 'pinLastAttemptUnconfirmed')) {
    // The safe action takes the position of the keypad's submit button, so that a double tap cannot confirm.
    return (
      <StepScreen
        title={t('authenticate.pin.screenTitle')}
        onBack={authentication.discardPin}
        primaryAction={{ label: t('authenticate.pin.enterAgain'), onPress: authentication.discardPin }}
        secondaryAction={{
          label: t('authenticate.pin.useLastAttempt'),
          onPress: authentication.confirmLastAttempt,
        }}
      >
        <ProblemMessage error={error} />
      </StepScreen>
    );
  }
  if (error !== null) {
    return (
      <CardProblemStep
        frame={{ ...frame, title }}
        error={error}
        cardAccess={cardAccess}
        onRetry={authentication.retry}
        onSubmitPairingCode={authentication.submitPairingCode}
      />
    );
  }
  if (!cardAccess.access) return <StepScreen {...frame} title={title} />;
  return (
    <PinStep
      frame={frame}
      documentTitle={documentTitle}
      identity={identity}
      cardAccess={cardAccess}
      isPinRejected={authentication.isPinRejected}
      retryCount={authentication.retryCount}
      onSubmit={authentication.submitPin}
    />
  );
}
