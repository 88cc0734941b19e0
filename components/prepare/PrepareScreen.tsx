import FileQuestion from 'lucide-react-native/icons/file-question-mark';
import Lock from 'lucide-react-native/icons/lock';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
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

  if (
    state.status === 'ready' &&
    !state.record.isPrepared &&
    !state.record.isModified &&
    canTakeSignature(state.content)
  ) {
    return <PrepareEditorScreen key={packageId} record={state.record} content={state.content} />;
  }
  return (
    <Screen title={t('prepare.title')} leading="close">
      {state.status === 'loading' && <SkeletonList rowCount={3} />}
      {state.status === 'error' && <ErrorState error={state.error} onRetry={state.retry} />}
      {state.status === 'missing' && (
        <EmptyState icon={FileQuestion} title={t('prepare.unavailable.missing')} />
      )}
      {state.status === 'ready' && <LockedState record={state.record} />}
    </Screen>
  );
}
