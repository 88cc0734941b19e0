import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles } from '@/hooks/use-theme';

/** Two `Screen`s side by side on a tablet. On a phone, or without `detail`, `primary` fills the window. */
export function SplitPanes({ primary, detail }: { primary: ReactNode; detail: ReactNode }) {
  const styles = useStyles();
  const hasDetail = useIsTablet() && Boolean(detail);
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.panes}>
      <View style={hasDetail ? styles.primaryPane : styles.fullPane}>
        <SafeAreaInsetsContext value={hasDetail ? { ...insets, right: 0 } : insets}>
          {primary}
        </SafeAreaInsetsContext>
      </View>
      {hasDetail && detail}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fullPane: { flex: 1 },
  primaryPane: { width: '50%', maxWidth: 400, borderRightWidth: 1, borderRightColor: colors.border },
}));
