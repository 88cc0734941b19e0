import Constants from 'expo-constants';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';

import { PreferenceSections } from './PreferenceSections';

/** `children` present the account and the subscription, above the preferences. */
export function SettingsScreen({ banner, children }: PropsWithChildren<{ banner?: ReactNode }>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.settings')} leading="none" banner={banner}>
      {children}
      <PreferenceSections />
      <AppText selectable variant="small" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}
