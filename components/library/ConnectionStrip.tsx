import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAppContext } from '@/hooks/use-app-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUnsentItemCount } from '@/hooks/use-outbox-items';
import { useSession } from '@/hooks/use-session';
import { returnToSignIn } from '@/services/session/account';

/** Says why nothing can be sent now. Without a network the session is not mentioned, as signing in needs one. */
export function ConnectionStrip() {
  const { t } = useTranslation();
  const context = useAppContext();
  const isOnline = useIsOnline();
  const count = useUnsentItemCount();
  const { tokenState } = useSession();
  const signIn = useAsyncAction(() => returnToSignIn(context));

  if (!isOnline) {
    const title =
      count > 0 ? t('library.notices.offlineWithOutbox', { count }) : t('library.notices.offline');
    return <Banner variant="strip" icon={CloudOff} title={title} />;
  }
  if (tokenState !== 'rejectedContinuingOffline') return null;
  return (
    <Banner
      variant="strip"
      tone="warning"
      title={t('library.notices.sessionEnded')}
      action={{ label: t('library.notices.signIn'), onPress: signIn.run }}
    />
  );
}
