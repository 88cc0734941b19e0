import { AppState } from 'react-native';

import { androidSupport } from '@/modules/android-support';
import type { AppLifecycle } from '@/types/adapters.type';

/** On Android, `AppState` reports `background` under any system dialog, such as the USB permission. */
function addBackgroundListener(listener: () => void): { remove(): void } {
  if (androidSupport) return androidSupport.addListener('onAppStop', listener);
  return AppState.addEventListener('change', (status) => {
    if (status === 'background') listener();
  });
}

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    let isInBackground = AppState.currentState === 'background';
    const subscriptions = [
      addBackgroundListener(() => {
        isInBackground = true;
        listener('background');
      }),
      AppState.addEventListener('change', (status) => {
        if (status !== 'active' || !isInBackground) return;
        isInBackground = false;
        listener('foreground');
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
