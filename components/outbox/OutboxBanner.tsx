import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { SessionEndedStrip } from '@/components/account/SessionEndedStrip';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/use-is-online';

/** Says why nothing can be sent at the moment. */
export function OutboxBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <Banner variant="strip" icon={CloudOff} title={t('outbox.offline')} />;
  return <SessionEndedStrip />;
}
