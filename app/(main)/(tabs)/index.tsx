import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export default function LibraryRoute() {
  const { t } = useTranslation();
  return <Screen title={t('navigation.library')} leading="none" />;
}
