import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { type ReactNode, use, useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TRANSITION_DURATION_MS } from '@/constants/motion';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { createThemedStyles } from '@/hooks/use-theme';

import { OverlayReactContext } from './OverlayProvider';

interface OverlayProps {
  isOpen: boolean;
  /** Called for a tap on the scrim, Android's Back and VoiceOver's escape gesture. */
  onClose?: () => void;
  children: ReactNode;
}

/**
 * The modal layer of `Sheet`, `Dialog` and `ProgressOverlay`. It is a portal rather than a native `Modal`,
 * because iOS refuses to present a second modal, a picker or the share sheet while one is closing.
 */
export function Overlay({ isOpen, onClose, children }: OverlayProps) {
  // A link or an incoming file can push another screen over the owner of an open overlay.
  const isVisible = useIsFocused() && isOpen;
  // The last visible content stays on screen during the fade-out, when its owner has already cleared its state.
  const [content, setContent] = useState<ReactNode>(null);
  if (isVisible && content !== children) setContent(children);

  useEffect(() => {
    if (isVisible || content === null) return;
    const timeoutId = setTimeout(() => setContent(null), TRANSITION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [content, isVisible]);

  const registerOverlay = use(OverlayReactContext);
  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    return registerOverlay?.();
  }, [isVisible, registerOverlay]);

  useHardwareBack(() => onClose?.(), isVisible);

  if (content === null) return null;
  return (
    <Portal>
      <OverlayLayer isOpen={isVisible} onClose={onClose}>
        {content}
      </OverlayLayer>
    </Portal>
  );
}

function OverlayLayer({ isOpen, onClose, children }: OverlayProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: TRANSITION_DURATION_MS }));
  }, [isOpen, opacity]);

  return (
    <Animated.View
      aria-hidden={!isOpen}
      accessibilityViewIsModal={isOpen}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={!isOpen}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.content, !isOpen && styles.closingContent, { paddingTop: insets.top }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  closingContent: { pointerEvents: 'none' },
}));
