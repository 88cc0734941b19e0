import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export default function OutboxRoute() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.outbox')} leading="none" />;
}
