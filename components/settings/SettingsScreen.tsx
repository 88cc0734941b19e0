import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SPACING } from '@/constants/spacing';

import { AppLockRow } from './PreferenceRows';

interface SettingsScreenProps {
  banner?: ReactNode;
  /** Presents the account and the subscription. */
  accountSection: ReactNode;
  signingSection: ReactNode;
}

export function SettingsScreen({ banner, accountSection, signingSection }: SettingsScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.settings')} leading="none" banner={banner}>
      {accountSection}
      <SectionTitle title={t('settings.signing')} />
      {signingSection}
      <SectionTitle title={t('settings.security')} />
      <Card variant="rows">
        <AppLockRow />
      </Card>
      <AppText selectable variant="small" color="textSecondary" style={styles.version}>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}

// Not centered, where the tab bar's raised button would cover it.
const styles = StyleSheet.create({ version: { marginHorizontal: SPACING.xs } });
