import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Tone } from '@/constants/colors';
import { ICON_SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<ViewProps, 'role' | 'aria-checked' | 'aria-label'> {
  title: string;
  subtitle?: string;
  /** Shown in an `IconTile`. */
  icon?: LucideIcon;
  /** Colors the icon tile. `error` also colors the title. */
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. Null shows nothing. */
  trailing?: ReactNode;
  /** At a large font scale, moves `trailing` below the subtitle so that the title keeps its width. */
  hasTrailingText?: boolean;
  onPress?: () => void;
  isDisabled?: boolean;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasTrailingText,
  onPress,
  isDisabled,
  children,
  ...accessibilityProps
}: ListRowProps) {
  const { colors } = useTheme();
  const isStacked = useHasLargeText() && hasTrailingText;
  const trailingView = trailing ? (
    <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
  ) : null;
  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isStacked && trailingView}
      </View>
      {!isStacked && trailingView}
    </>
  );

  if (!onPress) {
    return (
      <View {...accessibilityProps} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
      {trailing === undefined && <ChevronRight size={ICON_SIZES.md} color={colors.controlBorder} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  text: { flex: 1 },
  trailing: { maxWidth: '55%' },
  stackedTrailing: { alignItems: 'flex-start', marginTop: SPACING.xs },
  disabled: { opacity: 0.55 },
});
