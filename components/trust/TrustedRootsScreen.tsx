import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconText } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useTrustImport } from '@/hooks/identities/use-trust-import';
import { useTrustedCertificates } from '@/hooks/identities/use-trusted-certificates';

import { IntermediateSection } from './IntermediateSection';
import { TrustAnchorSection } from './TrustAnchorSection';
import { TrustReviewScreen } from './TrustReviewScreen';

export function TrustedRootsScreen({ leading }: Pick<ScreenHeaderProps, 'leading'>) {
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
      leading={leading}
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
          illustration="certificate"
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
