import IdCard from 'lucide-react-native/icons/id-card';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconText } from '@/components/ui/IconText';
import { ListRow } from '@/components/ui/ListRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/spacing';
import type { CardCandidate } from '@/services/cards/card-identity';
import type { IdentityRecord } from '@/types/identity.type';

import { CandidateRow } from './CandidateRow';
import { type StepFrame, StepScreen } from './StepScreen';

interface CertificateChoiceStepProps {
  frame: StepFrame;
  candidates: readonly CardCandidate[];
  isSaving: boolean;
  onConfirm: (identity: IdentityRecord) => void;
}

export function CertificateChoiceStep({
  frame,
  candidates,
  isSaving,
  onConfirm,
}: CertificateChoiceStepProps) {
  const { t } = useTranslation();
  const [preferredCandidate] = candidates;
  const [selectedIdentity, setSelectedIdentity] = useState(preferredCandidate?.identity ?? null);

  const confirmAction = {
    label: t('cards.add.confirm'),
    isDisabled: selectedIdentity === null,
    isLoading: isSaving,
    onPress: () => {
      if (selectedIdentity) onConfirm(selectedIdentity);
    },
  };

  return (
    <StepScreen {...frame} primaryAction={confirmAction}>
      {preferredCandidate && (
        <Card variant="rows">
          <ListRow
            icon={IdCard}
            title={preferredCandidate.certificate.displayName}
            subtitle={preferredCandidate.label}
          />
        </Card>
      )}
      <ErrorBanner error={preferredCandidate?.refusal ?? null} />
      <SectionTitle title={t('cards.add.chooseCertificate')} />
      <View role="radiogroup" aria-label={t('cards.add.chooseCertificate')} style={styles.choices}>
        {candidates.map((candidate) => (
          <CandidateRow
            key={candidate.slot}
            candidate={candidate}
            isSelected={candidate.slot === selectedIdentity?.keyRef}
            onSelect={() => setSelectedIdentity(candidate.identity)}
          />
        ))}
      </View>
      <IconText icon={ShieldCheck} text={t('cards.add.keyStaysOnCard')} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACING.sm } });
