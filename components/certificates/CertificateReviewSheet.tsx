import { useRouter } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { TrustEvaluation, UntrustedReason } from '@/core/pki/certificate.type';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToast } from '@/hooks/use-toast';
import { type AnchorCandidate, findTrustCandidate } from '@/services/trust/trust-candidates';
import { trustCertificates } from '@/services/trust/trusted-certificates';

import { CertificateDetails } from './CertificateDetails';

interface CertificateReviewSheetProps {
  isOpen: boolean;
  onClose: () => void;
  evaluation: TrustEvaluation;
}

/** Shows why a certificate is untrusted, and offers to trust its root or to pin it where that would help. */
export function CertificateReviewSheet({ isOpen, onClose, evaluation }: CertificateReviewSheetProps) {
  const { t } = useTranslation();
  const { crypto } = useAccountContext();
  const router = useRouter();
  const { chain, untrustedReason } = evaluation;
  const candidate = findTrustCandidate(crypto, evaluation);
  const certificate = candidate?.certificate ?? chain[0];

  function openTrustedRoots() {
    onClose();
    router.push('/settings/trusted-roots');
  }

  const trustedRootsButton = untrustedReason === 'unknownIssuer' && (
    <Button label={t('trust.sheet.openTrustedRoots')} onPress={openTrustedRoots} />
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('trust.sheet.title')}
      footer={candidate ? <TrustButton candidate={candidate} onTrusted={onClose} /> : trustedRootsButton}
    >
      {untrustedReason && <TrustWarning candidate={candidate} reason={untrustedReason} />}
      {certificate && <CertificateDetails certificate={certificate} />}
    </Sheet>
  );
}

function TrustWarning({ candidate, reason }: { candidate: AnchorCandidate | null; reason: UntrustedReason }) {
  const { t } = useTranslation();
  const warningName = candidate?.role === 'root' ? 'unknownRoot' : reason;
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      title={t(`trust.sheet.warnings.${warningName}.title`)}
      description={t(`trust.sheet.warnings.${warningName}.description`)}
    />
  );
}

function TrustButton({ candidate, onTrusted }: { candidate: AnchorCandidate; onTrusted: () => void }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const confirmation = useAsyncAction(async () => {
    await trustCertificates(context, [candidate]);
    onTrusted();
    showToast({ kind: 'success', title: t(`trust.sheet.trusted.${candidate.role}`) });
  });
  return (
    <Button
      label={t(`trust.sheet.confirm.${candidate.role}`)}
      isLoading={confirmation.isPending}
      onPress={confirmation.run}
    />
  );
}
