import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export default function SettingsRoute() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.settings')} leading="none" />;
}
