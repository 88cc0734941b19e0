import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAccountContext } from '@/hooks/use-account-context';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { PackageExport } from '@/hooks/send/use-package-export';
import { useToast } from '@/hooks/use-toast';
import type { PackageAction } from '@/services/library/package-actions';
import { requestMoreSignatures } from '@/services/packages/duplicate-package';
import { findNextSigner } from '@/services/packages/package-status';
import { promoteCopy } from '@/services/packages/update-package';
import type { PackageRecord } from '@/types/package.type';

export type PackageActionHandlers = Record<PackageAction, { onPress: () => void; isLoading?: boolean }>;

export function usePackageActions(
  record: PackageRecord,
  packageExport: PackageExport,
): PackageActionHandlers {
  const { t } = useTranslation();
  const context = useAccountContext();
  const router = useRouter();
  const showToast = useToast();
  const { id } = record;

  const promotion = useAsyncAction(async () => {
    await promoteCopy(context, id);
    showToast({
      kind: 'success',
      title: t('detail.promoted.title'),
      description: t('detail.promoted.description'),
    });
  });
  const signatureRequest = useAsyncAction(async () => {
    const draft = await requestMoreSignatures(context, id);
    router.push(`/packages/${draft.id}/prepare`);
  });
  const openPrepare = () => router.navigate(`/packages/${id}/prepare`);

  return {
    sign: { onPress: () => router.navigate(`/packages/${id}/sign`) },
    signAs: {
      onPress: () => router.navigate(`/packages/${id}/sign?signerId=${findNextSigner(record)?.id ?? ''}`),
    },
    prepare: { onPress: openPrepare },
    editFields: { onPress: openPrepare },
    verify: { onPress: () => router.navigate(`/packages/${id}/signatures`) },
    send: { onPress: () => router.navigate(`/packages/${id}/send`) },
    export: { onPress: () => packageExport.start(id), isLoading: packageExport.isPending },
    promoteCopy: { onPress: promotion.run, isLoading: promotion.isPending },
    requestSignatures: { onPress: signatureRequest.run, isLoading: signatureRequest.isPending },
  };
}
