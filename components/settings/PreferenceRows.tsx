import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MarkImage } from '@/components/appearance/MarkImage';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppearance } from '@/hooks/appearance/use-appearance';
import { useAccountContext } from '@/hooks/use-account-context';
import { useIsAppLockEnabled } from '@/hooks/account/use-app-lock';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useTheme } from '@/hooks/use-theme';
import { useTrustedCertificates } from '@/hooks/identities/use-trusted-certificates';
import { setAppLockEnabled } from '@/services/app-lock/app-lock';

export function AppearanceRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { signature } = useAppearance();
  return (
    <ListRow
      icon={Signature}
      title={t('appearance.title')}
      subtitle={t(`settings.appearance.${signature?.kind ?? 'missing'}`)}
      trailing={
        signature ? <MarkImage mark={signature.mark} color={colors.text} style={styles.mark} /> : undefined
      }
      onPress={onPress}
    />
  );
}

export function TrustedRootsRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const rootCount = useTrustedCertificates('root').length;
  return (
    <ListRow
      icon={ShieldCheck}
      title={t('trust.title')}
      subtitle={rootCount > 0 ? t('settings.rootCount', { count: rootCount }) : t('settings.noRoots')}
      onPress={onPress}
    />
  );
}

export function AppLockRow() {
  const { t } = useTranslation();
  const context = useAccountContext();
  const isEnabled = useIsAppLockEnabled();
  const change = useAsyncAction((value: boolean) =>
    setAppLockEnabled(
      context,
      value,
      t(value ? 'settings.appLock.enablePrompt' : 'settings.appLock.disablePrompt'),
    ),
  );
  return (
    <SwitchRow
      icon={LockKeyhole}
      title={t('settings.appLock.title')}
      subtitle={t('settings.appLock.description')}
      value={isEnabled}
      onValueChange={change.run}
    />
  );
}

const styles = StyleSheet.create({ mark: { width: 64, height: 32 } });
