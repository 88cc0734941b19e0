import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { IntermediateSection } from '@/components/trust/IntermediateSection';
import { TrustAnchorSection } from '@/components/trust/TrustAnchorSection';
import { TrustReviewScreen } from '@/components/trust/TrustReviewScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconText } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { useTrustImport } from '@/hooks/use-trust-import';
import { useTrustedCertificates } from '@/hooks/use-trusted-certificates';

export default function TrustedRootsRoute() {
  const { t } = useTranslation();
  const roots = useTrustedCertificates('root');
  const pinnedCertificates = useTrustedCertificates('pinned');
  const intermediates = useTrustedCertificates('intermediate');
  const { candidates, fileSelection, confirmation, closeReview } = useTrustImport();

  if (candidates.length > 0) {
    return <TrustReviewScreen candidates={candidates} confirmation={confirmation} onCancel={closeReview} />;
  }
  return (
    <Screen
      title={t('trust.title')}
      footer={
        <Button
          icon={Plus}
          label={t('trust.import')}
          isLoading={fileSelection.isPending}
          onPress={fileSelection.run}
        />
      }
    >
      <ErrorBanner error={fileSelection.error} />
      {roots.length + pinnedCertificates.length === 0 ? (
        <EmptyState
          icon={ShieldCheck}
          title={t('trust.empty.title')}
          description={t('trust.empty.description')}
        />
      ) : (
        <IconText icon={ShieldCheck} text={t('trust.explanation')} />
      )}
      {roots.length > 0 && <TrustAnchorSection title={t('trust.sections.root')} records={roots} />}
      {pinnedCertificates.length > 0 && (
        <TrustAnchorSection title={t('trust.sections.pinned')} records={pinnedCertificates} />
      )}
      {intermediates.length > 0 && <IntermediateSection records={intermediates} />}
    </Screen>
  );
}
