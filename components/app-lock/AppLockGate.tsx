import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppLock } from '@/hooks/account/use-app-lock';
import { AppLockedReactContext } from '@/hooks/use-is-app-locked';

import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so that they keep their state. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { isLocked, unlock } = useAppLock();
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={[styles.content, isLocked && styles.hidden]}>
        <AppLockedReactContext value={isLocked}>{children}</AppLockedReactContext>
      </View>
      {isLocked && <LockScreen unlock={unlock} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
