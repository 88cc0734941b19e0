import { createContext, use } from 'react';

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
