import { SubscriptionScreen } from '@/components/billing/SubscriptionScreen';

export default function SubscriptionRoute() {
  return <SubscriptionScreen />;
}
