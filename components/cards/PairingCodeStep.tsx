import { useTranslation } from 'react-i18next';

import { PAIRING_CODE_LENGTH } from '@/core/card/piv-pin';

import { KeypadStep } from './KeypadStep';
import type { StepFrame } from './StepScreen';

interface PairingCodeStepProps {
  frame: StepFrame;
  isRejected: boolean;
  onSubmit: (pairingCode: string) => void;
}

export function PairingCodeStep({ frame, isRejected, onSubmit }: PairingCodeStepProps) {
  const { t } = useTranslation();
  return (
    <KeypadStep
      frame={{ ...frame, title: t('cards.pairing.screenTitle') }}
      title={t('cards.pairing.title')}
      subtitle={t('cards.pairing.subtitle')}
      hint={isRejected ? t('errors.pairingCodeIncorrect.title') : t('cards.pairing.hint')}
      isHintAlert={isRejected}
      minLength={PAIRING_CODE_LENGTH}
      maxLength={PAIRING_CODE_LENGTH}
      submitLabel={t('common.continue')}
      onSubmit={onSubmit}
    />
  );
}
