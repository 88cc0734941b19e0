import { randomUUID } from 'expo-crypto';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCaptureGuard, Unsubscribe } from '@/types/adapters.type';

const MAX_BLUR_INTENSITY = 1;

export function createScreenCaptureGuard(onError: (error: unknown) => void): ScreenCaptureGuard {
  function preventCapture(): Unsubscribe {
    // The library allows capture again only when every key has been released.
    const key = randomUUID();
    preventScreenCaptureAsync(key).catch(onError);
    return () => void allowScreenCaptureAsync(key).catch(onError);
  }

  function blurInAppSwitcher(): Unsubscribe {
    enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY).catch(onError);
    return () => void disableAppSwitcherProtectionAsync().catch(onError);
  }

  // On Android, FLAG_SECURE is also what blanks the app in the list of recent apps.
  return { preventCapture, hideInAppSwitcher: Platform.OS === 'ios' ? blurInAppSwitcher : preventCapture };
}
