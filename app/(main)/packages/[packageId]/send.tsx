import { useLocalSearchParams } from 'expo-router';

import { EntitlementGate } from '@/components/billing/EntitlementGate';
import { SendScreen } from '@/components/send/SendScreen';

export default function SendRoute() {
  const { packageId } = useLocalSearchParams<{ packageId: string }>();
  return (
    <EntitlementGate>
      <SendScreen packageId={packageId} />
    </EntitlementGate>
  );
}
