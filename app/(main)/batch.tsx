import { Stack } from 'expo-router';

import { BatchScreen } from '@/components/batch/BatchScreen';
import { EntitlementGate } from '@/components/billing/EntitlementGate';

export default function BatchRoute() {
  return (
    <>
      {/* On iOS the swipe that goes back would end the batch while the user turns a page. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <EntitlementGate>
        <BatchScreen />
      </EntitlementGate>
    </>
  );
}
