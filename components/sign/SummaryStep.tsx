import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MarkPreview } from '@/components/appearance/MarkPreview';
import { StepScreen } from '@/components/cards/StepScreen';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { SPACING } from '@/constants/spacing';
import { doesCertificateMatchPerson } from '@/core/pki/certificate-match';
import { useDoubleTapGuard } from '@/hooks/sign/use-double-tap-guard';
import type { IdentitySelection } from '@/hooks/sign/use-identity-choice';
import type { SigningForm } from '@/hooks/sign/use-signing-form';
import { useCurrentTime } from '@/hooks/use-current-time';
import { formatDate } from '@/locales/format-date';
import { findAppliedMark, isFieldFilled } from '@/services/signing/signing-draft';
import { getStoredCertificate } from '@/services/trust/stored-certificate';

import { IdentitySection } from './IdentitySection';
import { PackageSummaryRow } from './PackageSummaryRow';

function EntriesCard({ form, holderName }: { form: SigningForm; holderName: string }) {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { draft, fields } = form;
  const ownFields = fields.filter(({ signerId }) => signerId !== null);
  const filledCount = ownFields.filter((field) => isFieldFilled(draft, field)).length;
  const changedCount = fields.filter(
    ({ name, signerId }) => signerId === null && draft.values.has(name),
  ).length;
  const signature = findAppliedMark(draft, fields, 'signature');

  return (
    <Card variant="rows">
      <PackageSummaryRow record={form.record} />
      <LabelValueRow label={t('sign.summary.signer')} value={form.turn.signer.name} />
      <LabelValueRow
        label={t('sign.summary.filledFields')}
        value={t('sign.summary.filledCount', { filledCount, total: ownFields.length })}
      />
      {changedCount > 0 && (
        <LabelValueRow label={t('sign.summary.otherFields')} value={String(changedCount)} />
      )}
      <LabelValueRow label={t('sign.summary.date')} value={formatDate(currentTime)} />
      {signature && (
        <View style={styles.preview}>
          <MarkPreview markType="signature" mark={signature.mark} signerName={holderName} />
        </View>
      )}
    </Card>
  );
}

interface SummaryStepProps {
  form: SigningForm;
  identitySelection: IdentitySelection;
  onContinue: () => void;
  onBack: () => void;
}

export function SummaryStep({ form, identitySelection, onContinue, onBack }: SummaryStepProps) {
  const { t } = useTranslation();
  const isGuarded = useDoubleTapGuard();
  const { signer } = form.turn;
  const { identity } = identitySelection;
  const savedIdentity = identity === 'guestCard' ? null : identity;
  const holderName = savedIdentity?.holderName ?? signer.name;

  return (
    <StepScreen
      title={t('sign.summary.title')}
      onBack={onBack}
      primaryAction={
        identity ? { label: t('common.continue'), isDisabled: isGuarded, onPress: onContinue } : undefined
      }
    >
      <EntriesCard form={form} holderName={holderName} />
      {form.content.hasCalculations && form.draft.values.size > 0 && (
        <Banner
          tone="warning"
          title={t('sign.summary.calculations.title')}
          description={t('sign.summary.calculations.description')}
        />
      )}
      <IdentitySection {...identitySelection} />
      {savedIdentity && !doesCertificateMatchPerson(getStoredCertificate(savedIdentity), signer) && (
        <Banner
          tone="warning"
          title={t('sign.summary.mismatch.title', { signerName: signer.name })}
          description={t('sign.summary.mismatch.description', { holderName })}
        />
      )}
      {identity && <IconText icon={Lock} text={t('sign.summary.lockNote')} isCentered />}
    </StepScreen>
  );
}

const styles = StyleSheet.create({ preview: { marginTop: SPACING.xs, marginBottom: SPACING.sm } });
