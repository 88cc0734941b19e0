import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { SendRouteSelection } from '@/hooks/send/use-send-route';

export function RouteOptions({ route, mailAppState, selectRoute }: SendRouteSelection) {
  const { t } = useTranslation();
  return (
    <Card variant="rows" role="radiogroup" aria-label={t('send.routeTitle')}>
      <ChoiceRow
        role="radio"
        icon={Mail}
        title={t('send.mailApp')}
        subtitle={t(`send.mailAppStates.${mailAppState}`)}
        isChecked={route === 'mailApp'}
        isDisabled={mailAppState !== 'available'}
        onPress={() => selectRoute('mailApp')}
      />
      <ChoiceRow
        role="radio"
        icon={CloudUpload}
        title={t('send.outbox')}
        subtitle={t('send.serverNotice')}
        isChecked={route === 'outbox'}
        onPress={() => selectRoute('outbox')}
      />
    </Card>
  );
}
