import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { DownloadScreen } from '@/components/send/DownloadScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { packageVersionSchema } from '@/types/api.type';

export default function DownloadRoute() {
  const { t } = useTranslation();
  const version = packageVersionSchema.safeParse(useLocalSearchParams()).data;

  if (version) return <DownloadScreen version={version} />;
  return (
    <Screen title={t('download.title')} leading="close">
      <EmptyState
        icon={Unlink}
        tone="warning"
        title={t('download.invalidLink.title')}
        description={t('download.invalidLink.description')}
      />
    </Screen>
  );
}
