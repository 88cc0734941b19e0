import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/use-theme';

/** The tablet layout of a tab: two `Screen`s side by side. Without `detail`, the list fills the window. */
export function SplitPanes({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      <View style={detail ? styles.listPane : styles.fullPane}>{list}</View>
      {detail}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fullPane: { flex: 1 },
  listPane: { width: '50%', maxWidth: 400, borderRightWidth: 1, borderRightColor: colors.border },
}));
