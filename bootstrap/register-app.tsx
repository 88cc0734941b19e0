import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren, use } from 'react';

import { AppReactContext } from '@/hooks/use-app-context';
import { createAppContext } from '@/services/app-context';
import type { Adapters } from '@/types/adapters.type';

import { AppRouter } from './AppRouter';

/** Starts the app on `adapters`. `Wrapper` renders around the router, inside the app context. */
export function registerApp(adapters: Adapters, Wrapper: ComponentType<PropsWithChildren> = Fragment): void {
  // The root layout hides the splash screen once it can render.
  void preventAutoHideAsync();
  const appContextPromise = createAppContext(adapters);

  function AppRoot() {
    return (
      <AppReactContext value={use(appContextPromise)}>
        <Wrapper>
          <AppRouter />
        </Wrapper>
      </AppReactContext>
    );
  }

  registerRootComponent(AppRoot);
}
