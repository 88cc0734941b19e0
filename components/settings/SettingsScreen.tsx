import Constants from 'expo-constants';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/spacing';

import { PreferenceSections } from './PreferenceSections';

/** `children` present the account and the subscription, above the preferences. */
export function SettingsScreen({ banner, children }: PropsWithChildren<{ banner?: ReactNode }>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.settings')} leading="none" banner={banner}>
      {children}
      <PreferenceSections />
      <AppText selectable variant="small" color="textSecondary" style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}

// Not centered, where the tab bar's raised button would cover it.
const styles = StyleSheet.create({ version: { marginHorizontal: SPACING.xs } });
