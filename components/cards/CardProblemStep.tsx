import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/Button';
import { CardError, type CardErrorCode, isCardError } from '@/core/card/card-error';
import type { CardAccessState } from '@/hooks/authenticate/use-card-access';

import { FinalProblemStep } from './FinalProblemStep';
import { PairingCodeStep } from './PairingCodeStep';
import { ProblemMessage } from './ProblemMessage';
import { type StepFrame, StepScreen } from './StepScreen';
import { TransportSelector } from './TransportSelector';

interface CardProblemStepProps {
  frame: StepFrame;
  error: unknown;
  cardAccess: CardAccessState;
  onRetry: () => void;
  onSubmitPairingCode: (pairingCode: string) => void;
}

const READER_REQUIRED_CODES: CardErrorCode[] = [
  'nfcUnsupported',
  'contactReaderRequired',
  'pinContactlessLimitReached',
  'cardAuthenticationFailed',
];

/** Shows why the card cannot be used, with the action that resolves it. */
export function CardProblemStep({
  frame,
  error,
  cardAccess,
  onRetry,
  onSubmitPairingCode,
}: CardProblemStepProps) {
  const { t } = useTranslation();
  const hasCode = (...codes: CardErrorCode[]): boolean => isCardError(error, ...codes);
  const readerAction = {
    label: t('cards.action.useReader'),
    onPress: () => cardAccess.chooseTransportKind('wired'),
  };

  function getPrimaryAction(): ButtonAction | undefined {
    if (hasCode(...READER_REQUIRED_CODES)) return readerAction;
    if (error !== cardAccess.transportError) return { label: t('common.retry'), onPress: onRetry };
    if (hasCode('usbPermissionDenied'))
      return { label: t('cards.action.allowAccess'), onPress: cardAccess.requestAccess };
    if (hasCode('nfcDisabled'))
      return { label: t('cards.action.openNfcSettings'), onPress: cardAccess.requestAccess };
    // The flow continues automatically once the reader and the card are present.
    return undefined;
  }

  if (hasCode('pairingCodeRequired', 'pairingCodeIncorrect')) {
    return (
      <PairingCodeStep
        frame={{ ...frame, secondaryAction: readerAction }}
        isRejected={hasCode('pairingCodeIncorrect')}
        onSubmit={onSubmitPairingCode}
      />
    );
  }
  if (hasCode('cardLocked', 'pinEntryLimitReached')) return <FinalProblemStep frame={frame} error={error} />;
  return (
    <StepScreen {...frame} primaryAction={getPrimaryAction()}>
      {error instanceof CardError && <TransportSelector cardAccess={cardAccess} />}
      <ProblemMessage error={error} />
    </StepScreen>
  );
}
