import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppLock } from '@/services/app-lock/app-lock';

import { useAccountContext } from '@/hooks/use-account-context';
import { type AsyncAction, useAsyncAction } from '@/hooks/use-async-action';
import { useToast, useToastSuspension } from '@/hooks/use-toast';

export function useIsAppLockEnabled(): boolean {
  return useStore(useAccountContext().stores.settings.store, (settings) => settings.isAppLockEnabled);
}

/** Runs the app lock, and shows the system prompt once each time the locked app reaches the foreground. */
export function useAppLock(): { isLocked: boolean; unlock: AsyncAction } {
  const { t } = useTranslation();
  const context = useAccountContext();
  const showToast = useToast();
  const isEnabled = useIsAppLockEnabled();
  const [appLock] = useState(() => new AppLock(context));
  const lockState = useStore(appLock.store);
  const isLocked = lockState !== 'unlocked';
  // A toast is drawn above the lock screen, and can contain a document's title.
  useToastSuspension(isLocked);

  const unlock = useAsyncAction(
    async () => {
      if ((await appLock.unlock(t('settings.appLock.unlockPrompt'))) !== 'disabled') return;
      showToast({
        kind: 'info',
        title: t('settings.appLock.disabledTitle'),
        description: t('settings.appLock.disabledDescription'),
      });
    },
    { errorDisplay: 'inline' },
  );
  const showPrompt = useEffectEvent(unlock.run);

  useEffect(() => appLock.start(), [appLock]);
  useEffect(() => {
    if (lockState === 'locked') showPrompt();
  }, [lockState]);
  useEffect(
    () => (isEnabled ? context.screenCaptureGuard.hideInAppSwitcher() : undefined),
    [context, isEnabled],
  );

  return { isLocked, unlock };
}
