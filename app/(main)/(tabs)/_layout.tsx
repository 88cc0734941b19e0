import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from '@/components/shell/TabBar';
import { TabSceneInsets } from '@/components/shell/TabSceneInsets';
import { useIsTablet } from '@/hooks/use-is-tablet';
import { useUnsentItemCount } from '@/hooks/send/use-outbox-items';

export default function TabsLayout() {
  const isTablet = useIsTablet();
  const unsentItemCount = useUnsentItemCount();

  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isTablet ? 'left' : 'bottom' }}
      screenLayout={({ children }) => <TabSceneInsets>{children}</TabSceneInsets>}
      tabBar={({ state, navigation }) => (
        <TabBar state={state} navigation={navigation} badgeCounts={{ outbox: unsentItemCount }} />
      )}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="outbox" />
      <Tabs.Screen name="identities" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
