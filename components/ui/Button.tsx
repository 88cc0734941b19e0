import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  accent: { foreground: 'onAccent', background: 'accent' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onPrimary', background: 'error' },
  destructiveSecondary: { foreground: 'error', background: 'errorTint' },
  destructiveText: { foreground: 'error' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
}

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  size?: 'large' | 'medium';
  /** The accessible name, where `label` alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const variantColors: ButtonColors = VARIANT_COLORS[variant];
  if (!isDisabled) return variantColors;
  return { foreground: 'textSecondary', background: variantColors.background && 'border' };
}

export function Button({
  label,
  onPress,
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  variant = 'primary',
  size = 'large',
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = getButtonColors(variant, isDisabled);

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && Icon && <Icon size={ICON_SIZES.md} color={colors[foreground]} />}
      <AppText
        variant={size === 'large' ? 'subheading' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  large: { minHeight: SIZES.largeButton, paddingHorizontal: SPACING.xxl },
  medium: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
