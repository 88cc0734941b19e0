import { useRouter } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResultHeading } from '@/components/sign/ResultHeading';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/spacing';
import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useGoBack } from '@/hooks/use-go-back';
import { useRecords } from '@/hooks/use-records';
import { useToast } from '@/hooks/use-toast';
import { findNextSigner } from '@/services/packages/package-status';
import { listBatchCandidates, queueBatch } from '@/services/signing/batch';
import type { PackageRecord } from '@/types/package.type';

function FinishedPackageRow({ record }: { record: PackageRecord }) {
  const { t } = useTranslation();
  const nextSigner = findNextSigner(record);
  if (record.status === 'declined') {
    return <ListRow icon={Ban} tone="neutral" title={record.title} subtitle={t('batch.result.declined')} />;
  }
  const subtitle = nextSigner
    ? t('batch.result.nextSigner', { signerName: nextSigner.name })
    : t('batch.result.completed');
  return <ListRow icon={FileCheck} tone="success" title={record.title} subtitle={subtitle} />;
}

/** `packageIds` are the packages that the batch signed or declined. */
export function BatchResultStep({ packageIds }: { packageIds: readonly string[] }) {
  const { t } = useTranslation();
  const context = useAccountContext();
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const storedRecords = useRecords(context.stores.packages);
  const records = packageIds.flatMap((packageId) => storedRecords.find(({ id }) => id === packageId) ?? []);
  const signedCount = records.filter(({ status }) => status !== 'declined').length;
  const remainingCount = listBatchCandidates(storedRecords, context.getUser().email).length;

  const queueAction = useAsyncAction(async () => {
    await queueBatch(context, records);
    showToast({ title: t('batch.result.queued', { count: records.length }) });
    router.dismissTo('/outbox');
  });

  const footer = (
    <>
      <AppText variant="small" color="textSecondary" align="center">
        {t('batch.result.serverNotice')}
      </AppText>
      <Button
        icon={Send}
        label={t('batch.result.sendAll')}
        isLoading={queueAction.isPending}
        onPress={queueAction.run}
      />
      <Button variant="secondary" label={t('common.done')} onPress={goBack} />
    </>
  );
  return (
    <Screen footer={footer} columnWidth="narrow">
      <View style={styles.content}>
        <ResultHeading
          icon={signedCount > 0 ? Check : Ban}
          tone={signedCount > 0 ? 'success' : 'neutral'}
          title={t('batch.result.signed', { count: signedCount })}
          description={t('batch.result.remaining', { count: remainingCount })}
        />
        <Card variant="rows">
          {records.map((record) => (
            <FinishedPackageRow key={record.id} record={record} />
          ))}
        </Card>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md } });
