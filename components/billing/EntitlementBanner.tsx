import { useRouter } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useEntitlement } from '@/hooks/billing/use-entitlement';

import { CheckAgeBanner } from './CheckAgeBanner';

/** A strip that says when signing and sending are blocked, or soon will be. */
export function EntitlementBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  const { blockReason, warning, pendingOrder, subscription, trialDaysLeft } = useEntitlement();
  const label = t(pendingOrder ? 'billing.viewOrder' : 'billing.subscribe');

  if (blockReason === 'expired') {
    return (
      <Banner
        variant="strip"
        tone="warning"
        title={t(subscription ? 'billing.subscriptionEnded' : 'billing.trialEnded')}
        action={{ label, onPress: () => router.push('/paywall') }}
      />
    );
  }
  if (warning === 'trialEnding') {
    return (
      <Banner
        variant="strip"
        icon={Hourglass}
        title={t('billing.notices.trialEnding', { count: trialDaysLeft })}
        action={{ label, onPress: () => router.push('/settings/subscription') }}
      />
    );
  }
  return <CheckAgeBanner />;
}
