import { createContext, use } from 'react';

export const AppLockedReactContext = createContext(false);

/** True while the lock screen covers the caller, which stays mounted behind it. */
export function useIsAppLocked(): boolean {
  return use(AppLockedReactContext);
}
