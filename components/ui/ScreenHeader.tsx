import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import { useGoBack } from '@/hooks/use-go-back';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { HeaderButton } from './HeaderButton';

const LEADING_ICONS = { back: ChevronLeft, close: X };

export interface ScreenHeaderProps {
  title: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to leaving the screen. */
  onLeadingPress?: () => void;
  /** A `HeaderButton` beside the leading one. The title is then centered between the two groups of buttons. */
  leadingAction?: ReactNode;
  /** `HeaderButton` elements. */
  actions?: ReactNode;
  /** Shown on the gradient below the title, such as a `SearchField`. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  leadingAction,
  actions,
  headerContent,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  // The leading side mirrors this width to center the title, and gives it up to a long title.
  const [actionsWidth, setActionsWidth] = useState<number>(SIZES.touchTarget);

  return (
    <LinearGradient
      colors={[colors.headerTop, colors.headerBottom]}
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View style={styles.bar}>
        <View style={[styles.leading, leadingAction ? styles.wideLeading : { width: actionsWidth }]}>
          {leading !== 'none' && (
            <HeaderButton
              icon={LEADING_ICONS[leading]}
              label={t(`common.${leading}`)}
              onPress={onLeadingPress ?? goBack}
            />
          )}
          {leadingAction}
        </View>
        <AppText
          role="heading"
          variant="subheading"
          color="onHeader"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.actions} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
          {actions}
        </View>
      </View>
      {headerContent ? <View style={styles.content}>{headerContent}</View> : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.headerBar,
    paddingHorizontal: SPACING.xs,
  },
  leading: { flexShrink: 100_000, flexDirection: 'row', minWidth: SIZES.touchTarget },
  wideLeading: { minWidth: 2 * SIZES.touchTarget },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: SIZES.touchTarget },
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
});
