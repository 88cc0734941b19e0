import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { TransferProgressBar } from '@/components/send/TransferProgressBar';
import { useAccountContext } from '@/hooks/use-account-context';

export function UploadProgress({ title }: { title: string }) {
  const { t } = useTranslation();
  const progress = useStore(useAccountContext().stores.uploadProgress);
  return <TransferProgressBar label={t('outbox.uploadProgress', { title })} progress={progress} />;
}
