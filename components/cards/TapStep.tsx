import { useTranslation } from 'react-i18next';

import { CardIllustration } from './CardIllustration';
import { StepMessage } from './StepMessage';
import { StepScreen } from './StepScreen';

/** Shown during an NFC scan. On iOS the system's own sheet covers its lower half. */
export function TapStep({ title, onCancel }: { title: string; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <StepScreen
      title={title}
      onBack={onCancel}
      secondaryAction={{ label: t('common.cancel'), onPress: onCancel }}
    >
      <StepMessage
        illustration={<CardIllustration scene="tap" />}
        title={t('cards.tap.title')}
        description={t('cards.tap.description')}
        isBusy
      />
    </StepScreen>
  );
}
