import FileClock from 'lucide-react-native/icons/file-clock';
import FileDiff from 'lucide-react-native/icons/file-diff';
import Link from 'lucide-react-native/icons/link';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { LabelValueRow } from '@/components/ui/LabelValueRow';
import { SignerAvatar } from '@/components/ui/SignerAvatar';
import { SPACING } from '@/constants/spacing';
import type { Certificate } from '@/core/pki/certificate.type';
import { formatDate, formatDateTime } from '@/locales/format-date';
import { isSignedVersionIntact } from '@/services/library/signature-facts';
import type { ReportedSignature } from '@/services/library/signature-report';

import { LinkRow } from './LinkRow';
import { SignatureFacts } from './SignatureFacts';
import { VerifyResultBadge } from './VerifyResultBadge';

const AVATAR_SIZE = 32;

export type SignatureSheet = 'review' | 'chain' | 'changes';

interface SignatureCardProps {
  signature: ReportedSignature;
  onOpenSheet: (sheet: SignatureSheet) => void;
  onViewSignedVersion: () => void;
}

function CertificateRows({ certificate }: { certificate: Certificate }) {
  const { t } = useTranslation();
  const period = { notBefore: formatDate(certificate.notBefore), notAfter: formatDate(certificate.notAfter) };
  return (
    <>
      <LabelValueRow label={t('certificates.subject')} value={certificate.subjectCommonName} />
      <LabelValueRow label={t('certificates.issuer')} value={certificate.issuerCommonName} />
      <LabelValueRow label={t('certificates.validity')} value={t('certificates.validityPeriod', period)} />
    </>
  );
}

function SignatureRows({ signature, onOpenSheet, onViewSignedVersion }: SignatureCardProps) {
  const { t } = useTranslation();
  const { certificate, signingTime } = signature;
  const isModified = signature.modifications.length > 0;
  const count = signature.laterFieldChanges.length;
  return (
    <View style={styles.rows}>
      {certificate && <CertificateRows certificate={certificate} />}
      <LabelValueRow
        label={t('inspector.signed')}
        value={
          signingTime
            ? t('inspector.signingTime', { time: formatDateTime(signingTime) })
            : t('inspector.noSigningTime')
        }
      />
      {certificate && (
        <LinkRow icon={Link} label={t('inspector.chain.title')} onPress={() => onOpenSheet('chain')} />
      )}
      {(isModified || count > 0) && (
        <LinkRow
          icon={FileDiff}
          label={isModified ? t('inspector.changes.title') : t('inspector.changes.count', { count })}
          onPress={() => onOpenSheet('changes')}
        />
      )}
      {isSignedVersionIntact(signature) && (
        <LinkRow icon={FileClock} label={t('inspector.signedVersion.action')} onPress={onViewSignedVersion} />
      )}
    </View>
  );
}

export function SignatureCard(props: SignatureCardProps) {
  const { t } = useTranslation();
  const { signature, onOpenSheet } = props;
  const { certificate, signer, verifyResult } = signature;
  const name = certificate?.displayName ?? t('inspector.unknownSigner');

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.header}>
        {signer ? (
          <SignerAvatar order={signer.order} />
        ) : (
          <IconTile icon={Signature} tone="neutral" size={AVATAR_SIZE} />
        )}
        <View style={styles.heading}>
          <AppText role="heading" variant="subheading" style={styles.name}>
            {name}
          </AppText>
          <VerifyResultBadge result={verifyResult} />
        </View>
      </View>
      <SignatureFacts signature={signature} />
      {signature.untrustedReason !== null && verifyResult !== 'modified' && (
        <Button
          variant="secondary"
          size="medium"
          label={t('inspector.reviewCertificate')}
          onPress={() => onOpenSheet('review')}
        />
      )}
      <SignatureRows {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  name: { maxWidth: '100%' },
  rows: { marginBottom: -SPACING.sm },
});
