import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/use-theme';

/** Unlike the footer of a `Screen`, it shrinks when the keyboard leaves too little room, and fits a side panel. */
export function BottomPanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, { paddingBottom: useSafeAreaInsets().bottom + SPACING.md }]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
