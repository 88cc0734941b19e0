import { Stack, useLocalSearchParams } from 'expo-router';

import { PrepareScreen } from '@/components/prepare/PrepareScreen';

export default function PrepareRoute() {
  const { packageId } = useLocalSearchParams<{ packageId: string }>();
  return (
    <>
      {/* On iOS the swipe that goes back would compete with dragging fields and turning pages. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <PrepareScreen packageId={packageId} />
    </>
  );
}
