import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { ICON_SIZES, RADII } from '@/constants/sizes';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface ChoiceIndicatorProps {
  kind: 'checkbox' | 'radio';
  isChecked: boolean;
}

/** Only the drawing: the enclosing control carries the role and the checked state. */
export function ChoiceIndicator({ kind, isChecked }: ChoiceIndicatorProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.indicator, styles[kind], isChecked && styles[`${kind}Checked`]]}>
      {isChecked && kind === 'checkbox' && (
        <Check size={ICON_SIZES.sm} strokeWidth={3} color={colors.onPrimary} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: {
    width: ICON_SIZES.lg,
    height: ICON_SIZES.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  checkbox: { borderRadius: 6 },
  checkboxChecked: { borderColor: colors.primary, backgroundColor: colors.primary },
  radio: { borderRadius: RADII.pill },
  radioChecked: { borderWidth: 7, borderColor: colors.primary },
}));
