import { randomUUID } from 'expo-crypto';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import type { ScreenCaptureGuard } from '@/types/adapters.type';

export function createScreenCaptureGuard(onError: (error: unknown) => void): ScreenCaptureGuard {
  return {
    preventCapture() {
      // The library allows capture again only when every key has been released.
      const key = randomUUID();
      preventScreenCaptureAsync(key).catch(onError);
      return () => void allowScreenCaptureAsync(key).catch(onError);
    },
  };
}
