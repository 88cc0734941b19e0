import { useRouter } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { PackageFallbackScreen } from '@/components/package/PackageFallbackScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePackage } from '@/hooks/use-package';
import { canTakeSignature } from '@/services/prepare/document-restrictions';
import type { PackageRecord } from '@/types/package.type';

import { PrepareEditorScreen } from './PrepareEditorScreen';

function getLockReason({ isModified, isPrepared }: PackageRecord) {
  if (isModified) return 'modified';
  return isPrepared ? 'final' : 'unsignable';
}

function LockedState({ record }: { record: PackageRecord }) {
  const { t } = useTranslation();
  const router = useRouter();
  const reason = getLockReason(record);
  return (
    <EmptyState
      icon={Lock}
      title={t(`prepare.unavailable.${reason}.title`)}
      description={t(`prepare.unavailable.${reason}.description`)}
      action={{
        label: t('prepare.unavailable.viewDocument'),
        onPress: () => router.dismissTo(`/packages/${record.id}`),
      }}
    />
  );
}

export function PrepareScreen({ packageId }: { packageId: string }) {
  const { t } = useTranslation();
  const state = usePackage(packageId);
  const headerProps = { title: t('prepare.title'), leading: 'close' } as const;
  if (state.status !== 'ready') return <PackageFallbackScreen {...headerProps} state={state} />;

  const { record, content } = state;
  if (record.isPrepared || record.isModified || !canTakeSignature(content)) {
    return (
      <Screen {...headerProps}>
        <LockedState record={record} />
      </Screen>
    );
  }
  return <PrepareEditorScreen key={packageId} record={record} content={content} />;
}
