import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BillingActions } from '@/components/billing/BillingActions';
import { CheckAgeBanner } from '@/components/billing/CheckAgeBanner';
import { EntitlementCard } from '@/components/billing/EntitlementCard';
import { useEntitlement } from '@/hooks/billing/use-entitlement';

import { AccountCard } from './AccountCard';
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
    <SettingsScreen banner={<CheckAgeBanner />}>
      <AccountCard isSelected={false} onPress={() => router.push('/settings/account')} />
      <EntitlementCard />
      <BillingActions size="medium" primaryAction={subscriptionAction} />
    </SettingsScreen>
  );
}
