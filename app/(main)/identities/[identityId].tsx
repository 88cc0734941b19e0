import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IDENTITY_ICONS } from '@/components/identities/identity-icons';
import { IdentityDetailScreen } from '@/components/identities/IdentityDetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccountContext } from '@/hooks/use-account-context';
import { useRecord } from '@/hooks/use-records';

export default function IdentityRoute() {
  const { t } = useTranslation();
  const { identityId } = useLocalSearchParams<{ identityId: string }>();
  const identity = useRecord(useAccountContext().stores.identities, identityId);

  if (identity) return <IdentityDetailScreen identity={identity} />;
  return (
    <Screen title={t('identities.details.title')}>
      <EmptyState
        icon={IDENTITY_ICONS.card}
        tone="neutral"
        title={t('identities.details.missingTitle')}
        description={t('identities.details.missingDescription')}
      />
    </Screen>
  );
}
