import { useRouter } from 'expo-router';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PackageFallbackScreen } from '@/components/package/PackageFallbackScreen';
import { PreviewPane } from '@/components/reader/PreviewPane';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SplitPanes } from '@/components/ui/SplitPanes';
import { usePackage } from '@/hooks/use-package';
import type { SendResult } from '@/hooks/send/use-send-form';
import { findSignersWithoutSignatureField } from '@/services/packages/draft-layout';
import type { LoadedPackage } from '@/services/packages/package-content';

import { SendFormScreen } from './SendFormScreen';
import { SendResultScreen } from './SendResultScreen';

function SendFlow({ record, content }: LoadedPackage) {
  const { t } = useTranslation();
  const router = useRouter();
  const [result, setResult] = useState<SendResult | null>(null);
  const incompleteSigners = record.isPrepared
    ? []
    : findSignersWithoutSignatureField(record.signers, content.fields);

  if (result) return <SendResultScreen record={record} result={result} />;
  if (incompleteSigners.length === 0) {
    return (
      <SplitPanes
        primary={<SendFormScreen record={record} onFinish={setResult} />}
        detail={
          content.pages.length > 0 && <PreviewPane title={record.title} loadedPackage={{ record, content }} />
        }
      />
    );
  }
  return (
    <Screen title={t('send.title')}>
      <EmptyState
        icon={FilePenLine}
        title={t('send.notReady.title')}
        description={t('send.notReady.description', {
          signerNames: incompleteSigners.map(({ name }) => name).join(', '),
        })}
        action={{
          label: t('send.notReady.action'),
          onPress: () => router.replace(`/packages/${record.id}/prepare`),
        }}
      />
    </Screen>
  );
}

export function SendScreen({ packageId }: { packageId: string }) {
  const { t } = useTranslation();
  const state = usePackage(packageId);

  if (state.status === 'ready')
    return <SendFlow key={packageId} record={state.record} content={state.content} />;
  return <PackageFallbackScreen title={t('send.title')} state={state} />;
}
