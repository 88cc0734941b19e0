import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';

export function LoadingScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')} leading="none">
      <SkeletonList />
    </Screen>
  );
}
