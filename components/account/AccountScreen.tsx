import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUser } from '@/hooks/use-session';
import { useSignInAction } from '@/hooks/account/use-sign-in-action';

import { ChangeNameRow } from './ChangeNameRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ProfileHeader } from './ProfileHeader';
import { SignOutRow } from './SignOutRow';

export function AccountScreen({ leading }: Pick<ScreenHeaderProps, 'leading'>) {
  const { t } = useTranslation();
  const user = useUser();
  const isOnline = useIsOnline();
  const signInAction = useSignInAction();
  const canCallServer = isOnline && signInAction === null;
  const banner = isOnline ? (
    signInAction && (
      <Banner variant="strip" tone="warning" title={t('account.sessionEnded')} action={signInAction} />
    )
  ) : (
    <Banner variant="strip" icon={CloudOff} title={t('account.offline')} />
  );

  return (
    <Screen title={t('account.title')} leading={leading} banner={banner}>
      <ProfileHeader user={user} />
      <Card variant="rows">
        <ChangeNameRow isDisabled={!canCallServer} />
        <SignOutRow />
      </Card>
      <Card variant="rows">
        <DeleteAccountRow isDisabled={!canCallServer} />
      </Card>
    </Screen>
  );
}
