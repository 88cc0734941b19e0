import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { ICON_SIZES, RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

interface TabButtonProps {
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function TabButton({ label, icon: Icon, badgeCount = 0, isSelected, onPress, style }: TabButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={badgeCount > 0 ? t('navigation.tabWithBadge', { label, count: badgeCount }) : label}
      onPress={onPress}
      style={[styles.tab, style]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon size={ICON_SIZES.lg} strokeWidth={isSelected ? 2 : 1.75} color={colors[color]} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <AppText
              variant="caption"
              color="onAccent"
              align="center"
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {badgeCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: { alignItems: 'center', justifyContent: 'center', minHeight: SIZES.tabBar, paddingVertical: 6 },
  indicator: {
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderRadius: RADII.lg,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
  badge: {
    position: 'absolute',
    top: -2,
    right: 2,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
