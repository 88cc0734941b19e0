import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A radio group of `Chip` elements that wraps onto further lines. `label` is its accessible name. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 } });
