import { useTranslation } from 'react-i18next';

import { CardReadingFlow } from '@/components/cards/CardReadingFlow';
import { CertificateChoiceStep } from '@/components/cards/CertificateChoiceStep';
import { IdentityGuideLayout } from '@/components/identities/IdentityGuideLayout';
import { useAddCard } from '@/hooks/identities/use-add-card';
import { useGoBack } from '@/hooks/use-go-back';

function AddCardFlow() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { candidates, showCandidates, clearCandidates, saveAction } = useAddCard();
  const frame = { title: t('cards.add.title'), onBack: goBack };

  if (!candidates) return <CardReadingFlow frame={frame} onRead={showCandidates} />;
  return (
    <CertificateChoiceStep
      frame={{ ...frame, secondaryAction: { label: t('cards.add.readAgain'), onPress: clearCandidates } }}
      candidates={candidates}
      isSaving={saveAction.isPending}
      onConfirm={saveAction.run}
    />
  );
}

export default function AddCardRoute() {
  return (
    <IdentityGuideLayout type="card">
      <AddCardFlow />
    </IdentityGuideLayout>
  );
}
