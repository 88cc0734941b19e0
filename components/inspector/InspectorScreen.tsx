import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CertificateReviewSheet } from '@/components/certificates/CertificateReviewSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconText } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useSignatureReport } from '@/hooks/library/use-signature-report';
import type { ReportedSignature, SignatureReport } from '@/services/library/signature-report';
import type { FieldRecord } from '@/types/package-content.type';

import { ChainSheet } from './ChainSheet';
import { ChangesSheet } from './ChangesSheet';
import { ReportSummary } from './ReportSummary';
import { SignatureCard, type SignatureSheet } from './SignatureCard';

interface ReportContentProps {
  packageId: string;
  report: SignatureReport;
  onOpenSheet: (sheet: SignatureSheet, signature: ReportedSignature) => void;
}

function ReportContent({ packageId, report, onOpenSheet }: ReportContentProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasSignatures = report.signatures.length > 0;

  if (!hasSignatures && report.modifications.length === 0) {
    return (
      <EmptyState
        illustration="prepare"
        title={t('inspector.empty.title')}
        description={t('inspector.empty.description')}
      />
    );
  }
  return (
    <>
      <ReportSummary report={report} />
      {report.signatures.map((signature, index) => (
        <SignatureCard
          key={index}
          signature={signature}
          onOpenSheet={(sheet) => onOpenSheet(sheet, signature)}
          onViewSignedVersion={() => router.navigate(`/packages/${packageId}/reader?signatureIndex=${index}`)}
        />
      ))}
      {hasSignatures && <IconText icon={Info} text={t('inspector.footnote')} />}
    </>
  );
}

export function InspectorScreen({
  packageId,
  fields,
}: {
  packageId: string;
  fields: readonly FieldRecord[];
}) {
  const { t } = useTranslation();
  const report = useSignatureReport(packageId);
  const [sheet, setSheet] = useState<SignatureSheet | null>(null);
  const [signature, setSignature] = useState<ReportedSignature | null>(null);
  const closeSheet = () => setSheet(null);

  function openSheet(nextSheet: SignatureSheet, nextSignature: ReportedSignature) {
    setSheet(nextSheet);
    setSignature(nextSignature);
  }

  return (
    <Screen title={t('inspector.title')}>
      {report.status === 'loading' && <SkeletonList rowCount={3} />}
      {report.status === 'error' && <ErrorState error={report.error} onRetry={report.retry} />}
      {report.status === 'ready' && (
        <ReportContent packageId={packageId} report={report.value} onOpenSheet={openSheet} />
      )}
      {signature && (
        <>
          <CertificateReviewSheet isOpen={sheet === 'review'} onClose={closeSheet} evaluation={signature} />
          <ChainSheet isOpen={sheet === 'chain'} onClose={closeSheet} chain={signature.chain} />
          <ChangesSheet
            isOpen={sheet === 'changes'}
            onClose={closeSheet}
            signature={signature}
            fields={fields}
          />
        </>
      )}
    </Screen>
  );
}
