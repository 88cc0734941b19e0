import { useRouter } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportSheet } from '@/components/send/ExportSheet';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/spacing';
import { useGoBack } from '@/hooks/use-go-back';
import { usePackageExport } from '@/hooks/send/use-package-export';
import { findNextSigner } from '@/services/packages/package-status';
import { listParticipants } from '@/services/sending/recipients';
import type { PackageRecord } from '@/types/package.type';

interface ResultActionsProps {
  record: PackageRecord;
  /** Replaces Send when the user signs next. */
  onSignNext: (() => void) | undefined;
}

export function ResultActions({ record, onSignNext }: ResultActionsProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const packageExport = usePackageExport();

  function getSendLabel(): string {
    const nextSigner = findNextSigner(record);
    if (nextSigner) return t('sign.result.sendTo', { signerName: nextSigner.name });
    return t(listParticipants(record).length > 1 ? 'sign.result.sendToEveryone' : 'sign.result.sendCopy');
  }

  return (
    <>
      {onSignNext ? (
        <Button label={t('sign.result.signNext')} onPress={onSignNext} />
      ) : (
        <Button
          icon={Send}
          label={getSendLabel()}
          onPress={() => router.replace(`/packages/${record.id}/send`)}
        />
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon={Share}
          label={t('sign.result.export')}
          isLoading={packageExport.isPending}
          onPress={() => packageExport.start(record.id)}
          style={styles.button}
        />
        <Button variant="secondary" label={t('common.done')} onPress={goBack} style={styles.button} />
      </View>
      <ExportSheet packageExport={packageExport} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1, paddingHorizontal: SPACING.md },
});
