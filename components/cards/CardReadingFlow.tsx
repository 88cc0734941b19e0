import Nfc from 'lucide-react-native/icons/nfc';
import { useTranslation } from 'react-i18next';

import { useCardReading } from '@/hooks/authenticate/use-card-reading';
import type { CardCandidate } from '@/services/cards/card-identity';

import { CardIllustration } from './CardIllustration';
import { CardProblemStep } from './CardProblemStep';
import { StepMessage } from './StepMessage';
import { type StepFrame, StepScreen } from './StepScreen';
import { TapStep } from './TapStep';
import { TransportSelector } from './TransportSelector';

interface CardReadingFlowProps {
  frame: StepFrame;
  /** The flow shows any error that this throws. */
  onRead: (candidates: CardCandidate[]) => void;
}

/** Guides the user to connect a card, and reads its certificates. */
export function CardReadingFlow({ frame, onRead }: CardReadingFlowProps) {
  const { t } = useTranslation();
  const { cardAccess, isReading, error, readCard, submitPairingCode } = useCardReading(onRead);

  if (error !== null) {
    return (
      <CardProblemStep
        frame={frame}
        error={error}
        cardAccess={cardAccess}
        onRetry={readCard}
        onSubmitPairingCode={submitPairingCode}
      />
    );
  }
  if (!cardAccess.access && !isReading) return <StepScreen {...frame} />;
  if (cardAccess.transportKind === 'wired') {
    return (
      <StepScreen {...frame}>
        <StepMessage
          illustration={<CardIllustration scene="inserted" />}
          title={t('cards.reading.title')}
          description={t('cards.reading.description')}
          isBusy
        />
      </StepScreen>
    );
  }
  if (isReading) return <TapStep title={frame.title} onCancel={cardAccess.cancelScan} />;
  return (
    <StepScreen {...frame} primaryAction={{ label: t('cards.action.scan'), icon: Nfc, onPress: readCard }}>
      <TransportSelector cardAccess={cardAccess} />
      <StepMessage
        illustration={<CardIllustration scene="tap" />}
        title={t('cards.scan.title')}
        description={t('cards.scan.description')}
      />
    </StepScreen>
  );
}
