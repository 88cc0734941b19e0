import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { RADII, SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const HANDLE_THICKNESS = 4;
const HANDLE_HEIGHT = HANDLE_THICKNESS + 2 * SPACING.sm;
const ANIMATION_CONFIG = { duration: TRANSITION_DURATION_MS };

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Pinned below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** For content with drag gestures of its own. Only the handle then drags the sheet. */
  hasContentGestures?: boolean;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it does not fit. */
export function Sheet({ isOpen, onClose, title, footer, hasContentGestures = false, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const inputScrollProps = useFocusedInputScroll(scrollViewRef);
  const isOpenRef = useRef(isOpen);
  const [contentHeight, setContentHeight] = useState(0);
  // BottomSheet limits a snap point to the available height.
  const snapPoints = useMemo(() => [HANDLE_HEIGHT + contentHeight], [contentHeight]);
  const bottomPadding = { paddingBottom: insets.bottom + SPACING.lg };

  useEffect(() => {
    isOpenRef.current = isOpen;
    if (!isOpen) sheetRef.current?.close();
  }, [isOpen]);

  // BottomSheet also reports the end of a close that the owner requested, when another sheet may be open.
  function handleSheetClosed() {
    if (isOpenRef.current) onClose();
  }

  return (
    <Overlay isOpen={isOpen} onClose={onClose}>
      <View role="dialog" aria-label={title} style={styles.column}>
        <View style={styles.sheetArea}>
          <BottomSheet
            ref={sheetRef}
            snapPoints={snapPoints}
            // The built-in sizing can measure the scroll view while its height is still animating.
            enableDynamicSizing={false}
            enablePanDownToClose
            overDragResistanceFactor={0}
            enableContentPanningGesture={!hasContentGestures}
            animationConfigs={ANIMATION_CONFIG}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            // By default the sheet is a single accessibility element, which hides its controls.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            onClose={handleSheetClosed}
          >
            <BottomSheetScrollView
              ref={scrollViewRef}
              {...inputScrollProps}
              stickyHeaderIndices={[0]}
              onContentSizeChange={(_width: number, height: number) => setContentHeight(height)}
            >
              <View>
                <View style={styles.header}>
                  <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                    {title}
                  </AppText>
                  <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                </View>
              </View>
              <View style={[styles.content, !footer && bottomPadding]}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        {footer ? <View style={[styles.footer, bottomPadding]}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  column: { flex: 1, width: '100%', maxWidth: SIZES.maxSheetWidth, pointerEvents: 'box-none' },
  sheetArea: { flex: 1, marginTop: SPACING.sm, pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADII.xl,
    borderTopRightRadius: RADII.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: HANDLE_THICKNESS,
    marginVertical: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: colors.surface,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.surface,
  },
}));
