import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CertificateFingerprint } from '@/components/certificates/CertificateFingerprint';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/spacing';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useExpiryFormatter } from '@/hooks/identities/use-expiry-formatter';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { isAnchorCandidate, type TrustCandidate } from '@/services/trust/trust-candidates';

import { IntermediateCountCard } from './IntermediateCountCard';
import { TRUST_ROLE_ICONS } from './trust-icons';

interface TrustReviewScreenProps {
  candidates: TrustCandidate[];
  confirmation: AsyncAction<[TrustCandidate[]]>;
  onCancel: () => void;
}

export function TrustReviewScreen({ candidates, confirmation, onCancel }: TrustReviewScreenProps) {
  const { t } = useTranslation();
  const formatExpiry = useExpiryFormatter();
  const [selection, setSelection] = useState(candidates);
  const anchors = candidates.filter(isAnchorCandidate);
  const hasAnchors = anchors.length > 0;
  const intermediateCount = candidates.length - anchors.length;
  const selectedAnchorCount = selection.filter(isAnchorCandidate).length;
  useHardwareBack(onCancel);

  function toggleCandidate(candidate: TrustCandidate) {
    const otherCandidates = selection.filter((selected) => selected !== candidate);
    setSelection(selection.includes(candidate) ? otherCandidates : [...selection, candidate]);
  }

  return (
    <Screen
      title={t('trust.review.title')}
      leading="close"
      onLeadingPress={onCancel}
      footer={
        <Button
          label={
            hasAnchors
              ? t('trust.review.confirm', { count: selectedAnchorCount })
              : t('trust.review.addIntermediates')
          }
          isDisabled={hasAnchors && selectedAnchorCount === 0}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.run(selection)}
        />
      }
    >
      {hasAnchors ? (
        <Banner
          tone="warning"
          icon={ShieldAlert}
          title={t('trust.review.warningTitle')}
          description={t('trust.review.warningDescription')}
        />
      ) : (
        <Banner title={t('trust.review.noRootTitle')} description={t('trust.intermediateExplanation')} />
      )}
      {anchors.map((anchor) => (
        <Card key={anchor.fingerprint} style={styles.anchorCard}>
          <ChoiceRow
            role="checkbox"
            icon={TRUST_ROLE_ICONS[anchor.role]}
            title={anchor.certificate.displayName}
            subtitle={`${t(`trust.review.role.${anchor.role}`)} · ${formatExpiry(anchor.certificate)}`}
            isChecked={selection.includes(anchor)}
            onPress={() => toggleCandidate(anchor)}
          />
          <CertificateFingerprint certificate={anchor.certificate} />
        </Card>
      ))}
      {intermediateCount > 0 && <IntermediateCountCard count={intermediateCount} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ anchorCard: { gap: SPACING.xs, paddingTop: SPACING.sm } });
