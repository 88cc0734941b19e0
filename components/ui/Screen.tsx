import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { createThemedStyles } from '@/hooks/use-theme';

import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const COLUMN_WIDTHS = {
  narrow: SIZES.maxNarrowContentWidth,
  regular: SIZES.maxContentWidth,
  wide: SIZES.maxWideContentWidth,
};

interface ScreenProps extends Omit<ScreenHeaderProps, 'title'> {
  /** Without a title the screen has no header. */
  title?: string;
  /** Pinned at full width below the header. */
  banner?: ReactNode;
  /** When false, `children` fill the body without padding or a width limit: for lists and the page viewer. */
  isScrollable?: boolean;
  /** Limits the body and the footer on a tablet. `narrow` is for steps and results. */
  columnWidth?: keyof typeof COLUMN_WIDTHS;
  scrollViewRef?: RefObject<ScrollView | null>;
  /** Pinned above the keyboard and the bottom safe area. */
  footer?: ReactNode;
  footerVariant?: 'bar' | 'plain';
  children?: ReactNode;
}

export function Screen({
  title,
  banner,
  isScrollable = true,
  columnWidth = 'regular',
  scrollViewRef: callerScrollViewRef,
  footer,
  footerVariant = 'bar',
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const ownScrollViewRef = useRef<ScrollView>(null);
  const scrollViewRef = callerScrollViewRef ?? ownScrollViewRef;
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);
  const hasHeader = title !== undefined;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const columnStyle = [styles.column, { maxWidth: COLUMN_WIDTHS[columnWidth] }];

  return (
    <KeyboardSafeView style={styles.screen}>
      {isFocused && <StatusBar style={hasHeader ? 'light' : 'auto'} />}
      {hasHeader ? <ScreenHeader title={title} {...headerProps} /> : <View style={{ height: insets.top }} />}
      {banner}
      <View style={[styles.body, sideInsets]}>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            {...inputScrollProps}
            contentContainerStyle={[
              columnStyle,
              styles.content,
              !footer && { paddingBottom: insets.bottom + SPACING.xxxl },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View
          style={[footerVariant === 'bar' && styles.footerBar, sideInsets, { paddingBottom: insets.bottom }]}
        >
          <View style={[columnStyle, styles.footer]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardSafeView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
