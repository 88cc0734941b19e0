import type { ScreenCaptureGuard } from '@/types/adapters.type';

export interface FakeScreenCaptureGuard extends ScreenCaptureGuard {
  isCapturePrevented(): boolean;
}

export function createFakeScreenCaptureGuard(): FakeScreenCaptureGuard {
  const activeKeys = new Set<symbol>();
  return {
    isCapturePrevented: () => activeKeys.size > 0,
    preventCapture() {
      const key = Symbol();
      activeKeys.add(key);
      return () => void activeKeys.delete(key);
    },
  };
}
