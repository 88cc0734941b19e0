import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { useAppFonts } from '@/hooks/use-app-fonts';
import { useTheme } from '@/hooks/use-theme';
import { i18n } from '@/locales/i18n';

const LIGHT_NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.background },
};
const DARK_NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: DARK_COLORS.background },
};

/** Provides what every screen needs, and keeps the splash screen up until then. The router provides the safe area. */
export function AppProviders({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  const { isLoading } = useAppFonts();

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  // The window's own background shows during rotation.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider value={isDark ? DARK_NAVIGATION_THEME : LIGHT_NAVIGATION_THEME}>
          <ToastProvider>{children}</ToastProvider>
        </ThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
