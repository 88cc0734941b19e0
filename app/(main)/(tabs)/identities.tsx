import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export default function IdentitiesRoute() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.identities')} leading="none" />;
}
