import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { SessionEndedStrip } from '@/components/account/SessionEndedStrip';
import { Banner } from '@/components/ui/Banner';
import { useEntitlement } from '@/hooks/billing/use-entitlement';
import { useIsOnline } from '@/hooks/use-is-online';
import { useUnsentItemCount } from '@/hooks/send/use-outbox-items';

/** Says why nothing can be sent now. Without a network the session is not mentioned, as signing in needs one. */
export function ConnectionStrip() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const count = useUnsentItemCount();
  const canSign = useEntitlement().blockReason === null;

  if (!isOnline) {
    const sentences = [
      t('library.notices.offline'),
      canSign && t('library.notices.canSign'),
      count > 0 && t('library.notices.unsentCount', { count }),
    ];
    return <Banner variant="strip" icon={CloudOff} title={sentences.filter(Boolean).join(' ')} />;
  }
  return <SessionEndedStrip />;
}
