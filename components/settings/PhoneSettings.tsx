import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BillingActions } from '@/components/billing/BillingActions';
import { CheckAgeBanner } from '@/components/billing/CheckAgeBanner';
import { EntitlementCard } from '@/components/billing/EntitlementCard';
import { Card } from '@/components/ui/Card';
import { useEntitlement } from '@/hooks/billing/use-entitlement';

import { AccountCard } from './AccountCard';
import { AppearanceRow, TrustedRootsRow } from './PreferenceRows';
import { SettingsScreen } from './SettingsScreen';

export function PhoneSettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const { entitlement, pendingOrder } = useEntitlement();
  const planLabel = t(entitlement === 'active' ? 'billing.manage' : 'billing.subscribe');
  const subscriptionAction = {
    label: pendingOrder ? t('billing.viewOrder') : planLabel,
    onPress: () => router.push('/settings/subscription'),
  };

  return (
    <SettingsScreen
      banner={<CheckAgeBanner />}
      accountSection={
        <>
          <AccountCard isSelected={false} onPress={() => router.push('/settings/account')} />
          <EntitlementCard />
          <BillingActions size="medium" primaryAction={subscriptionAction} />
        </>
      }
      signingSection={
        <Card variant="rows">
          <AppearanceRow onPress={() => router.push('/settings/appearance')} />
          <TrustedRootsRow onPress={() => router.push('/settings/trusted-roots')} />
        </Card>
      }
    />
  );
}
