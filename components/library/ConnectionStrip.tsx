import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useEntitlement } from '@/hooks/billing/use-entitlement';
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
  const canSign = useEntitlement().blockReason === null;
  const { tokenState } = useSession();
  const signIn = useAsyncAction(() => returnToSignIn(context));

  if (!isOnline) {
    const sentences = [
      t('library.notices.offline'),
      canSign && t('library.notices.canSign'),
      count > 0 && t('library.notices.unsentCount', { count }),
    ];
    return <Banner variant="strip" icon={CloudOff} title={sentences.filter(Boolean).join(' ')} />;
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
