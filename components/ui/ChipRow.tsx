import type { ReactNode } from 'react';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/spacing';

interface ChipRowProps {
  /** The accessible name of the group. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scrolls from edge to edge, so it brings its own side padding. */
export function ChipRow({ label, style, children }: ChipRowProps) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: 6, paddingHorizontal: SPACING.lg },
});
