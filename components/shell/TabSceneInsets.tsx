import { type PropsWithChildren, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '@/hooks/use-is-tablet';

/** Removes the safe area inset that the tab bar or the rail already covers. */
export function TabSceneInsets({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const sceneInsets = useMemo(
    () => (isTablet ? { ...insets, left: 0 } : { ...insets, bottom: 0 }),
    [insets, isTablet],
  );
  return <SafeAreaInsetsContext value={sceneInsets}>{children}</SafeAreaInsetsContext>;
}
