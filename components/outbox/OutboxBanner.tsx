import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSession } from '@/hooks/use-session';
import { returnToSignIn } from '@/services/session/account';

/** Says why nothing can be sent at the moment. */
export function OutboxBanner() {
  const { t } = useTranslation();
  const context = useAppContext();
  const isOnline = useIsOnline();
  const { tokenState } = useSession();
  const signIn = useAsyncAction(() => returnToSignIn(context));

  if (!isOnline) return <Banner variant="strip" tone="neutral" icon={CloudOff} title={t('outbox.offline')} />;
  if (tokenState === 'valid') return null;
  return (
    <Banner
      variant="strip"
      tone="warning"
      title={t('outbox.signInRequired')}
      action={{ label: t('outbox.signIn'), onPress: signIn.run }}
    />
  );
}
