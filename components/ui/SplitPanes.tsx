import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTablet } from '@/hooks/use-is-tablet';
import { createThemedStyles } from '@/hooks/use-theme';

/** Two `Screen`s side by side on a tablet. On a phone, or without `detail`, `primary` fills the window. */
export function SplitPanes({ primary, detail }: { primary: ReactNode; detail: ReactNode }) {
  const styles = useStyles();
  const hasDetail = useIsTablet() && Boolean(detail);
  return (
    <View style={styles.panes}>
      <View style={hasDetail ? styles.primaryPane : styles.fullPane}>{primary}</View>
      {hasDetail && detail}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fullPane: { flex: 1 },
  primaryPane: { width: '50%', maxWidth: 400, borderRightWidth: 1, borderRightColor: colors.border },
}));
