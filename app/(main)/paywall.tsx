import { PaywallScreen } from '@/components/billing/PaywallScreen';
import { SubscriptionScreen } from '@/components/billing/SubscriptionScreen';
import { useEntitlement } from '@/hooks/billing/use-entitlement';

export default function PaywallRoute() {
  return useEntitlement().entitlement === 'expired' ? (
    <PaywallScreen />
  ) : (
    <SubscriptionScreen leading="close" />
  );
}
