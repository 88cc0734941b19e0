import { View } from 'react-native';

import { RADII } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onValueChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'primary'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', padding: 2, borderRadius: RADII.pill, backgroundColor: colors.primaryTint },
  segment: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm, borderRadius: RADII.pill },
  selectedSegment: { backgroundColor: colors.primary },
}));
