import { createContext, use } from 'react';

import type { AppContext } from '@/services/app-context';

export const AppReactContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const appContext = use(AppReactContext);
  if (!appContext) throw new Error('useAppContext was called outside AppReactContext');
  return appContext;
}
