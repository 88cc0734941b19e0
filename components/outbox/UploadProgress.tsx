import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAccountContext } from '@/hooks/use-account-context';

/** Shows that something has started before the first bytes are acknowledged. */
const MIN_VISIBLE_PROGRESS = 0.04;

export function UploadProgress({ title }: { title: string }) {
  const { t } = useTranslation();
  const progress = useStore(useAccountContext().stores.uploadProgress);
  return (
    <ProgressBar
      label={t('outbox.uploadProgress', { title })}
      progress={Math.max(progress, MIN_VISIBLE_PROGRESS)}
    />
  );
}
