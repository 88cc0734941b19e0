import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/use-theme';

const DOT_SIZE = 16;

/** Shows how many digits were entered. It grows beyond `minLength` as the user types. */
export function DigitDots({ enteredCount, minLength }: { enteredCount: number; minLength: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('cards.keypad.enteredCount', { count: enteredCount })}
      style={styles.row}
    >
      {Array.from({ length: Math.max(minLength, enteredCount) }, (_value, index) => (
        <View key={index} style={[styles.dot, index < enteredCount && styles.filledDot]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.md, paddingVertical: SPACING.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  filledDot: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
