import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { createThemedStyles } from '@/hooks/use-theme';

import { KeyboardSafeView } from './KeyboardSafeView';

interface OverlayLayerProps {
  id: string;
  isOpen: boolean;
  isTopmost: boolean;
  onClose?: () => void;
  /** Called when the fade-out has ended. */
  onHidden: (id: string) => void;
  children: ReactNode;
}

/** A scrim, with `children` centered between the status bar and the keyboard. */
export function OverlayLayer({ id, isOpen, isTopmost, onClose, onHidden, children }: OverlayLayerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: TRANSITION_DURATION_MS }));
    if (isOpen) return;
    const timeoutId = setTimeout(() => onHidden(id), TRANSITION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [id, isOpen, onHidden, opacity]);

  return (
    <Animated.View
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose?.()}
        style={[StyleSheet.absoluteFill, !isOpen && styles.touchBlocker]}
      />
      <KeyboardSafeView style={[styles.content, { paddingTop: insets.top }]}>{children}</KeyboardSafeView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  // Covers the content during the fade-out, so that a double tap acts once.
  touchBlocker: { zIndex: 1 },
}));
