import type { ScreenCaptureGuard, Unsubscribe } from '@/types/adapters.type';

export interface FakeScreenCaptureGuard extends ScreenCaptureGuard {
  isCapturePrevented(): boolean;
}

/** As on Android, hiding the app in the app switcher also prevents capture. */
export function createFakeScreenCaptureGuard(): FakeScreenCaptureGuard {
  const activeKeys = new Set<symbol>();

  function preventCapture(): Unsubscribe {
    const key = Symbol();
    activeKeys.add(key);
    return () => void activeKeys.delete(key);
  }

  return { isCapturePrevented: () => activeKeys.size > 0, preventCapture, hideInAppSwitcher: preventCapture };
}
