import { useRouter } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useGoBack } from '@/hooks/use-go-back';
import { findNextSigner } from '@/services/packages/package-status';
import type { PackageRecord } from '@/types/package.type';

export function ResultActions({ record }: { record: PackageRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const nextSigner = findNextSigner(record);
  const openSend = () => router.replace(`/packages/${record.id}/send`);

  return (
    <>
      <Button
        icon={Send}
        label={
          nextSigner
            ? t('sign.result.sendTo', { signerName: nextSigner.name })
            : t('sign.result.sendToEveryone')
        }
        onPress={openSend}
      />
      <Button variant="secondary" label={t('common.done')} onPress={goBack} />
    </>
  );
}
