import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { AppReactContext } from '@/hooks/use-app-context';
import { i18n } from '@/locales/i18n';
import { createAppContext } from '@/services/app-context';

import { createTestAdapters, type TestAdapters } from './test-adapters';

/** Renders `element` as the only route of an app on test adapters. The router turns on Jest's fake timers. */
export async function renderComponent(element: ReactNode): Promise<TestAdapters> {
  const adapters = createTestAdapters();
  const appContext = await createAppContext(adapters);
  renderRouter({
    index: () => (
      <AppReactContext value={appContext}>
        <I18nextProvider i18n={i18n}>
          <ToastProvider>
            <OverlayProvider>{element}</OverlayProvider>
          </ToastProvider>
        </I18nextProvider>
      </AppReactContext>
    ),
  });
  // Applies the state updates of promises that the first effects started.
  await act(() => Promise.resolve());
  return adapters;
}
