import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Returns the ref of a scroll view that keeps an input at its end above the keyboard while `isEnabled`. */
export function useKeyboardScroll(isEnabled = true): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const scrollToEnd = () => scrollViewRef.current?.scrollToEnd();
    if (Keyboard.isVisible()) scrollToEnd();
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToEnd);
    return () => subscription.remove();
  }, [isEnabled]);

  return scrollViewRef;
}
