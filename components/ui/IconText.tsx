import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { ICON_SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';

interface IconTextProps extends Pick<ViewProps, 'role' | 'style'> {
  icon: LucideIcon;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  iconColor?: ColorName;
  isCentered?: boolean;
}

/** A line of text after a small icon. */
export function IconText({
  icon: Icon,
  text,
  variant = 'small',
  color = 'textSecondary',
  iconColor = color,
  isCentered,
  role,
  style,
}: IconTextProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View role={role} style={[styles.row, isCentered && styles.centered, style]}>
      <View style={[styles.centered, { height: TEXT_STYLES[variant].lineHeight * fontScale }]}>
        <Icon size={ICON_SIZES.sm} color={colors[iconColor]} />
      </View>
      <AppText variant={variant} color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  centered: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
