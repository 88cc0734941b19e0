import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';

import { CardIllustration } from '@/components/cards/CardIllustration';
import { StepMessage } from '@/components/cards/StepMessage';
import { StepScreen } from '@/components/cards/StepScreen';
import { StatusCircles } from '@/components/ui/StatusCircles';

export function SigningProgressStep({
  documentTitle,
  usesReader,
}: {
  documentTitle: string;
  usesReader: boolean;
}) {
  const { t } = useTranslation();
  return (
    <StepScreen title={t('authenticate.signing.screenTitle')}>
      <StepMessage
        illustration={
          usesReader ? (
            <CardIllustration scene="inserted" />
          ) : (
            <StatusCircles icon={Signature} tone="primary" />
          )
        }
        title={t('authenticate.signing.title', { documentTitle })}
        description={t(usesReader ? 'authenticate.signing.keepCard' : 'authenticate.signing.onDevice')}
        isBusy
      />
    </StepScreen>
  );
}
