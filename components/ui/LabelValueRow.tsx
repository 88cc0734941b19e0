import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';

interface LabelValueRowProps {
  label: string;
  /** Text, or an element such as a `Badge`. A value too long for the label's line moves below it. */
  value: ReactNode;
  /** Draws a line above the row. */
  hasDivider?: boolean;
}

export function LabelValueRow({ label, value, hasDivider = true }: LabelValueRowProps) {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, hasDivider && styles.divider]}>
      <AppText variant="small" color="textSecondary">
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText selectable variant="smallStrong" style={styles.value}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.neutralTint },
  value: { maxWidth: '100%' },
}));
