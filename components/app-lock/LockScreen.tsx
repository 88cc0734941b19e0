import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Emblem } from '@/components/illustrations/Emblem';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { SIZES } from '@/constants/sizes';
import { SPACING } from '@/constants/spacing';
import type { AsyncAction } from '@/hooks/use-async-action';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useTheme } from '@/hooks/use-theme';

export function LockScreen({ unlock }: { unlock: AsyncAction }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetPadding = { paddingTop: insets.top, paddingBottom: insets.bottom + SPACING.xxxl };

  // Neither Back nor the keyboard may reach the covered screen.
  useHardwareBack(() => BackHandler.exitApp());
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <LinearGradient colors={[colors.headerTop, colors.headerBottom]} style={StyleSheet.absoluteFill}>
      <StatusBar style="light" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, insetPadding]}>
        <View style={styles.message}>
          <View style={styles.emblem}>
            <Emblem />
          </View>
          <AppText role="heading" variant="display" color="onHeader" align="center" style={styles.title}>
            {t('settings.appLock.lockedTitle')}
          </AppText>
          <AppText color="onHeaderSecondary" align="center">
            {t('settings.appLock.lockedDescription')}
          </AppText>
        </View>
        <ErrorBanner error={unlock.error} />
        <Button
          variant="accent"
          icon={LockKeyholeOpen}
          label={t('settings.appLock.unlock')}
          isLoading={unlock.isPending}
          onPress={unlock.run}
        />
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZES.maxDialogWidth,
    paddingHorizontal: SPACING.xxl,
  },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xxl,
  },
  emblem: { width: 240, height: 240 },
  title: { marginTop: SPACING.lg },
});
