import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useImportNavigation } from '@/hooks/import/use-import-navigation';
import { useGoBack } from '@/hooks/use-go-back';
import { usePackageDownload } from '@/hooks/send/use-package-download';
import type { PackageVersion } from '@/types/api.type';

import { DownloadProblem } from './DownloadProblem';
import { TransferProgressBar } from './TransferProgressBar';

export function DownloadScreen({ version }: { version: PackageVersion }) {
  const { t } = useTranslation();
  const { showResult } = useImportNavigation();
  const goBack = useGoBack();
  const download = usePackageDownload(version, (result) => showResult(result, 'replace'));

  if (download.status === 'error') {
    return (
      <Screen title={t('download.title')} leading="close">
        <DownloadProblem error={download.error} onRetry={download.retry} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('download.title')}
      leading="close"
      footerVariant="plain"
      columnWidth="narrow"
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={goBack} />}
    >
      <View style={styles.content}>
        <View>
          <EmptyState
            icon={CloudDownload}
            title={t('download.progressTitle')}
            description={t('download.progressDescription')}
          />
        </View>
        <View style={styles.progress}>
          <TransferProgressBar label={t('download.progressTitle')} progress={download.progress} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  progress: { alignSelf: 'center', width: 240 },
});
