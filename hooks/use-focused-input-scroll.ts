import { type RefObject, useRef } from 'react';
import {
  type HostInstance,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type ScrollView,
  TextInput,
} from 'react-native';

/** Leaves room for the hint or the error below an input. */
const INPUT_CLEARANCE = 48;

/** Returns the props of a scroll view that keeps its focused input in view when the keyboard shrinks it. */
export function useFocusedInputScroll(scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>) {
  const scrollOffset = useRef(0);

  function revealFocusedInput({ currentTarget, nativeEvent }: LayoutChangeEvent): void {
    const visibleHeight = nativeEvent.layout.height;
    // The declared type omits null.
    const input = TextInput.State.currentlyFocusedInput() as HostInstance | null;
    // `top` excludes the scroll offset. The callback runs only for an input inside the scroll view.
    input?.measureLayout(currentTarget, (_left, top, _width, height) => {
      const minOffset = Math.min(top, top + height + INPUT_CLEARANCE - visibleHeight);
      if (minOffset > scrollOffset.current) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    scrollEventThrottle: 16,
    onLayout: revealFocusedInput,
    onScroll: ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  } as const;
}
