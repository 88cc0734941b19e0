import type { LucideIcon } from 'lucide-react-native';
import { useWindowDimensions, View } from 'react-native';

import { ICON_SIZES, RADII } from '@/constants/sizes';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Lets the Library's five filters fit a 390 pt window. */
const HORIZONTAL_PADDING = 10;
const MAX_LABEL_WIDTH = 168;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Without it the chip is a plain button. */
  isSelected?: boolean;
  icon?: LucideIcon;
  /** Adds a dot. A selected chip is then outlined in this color instead of filled. */
  dotColor?: string;
}

export function Chip({ label, onPress, isSelected, icon: Icon, dotColor }: ChipProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const labelStyle = { maxWidth: MAX_LABEL_WIDTH * useWindowDimensions().fontScale };
  const selectedStyle = dotColor ? [styles.outlined, { borderColor: dotColor }] : styles.filled;
  const selectedForeground = dotColor ? 'text' : 'onPrimary';
  const foreground = isSelected ? selectedForeground : 'textSecondary';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && selectedStyle]}>
        {dotColor ? <View style={[styles.dot, { backgroundColor: dotColor }]} /> : null}
        {Icon && <Icon size={ICON_SIZES.sm} color={colors[foreground]} />}
        <AppText
          variant="smallStrong"
          color={foreground}
          numberOfLines={1}
          style={[styles.label, labelStyle]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: HORIZONTAL_PADDING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  outlined: { borderWidth: 2, paddingHorizontal: HORIZONTAL_PADDING - 1 },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
}));
