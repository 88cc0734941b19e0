import { createContext, use, useLayoutEffect } from 'react';

export interface Toast {
  title: string;
  description?: string;
  /** Defaults to `success`. */
  kind?: 'success' | 'info' | 'error';
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast) => void;

export const ToastReactContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastReactContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

export const ToastSuspensionReactContext = createContext<((isSuspended: boolean) => void) | null>(null);

/** While `isSuspended`, no toast is shown or announced. The latest one appears afterwards. */
export function useToastSuspension(isSuspended: boolean): void {
  const setIsSuspended = use(ToastSuspensionReactContext);
  if (!setIsSuspended) throw new Error('useToastSuspension was called outside ToastProvider');
  // A passive effect would leave the toast visible for one frame.
  useLayoutEffect(() => {
    setIsSuspended(isSuspended);
    return () => setIsSuspended(false);
  }, [isSuspended, setIsSuspended]);
}
