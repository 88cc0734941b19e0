import { useLocalSearchParams } from 'expo-router';

import { SendScreen } from '@/components/send/SendScreen';

export default function SendRoute() {
  const { packageId } = useLocalSearchParams<{ packageId: string }>();
  return <SendScreen packageId={packageId} />;
}
