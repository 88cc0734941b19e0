import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardTop } from '@/hooks/use-keyboard-top';

/**
 * A view that starts at the window's top and keeps its content above the keyboard, for which neither iOS
 * nor edge-to-edge Android resizes the window. `KeyboardAvoidingView` misses a keyboard that is open when it
 * mounts, and collapses under an iPad's floating one.
 */
export function KeyboardSafeView({ style, ...viewProps }: ViewProps) {
  const keyboardTop = useKeyboardTop();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  // The content already clears the bottom inset, which the keyboard covers.
  const paddingBottom = keyboardTop === null ? 0 : Math.max(0, height - keyboardTop - insets.bottom);

  return (
    <View
      {...viewProps}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    />
  );
}
