import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { needsReview, type SignatureReport } from '@/services/library/signature-report';

import { ModificationList } from './ModificationList';
import { RESULT_STYLES } from './VerifyResultBadge';

function getSummaryTitle(t: TFunction, signatureCount: number, reviewCount: number): string {
  if (reviewCount === 0 && signatureCount === 2) return t('inspector.summary.bothValid');
  if (reviewCount === 0) return t('inspector.summary.valid', { count: signatureCount });
  if (signatureCount === 1) return t('inspector.summary.onlySignatureUnverified');
  return t('inspector.summary.unverified', { count: reviewCount, signatureCount });
}

function ModifiedSummary({ report: { signatures, modifications } }: { report: SignatureReport }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        {...RESULT_STYLES.modified}
        title={t('inspector.results.modified')}
        description={t(
          signatures.length > 0 ? 'inspector.summary.modified' : 'inspector.summary.modifiedUnsigned',
        )}
      />
      <SectionTitle title={t('inspector.modifications.title')} />
      <Card>
        <ModificationList modifications={modifications} />
      </Card>
    </>
  );
}

export function ReportSummary({ report }: { report: SignatureReport }) {
  const { t } = useTranslation();
  const { signatures, modifications, hasNotableFieldChanges } = report;
  if (modifications.length > 0) return <ModifiedSummary report={report} />;

  const reviewCount = signatures.filter(needsReview).length;
  return (
    <Banner
      {...RESULT_STYLES[reviewCount > 0 || hasNotableFieldChanges ? 'untrusted' : 'valid']}
      title={getSummaryTitle(t, signatures.length, reviewCount)}
      description={t(
        hasNotableFieldChanges ? 'inspector.summary.fieldsChanged' : 'inspector.summary.unchanged',
      )}
    />
  );
}
